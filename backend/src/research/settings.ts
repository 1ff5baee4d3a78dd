import { object, string, type StringSchema } from 'yup';

/** The records database that this server relays to. */
export interface RecordsSettings {
  /** Shown to users and written into their citations. */
  name: string;
  apiUrl: string;
  identityUrl: string;
  clientId: string;
  scope?: string;
  /** The 32-byte key that encrypts access tokens in the database. */
  tokenKey: Buffer;
}

const SECURE_ORIGIN = /^(https:\/\/[\w.-]+|http:\/\/(127\.0\.0\.1|localhost))(:\d+)?\/?$/;

function createOriginField(variable: string): StringSchema<string> {
  return string()
    .required(`${variable} is required for records search`)
    .matches(SECURE_ORIGIN, `${variable} must be an https origin without a path`);
}

const ENVIRONMENT_SCHEMA = object({
  RECORDS_NAME: string().trim().required('RECORDS_NAME is required for records search'),
  RECORDS_API_URL: createOriginField('RECORDS_API_URL'),
  RECORDS_IDENTITY_URL: createOriginField('RECORDS_IDENTITY_URL'),
  RECORDS_CLIENT_ID: string().required('RECORDS_CLIENT_ID is required for records search'),
  RECORDS_SCOPE: string(),
  RECORDS_TOKEN_KEY: string()
    .required('RECORDS_TOKEN_KEY is required for records search')
    .matches(/^[A-Za-z0-9+/]{43}=$/, 'RECORDS_TOKEN_KEY must be 32 bytes in base64'),
});

/**
 * Returns undefined when no `RECORDS_` variable is set.
 * @throws ValidationError when only some are set, or one is invalid.
 */
export function readRecordsSettings(environment: NodeJS.ProcessEnv): RecordsSettings | undefined {
  if (!Object.keys(ENVIRONMENT_SCHEMA.fields).some((name) => environment[name])) return undefined;
  const values = ENVIRONMENT_SCHEMA.validateSync({ ...environment }, { abortEarly: false });
  return {
    name: values.RECORDS_NAME,
    apiUrl: new URL(values.RECORDS_API_URL).origin,
    identityUrl: new URL(values.RECORDS_IDENTITY_URL).origin,
    clientId: values.RECORDS_CLIENT_ID,
    scope: values.RECORDS_SCOPE || undefined,
    tokenKey: Buffer.from(values.RECORDS_TOKEN_KEY, 'base64'),
  };
}
