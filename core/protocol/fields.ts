import { string, type StringSchema } from 'yup';
import { LANGUAGES } from '../i18n/languages';

// Validation messages are text keys, which forms translate.

const MIN_PASSWORD_LENGTH = 8;
const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export const SIGN_IN_CODE_LENGTH = 8;

export const UUID_FIELD = string().required().matches(UUID_PATTERN);

export const LANGUAGE_FIELD = string().required().oneOf(LANGUAGES);

export const EMAIL_FIELD = string()
  .trim()
  .lowercase()
  .required('sync:validation.email')
  .max(254, 'sync:validation.email')
  .email('sync:validation.email');

export const PASSWORD_FIELD = string()
  .required('sync:validation.passwordRequired')
  .max(256, 'sync:validation.passwordTooLong');

export const NEW_PASSWORD_FIELD = PASSWORD_FIELD.min(
  MIN_PASSWORD_LENGTH,
  'sync:validation.passwordTooShort',
);

export const SIGN_IN_CODE_FIELD = string()
  .transform((code: unknown) => (typeof code === 'string' ? code.replace(/\s/g, '') : code))
  .required('sync:validation.code')
  .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'sync:validation.code');

export function createBase64Field(maxByteCount: number): StringSchema<string> {
  return string()
    .required()
    .max(Math.ceil(maxByteCount / 3) * 4)
    .test('base64', (text) => !text || (text.length % 4 === 0 && !/[^A-Za-z0-9+/=]/.test(text)));
}

export const PUBLIC_KEY_FIELD = string()
  .required()
  .matches(/^[A-Za-z0-9+/]{43}=$/);
