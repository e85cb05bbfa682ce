import { expect, test } from 'vitest';
import { parseServerConfig } from '../../server/config';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://marksheaf@localhost/marksheaf',
  SERVER_SECRET: '9f2c4e7a1b8d3f60c5a9e2d7b4f18c03',
  SMTP_URL: 'smtps://user:pass@localhost',
  MAIL_FROM: 'Marksheaf <codes@example.edu>',
};

test('a complete environment gets the default address', () => {
  expect(parseServerConfig(VALID_ENVIRONMENT)).toMatchObject({ HOST: '127.0.0.1', PORT: 8080 });
});

test.each(Object.keys(VALID_ENVIRONMENT))('a missing %s is named', name => {
  expect(() => parseServerConfig({ ...VALID_ENVIRONMENT, [name]: undefined })).toThrow(name);
});

test.each(['9f2c4e7a1b8d', 'a'.repeat(64), 'please-change-this-before-going-to-production'])(
  'the weak secret %s is refused',
  secret => {
    expect(() => parseServerConfig({ ...VALID_ENVIRONMENT, SERVER_SECRET: secret })).toThrow(
      'SERVER_SECRET',
    );
  },
);

test('SYNC_QUOTA_MB is read as a number', () => {
  expect(parseServerConfig({ ...VALID_ENVIRONMENT, SYNC_QUOTA_MB: '500' }).SYNC_QUOTA_MB).toBe(500);
});

test.each(['0', '2GB'])('SYNC_QUOTA_MB=%s is refused', quota => {
  expect(() => parseServerConfig({ ...VALID_ENVIRONMENT, SYNC_QUOTA_MB: quota })).toThrow(
    'SYNC_QUOTA_MB',
  );
});
