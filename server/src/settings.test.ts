import { expect, test } from 'vitest';

import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgresql://localhost/hoopfed',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Hoopfed <codes@example.com>',
};

test('the error names every missing variable', () => {
  expect(() => readSettings({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM/s);
});

test('the error does not repeat an invalid value', () => {
  expect(() => readSettings({ ...REQUIRED, SMTP_URL: 'http://user:secret@host' })).toThrow(/^(?!.*secret).*SMTP_URL/s);
});

test('no forwarded address is trusted by default', () => {
  expect(readSettings(REQUIRED).TRUSTED_PROXY_COUNT).toBe(0);
});

test('empty variables leave an optional group off', () => {
  expect(readSettings({ ...REQUIRED, APPLE_CLIENT_ID: '', MODEL_SERVER_URL: '' })).toMatchObject({
    apple: null,
    modelServer: null,
  });
});

test('a partly configured group is refused', () => {
  expect(() => readSettings({ ...REQUIRED, APPLE_CLIENT_ID: 'com.hoopfed.app' })).toThrow('APPLE_TEAM_ID');
});

test.each(['http://localhost:8080', 'http://localhost:8080/', 'http://localhost:8080/v1/'])(
  'the model server URL %s is reduced to its base',
  (url) => {
    const { modelServer } = readSettings({ ...REQUIRED, MODEL_SERVER_URL: url, MODEL_SERVER_MODEL: 'vision' });
    expect(modelServer.MODEL_SERVER_URL).toBe('http://localhost:8080');
  },
);
