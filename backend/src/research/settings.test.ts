import { expect, it } from 'vitest';
import { readRecordsSettings } from './settings';

const ENVIRONMENT = {
  RECORDS_NAME: 'Records',
  RECORDS_API_URL: 'https://api.records.invalid/',
  RECORDS_IDENTITY_URL: 'https://identity.records.invalid',
  RECORDS_CLIENT_ID: 'client',
  RECORDS_TOKEN_KEY: Buffer.alloc(32).toString('base64'),
};

it('has no default records database', () => {
  expect(readRecordsSettings({})).toBeUndefined();
});

it('reduces an address to its origin', () => {
  expect(readRecordsSettings(ENVIRONMENT).apiUrl).toBe('https://api.records.invalid');
});

it.each([
  ['RECORDS_CLIENT_ID', undefined],
  ['RECORDS_API_URL', 'http://api.records.invalid'],
  ['RECORDS_TOKEN_KEY', 'short'],
])('refuses %s=%s', (variable, value) => {
  expect(() => readRecordsSettings({ ...ENVIRONMENT, [variable]: value })).toThrow(variable);
});
