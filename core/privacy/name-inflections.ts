/** A class of case endings. */
export interface Inflection {
  languageGroup: 'germanic' | 'latin' | 'slavic';
  /**
   * Whether the ending makes another name unless the other part of the name is inflected too:
   * "Paula Berga" is a form of Paul Berg, and "Paula Berg" is not.
   */
  needsAgreement: boolean;
  /** The inflected endings, separated by spaces, by the ending that they replace. All are folded. */
  endings: Record<string, string>;
}

/** The word of a name that a word of a text can stand for. */
export interface Reading {
  key: string;
  inflection?: Inflection;
}

/** The key in `Inflection.endings` of those that are appended to the whole word. */
const APPENDED = '';

const MIN_BASE_LENGTH = 2;
const MAX_ENDING_LENGTH = 5;

/** Surnames such as Шевченко and Черных, which stay unchanged beside an inflected given name. */
const INDECLINABLE_SURNAME = /(?:[оеи]|[иы]х)$/;

const SLAVIC_MASCULINE_ENDINGS = {
  [APPENDED]: 'a e u ie em iem om owi ovi',
  ek: 'ka ku kem kiem kom kowi kovi',
  ec: 'ca ce ci cu cem com cowi covi',
  iec: 'ca cu cem cowi',
  el: 'la le lu lem lom lowi lovi',
  er: 'ra ru rze rem rom rowi rovi',
  r: 'rze',
  t: 'cie',
  d: 'dzie',
  o: 'a e i y u em om owi ovi',
};

const SLAVIC_FEMININE_ENDINGS = {
  a: 'e i ie y u ou om',
  ja: 'i',
  ka: 'ce',
  ga: 'dze ze',
  ra: 'rze',
  ta: 'cie',
  da: 'dzie',
};

const SLAVIC_ADJECTIVE_ENDINGS = {
  i: 'iego iemu im ich iho imu',
  y: 'ego emu ym ych eho em',
};

/** Folding turns "й" into "и". */
const CYRILLIC_MASCULINE_ENDINGS = {
  [APPENDED]: 'а у е ом ем ові',
  и: 'я ю е ем єм',
  ь: 'я ю е ем',
  о: 'а у ом ові',
  ел: 'ла лу ле лом',
  ец: 'ца цу це цом цем',
  лев: 'льва льву льве львом',
};

const CYRILLIC_FEMININE_ENDINGS = {
  а: 'ы и і е у ои еи ою',
  я: 'и і е ю еи ею єю',
  ь: 'и ью',
};

const GIVEN_NAME_INFLECTIONS: Inflection[] = [
  { languageGroup: 'slavic', needsAgreement: true, endings: SLAVIC_MASCULINE_ENDINGS },
  { languageGroup: 'slavic', needsAgreement: true, endings: SLAVIC_ADJECTIVE_ENDINGS },
  { languageGroup: 'slavic', needsAgreement: true, endings: CYRILLIC_MASCULINE_ENDINGS },
  {
    languageGroup: 'slavic',
    needsAgreement: false,
    endings: { ...SLAVIC_FEMININE_ENDINGS, ...CYRILLIC_FEMININE_ENDINGS, e: 'i' },
  },
  {
    languageGroup: 'latin',
    needsAgreement: false,
    endings: {
      [APPENDED]: 'us i o um is em ius ii io ium ae am',
      a: 'ae am',
      e: 'ae am',
      as: 'ae am',
      us: 'i o um',
      es: 'is i em',
      er: 'rus ri ro rum',
      o: 'onis oni onem one',
    },
  },
];

const SURNAME_INFLECTIONS: Inflection[] = [
  {
    languageGroup: 'germanic',
    needsAgreement: false,
    endings: { [APPENDED]: 's', s: 'ses sens', z: 'zes zens', er: 'erin' },
  },
  { languageGroup: 'slavic', needsAgreement: true, endings: SLAVIC_MASCULINE_ENDINGS },
  { languageGroup: 'slavic', needsAgreement: true, endings: SLAVIC_FEMININE_ENDINGS },
  { languageGroup: 'slavic', needsAgreement: false, endings: CYRILLIC_MASCULINE_ENDINGS },
  { languageGroup: 'slavic', needsAgreement: false, endings: CYRILLIC_FEMININE_ENDINGS },
  // Endings that are unmistakably Slavic. Many trees record a woman under the masculine form.
  {
    languageGroup: 'slavic',
    needsAgreement: false,
    endings: {
      ...SLAVIC_ADJECTIVE_ENDINGS,
      [APPENDED]:
        'em iem owi ovi ova ove ovou ovej owa owej owna owny ownie owne owie ым им ои ых ою',
      a: 'ej iej ou',
      ova: 'ove',
      ska: 'ske',
      cka: 'cke',
      ov: 'ova',
      ev: 'eva',
      ak: 'aka aku',
      ik: 'ika iku',
      yk: 'yka yku',
      cz: 'cza czu',
      ek: 'ka ku kem kiem kowi kovi kova kove kovou',
      ki: 'ka kiej',
      ky: 'ka ke kou kej kaya',
      ая: 'ои ую',
      ии: 'ого ому им ом их ая ои ую',
      ыи: 'ого ому ым ом ых ая ои ую',
      ои: 'ого ому ым ом ых ая ую',
    },
  },
  { languageGroup: 'latin', needsAgreement: false, endings: { us: 'i o um' } },
  {
    languageGroup: 'latin',
    needsAgreement: true,
    endings: { [APPENDED]: 'us i o um is em ius ii io ium in', a: 'ae am', er: 'ri ro rum' },
  },
];

/** Lists the words that the folded word `key` can be an inflected form of. */
export type Lemmatizer = (key: string) => Reading[];

function createLemmatizer(inflections: Inflection[]): Lemmatizer {
  const rulesByEnding = new Map<string, { baseEnding: string; inflection: Inflection }[]>();
  for (const inflection of inflections) {
    for (const [baseEnding, endings] of Object.entries(inflection.endings)) {
      for (const ending of endings.split(' '))
        rulesByEnding.set(ending, [
          ...(rulesByEnding.get(ending) ?? []),
          { baseEnding, inflection },
        ]);
    }
  }
  return (key) => {
    const readings: Reading[] = [];
    for (let length = 1; length <= Math.min(MAX_ENDING_LENGTH, key.length); length++) {
      for (const { baseEnding, inflection } of rulesByEnding.get(key.slice(-length)) ?? []) {
        const baseKey = key.slice(0, -length) + baseEnding;
        if (baseKey.length >= MIN_BASE_LENGTH) readings.push({ key: baseKey, inflection });
      }
    }
    return readings;
  };
}

export const lemmatizeGivenName = createLemmatizer(GIVEN_NAME_INFLECTIONS);
export const lemmatizeSurname = createLemmatizer(SURNAME_INFLECTIONS);

/** Tells whether the endings of `given` and `surname` can occur together in one person's name. */
export function haveMatchingInflections(given: Reading, surname: Reading): boolean {
  if (!given.inflection) return !surname.inflection?.needsAgreement;
  if (surname.inflection)
    return given.inflection.languageGroup === surname.inflection.languageGroup;
  return !given.inflection.needsAgreement || INDECLINABLE_SURNAME.test(surname.key);
}
