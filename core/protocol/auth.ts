import { object, string, type InferType } from 'yup';
import { defineEndpoint } from './endpoint';
import {
  EMAIL_FIELD,
  LANGUAGE_FIELD,
  NEW_PASSWORD_FIELD,
  PASSWORD_FIELD,
  SIGN_IN_CODE_FIELD,
  UUID_FIELD,
} from './fields';

const CODE_PURPOSES = ['signIn', 'register', 'resetPassword'] as const;

export type CodePurpose = (typeof CODE_PURPOSES)[number];

export interface Session {
  sessionId: string;
  email: string;
  accessToken: string;
  refreshToken: string;
}

/** Answers alike whether or not the address has an account. */
export const REQUEST_EMAIL_LINK = defineEndpoint()(
  'POST',
  '/auth/email-link',
  object({
    email: EMAIL_FIELD,
    purpose: string().required().oneOf(CODE_PURPOSES),
    language: LANGUAGE_FIELD,
  }),
);

/**
 * Signs in with `password` or with a mailed `code`. A code verifies the address, creates the
 * account if there is none, and permits `newPassword`.
 */
export const LOG_IN = defineEndpoint<Session>()(
  'POST',
  '/auth/login',
  object({
    email: EMAIL_FIELD,
    password: PASSWORD_FIELD.optional(),
    code: SIGN_IN_CODE_FIELD.optional(),
    newPassword: NEW_PASSWORD_FIELD.optional(),
    deviceName: string()
      .required()
      .max(100)
      .matches(/^[^\0]*$/),
  }),
);

export const REFRESH_SESSION = defineEndpoint<Session>()(
  'POST',
  '/auth/refresh',
  object({ sessionId: UUID_FIELD, refreshToken: string().required().max(100) }),
);

const SIGN_OUT_SCHEMA = object({
  sessionId: UUID_FIELD,
  refreshHash: string()
    .required()
    .matches(/^[0-9a-f]{64}$/),
});

/** `refreshHash` is the SHA-256 of the session's refresh token. It can end the session but not use it. */
export type SignOutRequest = InferType<typeof SIGN_OUT_SCHEMA>;

/** Needs no token, so a device that erased its tokens offline can call it later. */
export const LOG_OUT = defineEndpoint()('POST', '/auth/logout', SIGN_OUT_SCHEMA);
