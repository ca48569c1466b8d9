import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const EXPO_CLI = resolve('node_modules/expo/bin/cli');
const AUTOLINKING_CLI = resolve('node_modules/expo/bin/autolinking');

const projectRoot = mkdtempSync(join(tmpdir(), 'ambit-prebuild-'));

const runNode = (...args: string[]) =>
  execFileSync(process.execPath, args, {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EAS_BUILD_PROFILE: 'production',
      API_URL: 'https://api.ambit.example',
    },
  });

/** Drops the whitespace between XML tags. */
const readOutput = (path: string) =>
  readFileSync(join(projectRoot, path), 'utf8').replace(/>\s+</g, '><');
const readInfoPlist = () => readOutput('ios/Ambit/Info.plist');
const listIntentFilters = () =>
  readOutput('android/app/src/main/AndroidManifest.xml').match(
    /<intent-filter.*?<\/intent-filter>/g,
  )!;

beforeAll(() => {
  for (const path of ['app.config.ts', 'package.json', 'src/assets/brand']) {
    cpSync(path, join(projectRoot, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectRoot, 'node_modules'), 'junction');
  runNode(EXPO_CLI, 'prebuild', '--no-install');
});

afterAll(() => rmSync(projectRoot, { recursive: true }));

describe('Android', () => {
  test.each([
    'application/pdf',
    'image/jpeg',
    'application/zip',
    'application/vnd.google-earth.kml+xml',
    'application/octet-stream',
  ])('offers to open %s', (mimeType) => {
    const filter = listIntentFilters().find((xml) => xml.includes(`mimeType="${mimeType}"`));
    expect(filter).toMatch(/action\.VIEW.*scheme="content".*category\.DEFAULT/);
  });

  test('the sign-in redirect has a filter without a MIME type, which would never match it', () => {
    const untypedFilters = listIntentFilters().filter((xml) => !xml.includes('mimeType'));
    expect(untypedFilters.join()).toContain('scheme="app.ambit.measure"');
  });

  test('right-to-left layout is off', () => {
    expect(readOutput('android/app/src/main/res/values/strings.xml')).toMatch(
      /"ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  test('AsyncStorage may grow past 6 MB', () => {
    expect(readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=2048');
  });
});

describe('iOS', () => {
  test.each(['com.adobe.pdf', 'public.jpeg', 'public.zip-archive', 'com.topografix.gpx'])(
    'offers to open %s',
    (uti) => {
      const [contentTypes] = readInfoPlist().match(/LSItemContentTypes.*?<\/array>/)!;
      expect(contentTypes).toContain(`<string>${uti}</string>`);
    },
  );

  test.each([
    'LSSupportsOpeningDocumentsInPlace',
    'ExpoLocalization_supportsRTL',
    'RCTAsyncStorageExcludeFromBackup',
  ])('%s is off', (key) => {
    expect(readInfoPlist()).toContain(`<key>${key}</key><false/>`);
  });

  test('Reanimated is built from source, so its static feature flags apply', () => {
    const { configuration } = JSON.parse(
      runNode(AUTOLINKING_CLI, 'resolve', '--platform', 'apple', '--json'),
    );
    expect(configuration.buildFromSource).toEqual([
      'react-native-reanimated',
      'react-native-worklets',
    ]);
  });
});
