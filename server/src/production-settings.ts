import { createPrivateKey } from 'node:crypto';
import { type } from '@wind-band/contract/schema';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTER_COUNT = 12;
const PLACEHOLDER_PATTERN = /secret|password|change.?me|example|0123456|abcdefg/i;

/** The variables of an optional service are set together or not at all. */
const OPTIONAL_SERVICE_VARIABLES = [
  ['APNS_TEAM_ID', 'APNS_KEY_ID', 'APNS_PRIVATE_KEY'],
  ['REVENUECAT_API_KEY', 'REVENUECAT_WEBHOOK_AUTHORIZATION'],
];

function isStrongSecret(text: string): boolean {
  return (
    text.length >= MIN_SECRET_LENGTH &&
    new Set(text).size >= MIN_DISTINCT_CHARACTER_COUNT &&
    !PLACEHOLDER_PATTERN.test(text)
  );
}

function isPrivateKey(text: string): boolean {
  try {
    return createPrivateKey(text).type === 'private';
  } catch {
    return false;
  }
}

const Secret = type('string').narrow(
  (text, context) =>
    isStrongSecret(text) || context.mustBe(`a random value of at least ${MIN_SECRET_LENGTH} characters`),
);
const PrivateKey = type('string').narrow((text, context) => isPrivateKey(text) || context.mustBe('a PEM private key'));
const Origin = type(/^https?:\/\/[^\s/?#]+\/?$/)
  .describe('an origin such as https://results.example.jp')
  .pipe((text) => text.replace(/\/$/, ''));

const ServiceAccount = type({
  project_id: 'string',
  client_email: 'string',
  private_key: PrivateKey,
  token_uri: 'string.url',
});
export type ServiceAccount = typeof ServiceAccount.infer;

const ProductionSettings = type({
  DATABASE_URL: 'string.url',
  PUBLIC_URL: Origin,
  AUTH_SECRET: Secret,
  MEDIA_DIRECTORY: 'string',
  SMTP_URL: type(/^smtps?:\/\/\S+$/).describe('an smtp:// or smtps:// URL'),
  MAIL_FROM: 'string',
  OPERATOR_NAME: 'string',
  OPERATOR_REPRESENTATIVE: 'string',
  OPERATOR_ADDRESS: 'string',
  OPERATOR_PHONE: 'string',
  OPERATOR_EMAIL: 'string.email',
  HOST: "string = '0.0.0.0'",
  PORT: type('string.integer.parse').to('0 <= number <= 65535').default('3000'),
  TRUSTED_PROXY_COUNT: type('string.integer.parse').to('0 <= number <= 10').default('0'),
  RESPONSE_CACHE: "'on' | 'off' = 'on'",
  LOG_LEVEL: "'debug' | 'info' | 'warn' | 'error' = 'info'",
  'APNS_TEAM_ID?': 'string',
  'APNS_KEY_ID?': 'string',
  'APNS_PRIVATE_KEY?': PrivateKey,
  APNS_BUNDLE_ID: "string = 'jp.windband.competition'",
  APNS_ORIGIN: Origin.default('https://api.push.apple.com'),
  'FCM_SERVICE_ACCOUNT?': type('string.json.parse').to(ServiceAccount),
  FCM_ORIGIN: Origin.default('https://fcm.googleapis.com'),
  'REVENUECAT_API_KEY?': 'string',
  'REVENUECAT_WEBHOOK_AUTHORIZATION?': Secret,
  'IMAGE_API_KEY?': 'string',
  IMAGE_API_URL: type('string.url').default('https://api.openai.com/v1'),
  IMAGE_MODEL: "string = 'gpt-image-1'",
});
export type ProductionSettings = typeof ProductionSettings.infer;

/** Throws one error that names every missing or invalid variable, and none of their values. */
export function parseProductionSettings(environment: Record<string, string | undefined>): ProductionSettings {
  const settings = ProductionSettings(environment);
  const validationErrors = OPTIONAL_SERVICE_VARIABLES.filter((names) =>
    names.some((name) => name in environment),
  ).flatMap((names) => names.filter((name) => !(name in environment)).map((name) => `${name} is missing`));
  if (settings instanceof type.errors) {
    validationErrors.push(
      ...settings.issues.map(
        (issue) => `${issue.path.join('.')} ${issue.code === 'required' ? 'is missing' : `must be ${issue.expected}`}`,
      ),
    );
  } else if (validationErrors.length === 0) {
    return settings;
  }
  throw new Error(`Invalid configuration: ${validationErrors.join('; ')}.`);
}
