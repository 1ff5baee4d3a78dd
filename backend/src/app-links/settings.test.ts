import { expect, it } from 'vitest';
import { readAppLinkSettings } from './settings';

const createFingerprint = (byte, byteCount = 32) => Array(byteCount).fill(byte).join(':');

it('treats empty variables as unset', () => {
  expect(readAppLinkSettings({ APPLE_TEAM_ID: '', ANDROID_CERT_FINGERPRINTS: '' })).toEqual({});
});

it('reads a list of fingerprints in upper case', () => {
  const settings = readAppLinkSettings({
    ANDROID_CERT_FINGERPRINTS: `${createFingerprint('ab')}, ${createFingerprint('CD')}`,
  });
  expect(settings.androidFingerprints).toEqual([createFingerprint('AB'), createFingerprint('CD')]);
});

it.each([
  ['APPLE_TEAM_ID', 'ABCDE12345.app.kinbough'],
  ['ANDROID_CERT_FINGERPRINTS', createFingerprint('AB', 20)],
])('rejects a malformed %s', (name, value) => {
  expect(() => readAppLinkSettings({ [name]: value })).toThrow(`${name} must be`);
});
