import { string } from 'yup';
import { NEW_PASSWORD_FIELD } from '../protocol/fields';
import {
  MAX_SLUG_LENGTH,
  WEBSITE_SETTINGS_SCHEMA,
  type WebsiteSettings,
} from '../protocol/website';
import { foldText } from '../text/fold';
import { DEFAULT_SITE_SECTIONS } from './site-format';

export interface WebsiteFormValues extends WebsiteSettings {
  /** The server holds a password, which an empty `newPassword` keeps. */
  hasPassword: boolean;
  newPassword: string;
}

export const WEBSITE_FORM_SCHEMA = WEBSITE_SETTINGS_SCHEMA.shape({
  newPassword: string().when(
    ['isProtected', 'hasPassword'],
    ([isProtected, hasPassword], schema) => {
      if (!isProtected) return schema;
      return hasPassword ? NEW_PASSWORD_FIELD.optional() : NEW_PASSWORD_FIELD;
    },
  ),
});

function suggestSlug(title: string): string {
  const words = foldText(title)
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z0-9]+/g);
  return words?.join('-') ?? '';
}

export function createDefaultSettings(
  title: string,
  homePersonId: string,
  maskLiving: boolean,
): WebsiteSettings {
  return {
    title,
    slug: suggestSlug(title),
    homePersonId,
    sections: DEFAULT_SITE_SECTIONS,
    maskLiving,
    isProtected: false,
    allowsIndexing: false,
  };
}

export function parseWebsiteForm(values: WebsiteFormValues): {
  settings: WebsiteSettings;
  newPassword?: string;
} {
  return {
    settings: WEBSITE_SETTINGS_SCHEMA.cast(values, { stripUnknown: true }),
    newPassword: (values.isProtected && values.newPassword) || undefined,
  };
}
