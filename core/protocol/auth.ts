import { object, string } from 'yup';
import { defineEndpoint } from './endpoint';
import {
  EMAIL_FIELD,
  LANGUAGE_FIELD,
  NEW_PASSWORD_FIELD,
  PASSWORD_FIELD,
  SIGN_IN_CODE_FIELD,
  UUID_FIELD,
} from './fields';

export const CODE_PURPOSES = ['signIn', 'register', 'resetPassword'] as const;

export type CodePurpose = (typeof CODE_PURPOSES)[number];

/** The app screen that a sign-in link opens. The fragment holds `email` and `code`. */
export const SIGN_IN_LINK_PATH = 'sign-in/link';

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
