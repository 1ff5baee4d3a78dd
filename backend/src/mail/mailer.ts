import type { Language } from '@kinbough/core/i18n/languages';
import { createLocale, type TextParams } from '@kinbough/core/i18n/locale';
import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';

/** Shorter than the app's request timeout, so that the user learns why a call failed. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}

/** Builds a plain-text mail from the texts under `mail:<template>`. */
export function composeMail(
  to: string,
  language: Language,
  template: string,
  params: TextParams,
): Mail {
  const { t } = createLocale(language);
  return { to, subject: t(`mail:${template}.subject`), text: t(`mail:${template}.body`, params) };
}

/** Resolves to false, after logging why, when the mail server does not take `mail`. */
export async function trySendMail(
  mailer: Mailer,
  mail: Mail,
  log: FastifyBaseLogger,
): Promise<boolean> {
  try {
    await mailer.sendMail(mail);
    return true;
  } catch (error) {
    log.error({ err: error }, 'Sending mail failed');
    return false;
  }
}
