import { number, object, string } from 'yup';

const ENVIRONMENT_SCHEMA = object({
  DATABASE_URL: string()
    .required('DATABASE_URL is required, such as postgres://user:password@host/kinbough')
    .matches(/^postgres(ql)?:\/\//, 'DATABASE_URL must start with postgres://'),
  PUBLIC_URL: string()
    .required('PUBLIC_URL is required, such as https://kinbough.example.org')
    .matches(/^https?:\/\/[^/]+\/?$/, 'PUBLIC_URL must be an http(s) origin without a path'),
  SMTP_URL: string()
    .required('SMTP_URL is required, such as smtps://user:password@mail.example.org')
    .matches(/^smtps?:\/\//, 'SMTP_URL must start with smtp:// or smtps://'),
  MAIL_FROM: string().required('MAIL_FROM is required, such as kinbough@example.org'),
  HOST: string().default('127.0.0.1'),
  PORT: number().integer().min(0).max(65535).default(3000),
  TRUSTED_PROXIES: string().default('loopback'),
});

export interface Settings {
  databaseUrl: string;
  publicUrl: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  trustedProxies: string;
}

/** @throws ValidationError, whose `errors` name every missing or invalid variable. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const values = ENVIRONMENT_SCHEMA.validateSync({ ...environment }, { abortEarly: false });
  return {
    databaseUrl: values.DATABASE_URL,
    publicUrl: new URL(values.PUBLIC_URL).origin,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    host: values.HOST,
    port: values.PORT,
    trustedProxies: values.TRUSTED_PROXIES,
  };
}
