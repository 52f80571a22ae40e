import { randomBytes } from 'node:crypto';
import { parseProductionSettings } from './production-settings';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://user@127.0.0.1/wind_band',
  PUBLIC_URL: 'https://windband.example/',
  AUTH_SECRET: randomBytes(32).toString('base64'),
  MEDIA_DIRECTORY: 'media',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'no-reply@windband.example',
  OPERATOR_NAME: '会社',
  OPERATOR_REPRESENTATIVE: '代表',
  OPERATOR_ADDRESS: '住所',
  OPERATOR_PHONE: '03-0000-0000',
  OPERATOR_EMAIL: 'support@windband.example',
};

test('needs no optional service, and trusts no proxy by default', () => {
  expect(parseProductionSettings(VALID_ENVIRONMENT)).toMatchObject({
    PUBLIC_URL: 'https://windband.example',
    TRUSTED_PROXY_COUNT: 0,
  });
});

test.each(Object.keys(VALID_ENVIRONMENT))('names a missing %s', (name) => {
  const { [name]: omittedValue, ...environment } = VALID_ENVIRONMENT;

  expect(() => parseProductionSettings(environment)).toThrow(`${name} is missing`);
});

test.each(['k3Jx9', 'ab'.repeat(32), 'change-me-to-a-long-random-value-before-deploying'])(
  'refuses AUTH_SECRET=%s without printing it',
  (secret) => {
    expect(() => parseProductionSettings({ ...VALID_ENVIRONMENT, AUTH_SECRET: secret })).toThrow(
      new Error('Invalid configuration: AUTH_SECRET must be a random value of at least 32 characters.'),
    );
  },
);

test('names the missing variables of a partly configured service', () => {
  expect(() => parseProductionSettings({ ...VALID_ENVIRONMENT, APNS_TEAM_ID: 'TEAM' })).toThrow(
    'APNS_KEY_ID is missing; APNS_PRIVATE_KEY is missing',
  );
});
