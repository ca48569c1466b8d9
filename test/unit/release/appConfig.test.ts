const XYZ_SETTINGS = {
  XYZ_TILES_URL: 'https://tiles.ambit.example/{z}/{x}/{y}.jpg',
  XYZ_TILES_CREDIT: '© County survey',
};

afterEach(() => jest.restoreAllMocks());

function loadExtra(settings: Record<string, string>, argv: string[] = []) {
  jest.replaceProperty(process, 'env', settings as NodeJS.ProcessEnv);
  jest.replaceProperty(process, 'argv', argv);
  jest.resetModules();
  return jest.requireActual('../../../app.config').default.extra;
}

jest.mock('expo/config-plugins', () => ({ withGradleProperties: (config: object) => config }));

describe.each([
  ['an EAS production build', { EAS_BUILD_PROFILE: 'production' }, []],
  ['an EAS preview build', { EAS_BUILD_PROFILE: 'preview' }, []],
  ['an Xcode or Gradle release build', { NODE_ENV: 'production' }, ['export:embed']],
  ['a web release', { AMBIT_RELEASE: '1' }, []],
])('%s', (_, settings, argv) => {
  test.each(['', 'http://api.ambit.example', 'https://'])('refuses API_URL "%s"', (API_URL) => {
    expect(() => loadExtra({ ...settings, API_URL }, argv)).toThrow('https:// URL in API_URL');
  });

  test('accepts an https API_URL', () => {
    const API_URL = 'https://api.ambit.example';
    expect(loadExtra({ ...settings, API_URL }, argv).apiUrl).toBe(API_URL);
  });
});

test('`npm run build` needs no setting', () => {
  expect(loadExtra({ NODE_ENV: 'production' }, ['export']).apiUrl).toBe('');
});

test('an EAS development build needs no setting', () => {
  expect(loadExtra({ EAS_BUILD_PROFILE: 'development' }).apiUrl).toBe('');
});

test('XYZ tiles have no default', () => {
  expect(loadExtra({}).xyzTiles).toBeUndefined();
});

test('XYZ tile settings reach the app', () => {
  expect(loadExtra({ ...XYZ_SETTINGS, XYZ_TILES_MAX_ZOOM: '21' }).xyzTiles).toEqual({
    url: XYZ_SETTINGS.XYZ_TILES_URL,
    credit: '© County survey',
    maxZoom: 21,
  });
});

test.each([
  ['XYZ_TILES_CREDIT', ' '],
  ['XYZ_TILES_URL', 'https://tiles.ambit.example/{z}/{x}.jpg'],
  ['XYZ_TILES_MAX_ZOOM', 'deep'],
])('the error for an invalid %s names it', (name, value) => {
  expect(() => loadExtra({ ...XYZ_SETTINGS, [name]: value })).toThrow(name);
});
