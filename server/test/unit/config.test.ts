import { expect, it } from 'vitest';
import { graderConfigSchema, parseConfig, serverConfigSchema } from '../../src/config.js';

it.each(['GRADER_BASE_URL', 'HASH_SECRET', 'APP_STORE_APP_ID', 'GOOGLE_PLAY_SERVICE_ACCOUNT_FILE'])(
  'names %s when it is not set',
  (name) => {
    expect(() => parseConfig(serverConfigSchema, {})).toThrow(`${name}: is not set`);
  },
);

it('names a key file that cannot be loaded', () => {
  expect(() =>
    parseConfig(serverConfigSchema, { APP_STORE_PRIVATE_KEY_FILE: 'missing.p8' }),
  ).toThrow('APP_STORE_PRIVATE_KEY_FILE: cannot load missing.p8');
});

it('trims the base URL and applies the default timeout', () => {
  const environment = {
    GRADER_BASE_URL: 'http://models:8080/v1/',
    GRADER_API_KEY: 'key',
    GRADER_MODEL: 'model',
  };

  expect(parseConfig(graderConfigSchema, environment)).toMatchObject({
    GRADER_BASE_URL: 'http://models:8080/v1',
    GRADER_TIMEOUT_MS: 20_000,
  });
});
