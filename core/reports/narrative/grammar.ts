import type { Language } from '../../i18n/languages';
import type { Sex } from '../../model/person';

/** Replaces `ending` of the preceding words when the inserted value starts with `start`. */
type Contraction = [ending: RegExp, start: RegExp, replacement: string];

/** The rules of a language that its sentence templates cannot express. */
export interface Grammar {
  /** The subject of a later sentence. It is '' where the verb implies it, and absent where only a name will do. */
  pronouns: Partial<Record<Sex, string>>;
  contractions: Contraction[];
  /** The first pattern that matches a folded place name gives its preposition. */
  placePrepositions: [RegExp, string][];
  /** The same for the name of a country. Names stay as the user wrote them, so English spellings count too. */
  countryPrepositions: [RegExp, string][];
  /** The same for a state, a province or a former country. */
  regionPrepositions: [RegExp, string][];
  /** How the first day of a month is written. */
  firstDay: string;
  /** Rewrites the template's opening "{{subject}} verb" so that the sentence starts with its date. */
  dateFirst: string;
  capitalizesNouns?: boolean;
}

const VOWEL = /^[aeiouàâäéèêëîïôöùûü]/i;
const PLURAL_COUNTRY =
  /^(usa?\b|u\.s|united states|etats|estados|stati|vereinigte\b|pays-bas|paises|paesi|netherlands|niederlande|[pf]h?ilip)/;
const CITY_STATE = /^(cuba|malt[ae]|monaco|singap|chypre|cipro|madagascar|san marino)/;
const MASCULINE_COUNTRY =
  /^(canada|mexi|bra[sz]il|bresil|jap|chil|peru|perou|m[ao]r+oc|luxemb|reino|royaume|united kingdom|uk$|[up]a?r[au]gua|panama|egi?pt|egito|cambodge)/;
const ANY = /^/;
const NO_PRONOUNS = { m: '', f: '', x: '', u: '' };

export const GRAMMARS: Record<Language, Grammar> = {
  en: {
    pronouns: { m: 'he', f: 'she' },
    contractions: [[/ a $/, /^(?!uni|eu|us[eu])([aeiou]|hono|heir)/, ' an ']],
    placePrepositions: [
      [/^(at|near|in|on|off|aboard) /, ''],
      [
        /^\d|^[^,]* (church|chapel|cathedral|abbey|hospital|castle|palace|hall|house|farm|plantation|manor|estate|university|college|school)(,|$)/,
        'at',
      ],
      [ANY, 'in'],
    ],
    countryPrepositions: [
      [
        /^(united |usa?$|u\.[sk]|uk$|ussr|netherlands|philippines|bahamas|soviet)|^(?!the ).*(republic|empire|islands)$/,
        'in the',
      ],
      [ANY, 'in'],
    ],
    regionPrepositions: [
      [
        /^(district of|palatinate|rhineland|transvaal|republic|u\.k|gdr)|(empire|states?|colony|indies)$/,
        'in the',
      ],
      [ANY, 'in'],
    ],
    firstDay: '1',
    dateFirst: '{{leadingDate}} {{subject}} $1',
  },
  fr: {
    pronouns: { m: 'il', f: 'elle' },
    contractions: [[/\bde $/, VOWEL, 'd’']],
    placePrepositions: [[ANY, 'à']],
    countryPrepositions: [
      [PLURAL_COUNTRY, 'aux'],
      [CITY_STATE, 'à'],
      [/^[aeio]/, 'en'],
      [MASCULINE_COUNTRY, 'au'],
      [/(e|a|y|land|spain)$/, 'en'],
      [ANY, 'au'],
    ],
    regionPrepositions: [
      [/^(hawaii|ceylon)/, 'à'],
      [
        /^(maine|delaware|tennessee|kentucky|maryland|queensland|minnesota|montana|nebraska|nevada|manitoba|rhode|nouveau|new (?!england))|(dakota|canada|shire|of columbia)$/,
        'au',
      ],
      [/^[aeiou]|^caroline|(e|a|y|en|ern|land|britain)$/, 'en'],
      [ANY, 'au'],
    ],
    firstDay: '1er',
    dateFirst: '{{leadingDate}}, {{subject}} $1',
  },
  es: {
    pronouns: NO_PRONOUNS,
    contractions: [[/ y $/, /^h?[ií](?![aeo])/i, ' e ']],
    placePrepositions: [[ANY, 'en']],
    countryPrepositions: [
      [/^paises/, 'en los'],
      [/^reino/, 'en el'],
      [ANY, 'en'],
    ],
    regionPrepositions: [[ANY, 'en']],
    firstDay: '1',
    dateFirst: '{{leadingDate}} {{subject}} $1',
  },
  pt: {
    pronouns: NO_PRONOUNS,
    contractions: [],
    placePrepositions: [
      [
        /^(porto|rio de janeiro|rio grande do \w+|recife|funchal|cairo|algarve|ceara|parana|para)(,|$)/,
        'no',
      ],
      [/^(bahia|madeira|guarda|paraiba|figueira da foz)(,|$)/, 'na'],
      [/^acores/, 'nos'],
      [ANY, 'em'],
    ],
    countryPrepositions: [
      [/^filipinas/, 'nas'],
      [PLURAL_COUNTRY, 'nos'],
      [CITY_STATE, 'em'],
      [/^(portugal|angola|mo[cz]ambique|cabo verde|israel|marrocos|timor|sao tome)/, 'em'],
      [MASCULINE_COUNTRY, 'no'],
      [ANY, 'na'],
    ],
    regionPrepositions: [
      [
        /^(maine|delaware|tennessee|kentucky|minnesota|nebraska|alaska|arizona|algarve|piemonte)|(canada|shire)$/,
        'no',
      ],
      [/(a|e|y|en|ern|land|britain)$/, 'na'],
      [ANY, 'no'],
    ],
    firstDay: '1',
    dateFirst: '{{leadingDate}}, {{subject}} $1',
  },
  de: {
    pronouns: { m: 'er', f: 'sie' },
    contractions: [],
    placePrepositions: [[ANY, 'in']],
    countryPrepositions: [
      [PLURAL_COUNTRY, 'in den'],
      [/^(schweiz|turkei|ukraine|slowakei|tschechoslowakei|sowjetunion|ddr)/, 'in der'],
      [/^(iran|irak|libanon|sudan|jemen)/, 'im'],
      [ANY, 'in'],
    ],
    regionPrepositions: [
      [
        /^(pfalz|normandie|bretagne|provence|champagne|auvergne|picardie|tos[ck]ana|lombardei|steiermark|ddr|brd)/,
        'in der',
      ],
      [/^(elsass|rheinland|saarland|burgenland)$/, 'im'],
      [ANY, 'in'],
    ],
    firstDay: '1',
    dateFirst: '{{leadingDate}} $1 {{subject}}',
    capitalizesNouns: true,
  },
  it: {
    pronouns: NO_PRONOUNS,
    contractions: [
      [/\bil $/, /^(8|11) /, 'l’'],
      [/\b(del|dal|al) $/, /^(8|11) /, '$1l’'],
      [/(^| )a $/, /^a/i, '$1ad '],
      [/ e $/, /^e(?!d)/i, ' ed '],
    ],
    placePrepositions: [[ANY, 'a']],
    countryPrepositions: [
      [/^(paesi|netherlands)/, 'nei'],
      [/^filippine/, 'nelle'],
      [PLURAL_COUNTRY, 'negli'],
      [CITY_STATE, 'a'],
      [/^(regno|united kingdom)/, 'nel'],
      [ANY, 'in'],
    ],
    regionPrepositions: [
      [/^marche/, 'nelle'],
      [/^(lazio|kent$|devon|norfolk|suffolk|surrey|sussex)/, 'nel'],
      [ANY, 'in'],
    ],
    firstDay: '1º',
    dateFirst: '{{leadingDate}} {{subject}} $1',
  },
};

/** Phrases in which the preposition changes the place name itself. */
export const PLACE_INFLECTIONS: Partial<Record<Language, [RegExp, string][]>> = {
  fr: [
    [/^à Le /, 'au '],
    [/^à Les /, 'aux '],
  ],
  de: [
    [/^in den Niederlande\b/, 'in den Niederlanden'],
    [/^in den Vereinigte\b/, 'in den Vereinigten'],
    [/^in Vereinigtes\b/, 'im Vereinigten'],
  ],
};
