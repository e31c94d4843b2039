import { number, object, string, ValidationError, type InferType } from 'yup';

const MIN_SECRET_LENGTH = 32;
const MIN_SECRET_VARIETY = 10;

const MAKE_A_SECRET = `SECRET must be at least ${MIN_SECRET_LENGTH} random characters. Make one with: openssl rand -base64 32`;
const PUBLIC_URL =
  'PUBLIC_URL must be the https address that people open, with no path, like https://homes.example.com';
const PORT = 'PORT must be a number from 0 to 65535.';

const ORIGIN = /^(https:\/\/[\w.-]+|http:\/\/(localhost|127\.0\.0\.1))(:\d+)?$/;

const bucketKey = (name: string) =>
  string().when('S3_URL', ([url], key) => (url ? key.required(`S3_URL needs ${name} too.`) : key));

const pageUrl = (name: string) =>
  string().matches(/^https?:\/\/[!-~]+$/, `${name} must be a web address.`);

const schema = object({
  DATABASE_URL: string()
    .required("DATABASE_URL must be set to PostgreSQL's address.")
    .matches(
      /^postgres(ql)?:\/\//,
      'DATABASE_URL must look like postgres://user:password@host:5432/open_house',
    ),
  SECRET: string()
    .required(MAKE_A_SECRET)
    .min(MIN_SECRET_LENGTH, MAKE_A_SECRET)
    .test('varied', MAKE_A_SECRET, (secret) => new Set(secret).size >= MIN_SECRET_VARIETY),
  PUBLIC_URL: string()
    .transform((url: string) => url.replace(/\/$/, ''))
    .required(PUBLIC_URL)
    .matches(ORIGIN, PUBLIC_URL),
  HOST: string().default('0.0.0.0'),
  PORT: number().typeError(PORT).integer(PORT).min(0, PORT).max(65_535, PORT).default(8080),
  TRUST_PROXY: string().matches(
    /^none$|^(([\da-f]*[.:][\da-f.:]+(\/\d+)?|loopback|linklocal|uniquelocal)(, *|$))+$/i,
    'TRUST_PROXY must be none, or list the addresses or ranges of your proxies, like 10.0.0.0/8,127.0.0.1',
  ),
  METRICS_TOKEN: string().min(16, 'METRICS_TOKEN must be at least 16 random characters.'),
  SENDERS: string(),
  GEOCODER_URL: string().matches(/^https?:\/\//, 'GEOCODER_URL must be a web address.'),
  MAP_STYLE_URL: pageUrl('MAP_STYLE_URL').default('https://tiles.openfreemap.org/styles/positron'),
  MAP_DARK_STYLE_URL: pageUrl('MAP_DARK_STYLE_URL'),
  MAP_ORIGINS: string().matches(
    /^(https?:\/\/[\w.-]+(:\d+)?(,(?!$)|$))+$/,
    'MAP_ORIGINS must list web addresses with no path, like https://a.example.com,https://b.example.com',
  ),
  S3_URL: string()
    .transform((url: string) => url.replace(/\/$/, ''))
    .matches(
      /^https?:\/\/[^?#@]+$/,
      "S3_URL must be the bucket's web address, like https://homes.s3.us-east-1.amazonaws.com",
    ),
  S3_REGION: string().default('us-east-1'),
  S3_ACCESS_KEY_ID: bucketKey('S3_ACCESS_KEY_ID'),
  S3_SECRET_ACCESS_KEY: bucketKey('S3_SECRET_ACCESS_KEY'),
  LOG_LEVEL: string()
    .oneOf(['info', 'warn', 'error'] as const, 'LOG_LEVEL must be info, warn or error.')
    .default('info'),
  MIN_APP_VERSION: string().matches(/^\d+\.\d+\.\d+$/, 'MIN_APP_VERSION must look like 1.2.0'),
  PRIVACY_URL: pageUrl('PRIVACY_URL'),
  TERMS_URL: pageUrl('TERMS_URL'),
  SUPPORT_URL: pageUrl('SUPPORT_URL'),
  SUPPORT_EMAIL: string().email('SUPPORT_EMAIL must be an email address.'),
  FOLLOW_UP_BOSS_URL: pageUrl('FOLLOW_UP_BOSS_URL').default('https://api.followupboss.com/v1'),
  FOLLOW_UP_BOSS_SYSTEM: string(),
  FOLLOW_UP_BOSS_SYSTEM_KEY: string(),
  FEED_URL: string().test(
    'url',
    "FEED_URL must be the web address of the listing service's RESO Web API.",
    (url) => !url || (/^https?:/.test(url) && URL.canParse(url)),
  ),
  FEED_TOKEN: string()
    .trim()
    .when('FEED_URL', ([url], token) =>
      url ? token.required('FEED_URL needs FEED_TOKEN too.') : token,
    ),
  FEED_KIND: string()
    .oneOf(
      ['reso', 'mlsgrid', 'bridge', 'trestle'] as const,
      'FEED_KIND must be reso, mlsgrid, bridge or trestle.',
    )
    .default('reso'),
  FEED_ORIGINATING_SYSTEM: string(),
  FEED_NAME: string(),
  FEED_BROKERAGE: string(),
  APPLE_TEAM_ID: string().matches(
    /^[A-Z0-9]{10}$/,
    'APPLE_TEAM_ID must be the 10 characters of your Apple team.',
  ),
  ANDROID_CERT_SHA256: string().matches(
    /^([\dA-F]{2}:){31}[\dA-F]{2}$/,
    "ANDROID_CERT_SHA256 must be the signing certificate's fingerprint, like 14:6D:E9:…",
  ),
});

export type Settings = InferType<typeof schema>;

/** Something that the operator must put right. Its message is all that is printed. */
export class StartUpError extends Error {}

/** Checks only the settings that are named, or all. Messages never quote a value: it may be secret. */
export function readSettings<Name extends keyof Settings>(
  env: NodeJS.ProcessEnv,
  names?: Name[],
): Pick<Settings, Name> {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  try {
    return (names ? schema.pick(names) : schema).validateSync(given, {
      abortEarly: false,
      stripUnknown: true,
    }) as Pick<Settings, Name>;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new StartUpError([...new Set(error.errors)].join('\n'));
  }
}
