import { en } from './locales/en';

/** The texts that `core` needs without a screen, by language and namespace. */
export const CORE_RESOURCES = { en };
