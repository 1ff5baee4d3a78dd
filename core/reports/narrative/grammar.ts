import type { Language } from '../../i18n/languages';
import type { Sex } from '../../model/person';

/** The rules of a language that its sentence templates cannot express. */
export interface Grammar {
  /** The subject of a later sentence. It is '' where the verb implies it, and absent where only a name will do. */
  pronouns: Partial<Record<Sex, string>>;
  /** How the first day of a month is written. */
  firstDay: string;
  /** Rewrites the template's opening "{{subject}} verb" so that the sentence starts with its date. */
  dateFirst: string;
  capitalizesNouns?: boolean;
}

const NO_PRONOUNS = { m: '', f: '', x: '', u: '' };

export const GRAMMARS: Record<Language, Grammar> = {
  en: {
    pronouns: { m: 'he', f: 'she' },
    firstDay: '1',
    dateFirst: '{{leadingDate}} {{subject}} $1',
  },
  fr: {
    pronouns: { m: 'il', f: 'elle' },
    firstDay: '1er',
    dateFirst: '{{leadingDate}}, {{subject}} $1',
  },
  es: { pronouns: NO_PRONOUNS, firstDay: '1', dateFirst: '{{leadingDate}} {{subject}} $1' },
  pt: { pronouns: NO_PRONOUNS, firstDay: '1', dateFirst: '{{leadingDate}}, {{subject}} $1' },
  de: {
    pronouns: { m: 'er', f: 'sie' },
    firstDay: '1',
    dateFirst: '{{leadingDate}} $1 {{subject}}',
    capitalizesNouns: true,
  },
  it: { pronouns: NO_PRONOUNS, firstDay: '1º', dateFirst: '{{leadingDate}} {{subject}} $1' },
};
