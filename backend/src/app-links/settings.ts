import { object, string } from 'yup';

/** Identifies the signed phone apps that may open this server's links. */
export interface AppLinkSettings {
  appleTeamId?: string;
  /** SHA-256 fingerprints of the Android signing certificates, as `AB:CD:…`. */
  androidFingerprints?: string[];
}

const FINGERPRINT = '[0-9A-F]{2}(:[0-9A-F]{2}){31}';

const ENVIRONMENT_SCHEMA = object({
  APPLE_TEAM_ID: string()
    .trim()
    .matches(/^[A-Z0-9]{10}$/, {
      message: 'APPLE_TEAM_ID must be 10 upper-case letters or digits',
      excludeEmptyString: true,
    }),
  ANDROID_CERT_FINGERPRINTS: string()
    .trim()
    .uppercase()
    .matches(new RegExp(`^${FINGERPRINT}(, *${FINGERPRINT})*$`), {
      message:
        'ANDROID_CERT_FINGERPRINTS must be comma-separated SHA-256 fingerprints, each 32 bytes written as AB:CD:…',
      excludeEmptyString: true,
    }),
});

/** @throws ValidationError, whose `errors` name every invalid variable. */
export function readAppLinkSettings(environment: NodeJS.ProcessEnv): AppLinkSettings {
  const { APPLE_TEAM_ID: teamId, ANDROID_CERT_FINGERPRINTS: fingerprints } =
    ENVIRONMENT_SCHEMA.validateSync({ ...environment }, { abortEarly: false });
  return {
    appleTeamId: teamId || undefined,
    androidFingerprints: fingerprints ? fingerprints.split(/, */) : undefined,
  };
}
