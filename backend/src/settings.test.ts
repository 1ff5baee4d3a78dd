import { expect, it } from 'vitest';
import { readSettings } from './settings';

it('names every missing setting', () => {
  const errors = ['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM'].map((name) =>
    expect.stringContaining(`${name} is required`),
  );
  expect(() => readSettings({})).toThrow(
    expect.objectContaining({ errors: expect.arrayContaining(errors) }),
  );
});

it('listens on loopback unless told otherwise', () => {
  const settings = readSettings({
    DATABASE_URL: 'postgres://localhost/kinbough',
    PUBLIC_URL: 'https://example.org/',
    SMTP_URL: 'smtps://mail.example.org',
    MAIL_FROM: 'kinbough@example.org',
  });
  expect(settings).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    publicUrl: 'https://example.org',
  });
});
