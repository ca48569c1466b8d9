import { array, number, object, string, ValidationError, type InferType } from 'yup';

const PHONE_REDIRECT = 'app.ambit.measure://signed-in';
const MISSING = '${path} is not set';
const NOT_A_PORT = '${path} must be a whole number from 0 to 65535';

const hasScheme = (text: string, scheme: RegExp): boolean =>
  URL.canParse(text) && scheme.test(new URL(text).protocol);

const address = (scheme: RegExp, example: string) =>
  string().test({
    message: `\${path} must be an address like ${example}`,
    test: (text) => text === undefined || hasScheme(text, scheme),
  });

const commaList = (isValid: (item: string) => boolean, rule: string) =>
  array(string().required())
    .transform((_, text: string) => text.split(/[\s,]+/).filter(Boolean))
    .default([])
    .test({ message: `\${path} must list ${rule}`, test: (items) => items.every(isValid) });

const SCHEMA = object({
  DATABASE_URL: string()
    .matches(/^postgres(ql)?:\/\//, '${path} must be an address like postgres://host/database')
    .required(MISSING),
  SERVER_SECRET: string().min(32, '${path} must be at least 32 characters').required(MISSING),
  SMTP_URL: address(/^smtps?:$/, 'smtps://user:password@host').required(MISSING),
  MAIL_FROM: string()
    .matches(/\S@\S/, '${path} must be a sender like Ambit <sign-in@example.com>')
    .required(MISSING),
  NOMINATIM_URL: address(/^https?:$/, 'http://host:8088'),
  CONTACT_EMAIL: string().email('${path} must be an e-mail address'),
  WEB_ORIGINS: commaList(
    (item) => hasScheme(item, /^https?:$/) && new URL(item).pathname === '/',
    'origins with no path, like https://app.example.com',
  ),
  REDIRECT_URIS: commaList(
    (item) => hasScheme(item, /^https?:$|\./),
    `web addresses, or app links with a dot in their scheme like ${PHONE_REDIRECT}`,
  ),
  TRUSTED_PROXIES: commaList(
    (item) => /^[\da-f]*[.:][\da-f.:]+(\/\d+)?$/i.test(item),
    'IP addresses or ranges, like 10.0.0.0/8',
  ),
  HOST: string().default('127.0.0.1'),
  PORT: number()
    .typeError(NOT_A_PORT)
    .integer(NOT_A_PORT)
    .min(0, NOT_A_PORT)
    .max(65_535, NOT_A_PORT)
    .default(3000),
});

export type ServerSettings = InferType<typeof SCHEMA>;

/** Throws an error that names every wrong setting, and shows the value of none. */
export function readSettings(env: Record<string, string | undefined>): ServerSettings {
  const given = Object.keys(SCHEMA.fields).map((name) => [name, env[name]?.trim() || undefined]);
  try {
    const settings = SCHEMA.validateSync(Object.fromEntries(given), { abortEarly: false });
    const origins = settings.WEB_ORIGINS.map((item) => new URL(item).origin);
    const usualRedirects = [PHONE_REDIRECT, ...origins.map((origin) => `${origin}/`)];
    return {
      ...settings,
      WEB_ORIGINS: origins,
      REDIRECT_URIS: settings.REDIRECT_URIS.length > 0 ? settings.REDIRECT_URIS : usualRedirects,
    };
  } catch (error) {
    throw error instanceof ValidationError ? new Error(error.errors.join('\n')) : error;
  }
}
