import type { Language } from '../i18n/languages';
import type { Calendar, Season } from '../model/gen-date';

export type DateKeyword =
  | 'about'
  | 'calculated'
  | 'estimated'
  | 'before'
  | 'after'
  | 'between'
  | 'and'
  | 'from'
  | 'fromTo'
  | 'to'
  | 'bc'
  | Season;

/** The words of dates in one language. The formatter writes the first spelling; the parser reads all. */
export interface DateVocabulary extends Record<DateKeyword, string[]> {
  months: string[];
  shortMonths: string[];
}

function splitWords(text: string): string[] {
  return text.split(' ');
}

export const DATE_VOCABULARIES: Record<Language, DateVocabulary> = {
  en: {
    months: splitWords(
      'January February March April May June July August September October November December',
    ),
    shortMonths: splitWords('Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'),
    about: ['abt', 'about', 'around', 'approx', 'circa', 'cir', 'ca', 'c', '~'],
    calculated: ['cal', 'calc', 'calculated'],
    estimated: ['est', 'estimated'],
    before: ['bef', 'before', '<'],
    after: ['aft', 'after', '>'],
    between: ['bet', 'between', 'btw'],
    and: ['and', '&'],
    from: ['from', 'since'],
    fromTo: ['from', 'since'],
    to: ['to', 'until'],
    spring: ['spring'],
    summer: ['summer'],
    autumn: ['autumn', 'fall'],
    winter: ['winter'],
    bc: ['BC', 'BCE', 'B.C.', 'B.C.E.'],
  },
  fr: {
    months: splitWords(
      'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
    ),
    shortMonths: splitWords('janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.'),
    about: ['vers', 'environ', 'env.'],
    calculated: ['calc.', 'calculé'],
    estimated: ['est.', 'estimé'],
    before: ['avant'],
    after: ['après'],
    between: ['entre'],
    and: ['et'],
    from: ['depuis', 'du'],
    fromTo: ['depuis', 'du', 'de'],
    to: ['jusqu’à', 'jusqu’au', 'jusqu’en', 'à', 'au'],
    spring: ['printemps'],
    summer: ['été'],
    autumn: ['automne'],
    winter: ['hiver'],
    bc: ['av. J.-C.'],
  },
  es: {
    months: splitWords(
      'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
    ),
    shortMonths: splitWords('ene feb mar abr may jun jul ago sept oct nov dic'),
    about: ['hacia', 'aprox.'],
    calculated: ['calc.', 'calculado'],
    estimated: ['est.', 'estimado'],
    before: ['antes de', 'antes del'],
    after: ['después de', 'después del'],
    between: ['entre'],
    and: ['y'],
    from: ['desde'],
    fromTo: ['desde', 'del', 'de'],
    to: ['hasta'],
    spring: ['primavera'],
    summer: ['verano'],
    autumn: ['otoño'],
    winter: ['invierno'],
    bc: ['a. C.'],
  },
  pt: {
    months: splitWords(
      'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
    ),
    shortMonths: splitWords('jan. fev. mar. abr. maio jun. jul. ago. set. out. nov. dez.'),
    about: ['c.', 'cerca de', 'por volta de'],
    calculated: ['calc.', 'calculado'],
    estimated: ['est.', 'estimado'],
    before: ['antes de'],
    after: ['depois de', 'após'],
    between: ['entre'],
    and: ['e'],
    from: ['desde'],
    fromTo: ['desde', 'de'],
    to: ['até'],
    spring: ['primavera'],
    summer: ['verão'],
    autumn: ['outono'],
    winter: ['inverno'],
    bc: ['a.C.'],
  },
  de: {
    months: splitWords(
      'Januar Februar März April Mai Juni Juli August September Oktober November Dezember',
    ),
    shortMonths: splitWords('Jan. Feb. März Apr. Mai Juni Juli Aug. Sep. Okt. Nov. Dez.'),
    about: ['um', 'etwa', 'ungefähr'],
    calculated: ['err.', 'errechnet'],
    estimated: ['geschätzt', 'gesch.'],
    before: ['vor'],
    after: ['nach'],
    between: ['zwischen', 'zw.'],
    and: ['und'],
    from: ['seit', 'von', 'vom'],
    fromTo: ['von', 'vom', 'seit'],
    to: ['bis', 'bis zum'],
    spring: ['Frühjahr', 'Frühling'],
    summer: ['Sommer'],
    autumn: ['Herbst'],
    winter: ['Winter'],
    bc: ['v. Chr.'],
  },
  it: {
    months: splitWords(
      'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
    ),
    shortMonths: splitWords('gen feb mar apr mag giu lug ago set ott nov dic'),
    about: ['circa', 'verso'],
    calculated: ['calc.', 'calcolato'],
    estimated: ['stim.', 'stimato'],
    before: ['prima del'],
    after: ['dopo il', 'dopo'],
    between: ['tra', 'fra'],
    and: ['e'],
    from: ['dal'],
    fromTo: ['dal', 'da'],
    to: ['fino al', 'al'],
    spring: ['primavera'],
    summer: ['estate'],
    autumn: ['autunno'],
    winter: ['inverno'],
    bc: ['a.C.'],
  },
};

/** "ab 1850" is "about 1850" in English and "from 1850" in German, so it is in neither vocabulary. */
export const AB_KEYWORDS: Partial<Record<Language, DateKeyword>> = { en: 'about', de: 'from' };

/** GEDCOM's codes of the Gregorian and Julian months. */
export const MONTH_CODES = splitWords('JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC');

/** Month names of the calendars that have their own, with GEDCOM's codes in the same order. */
export const CALENDAR_MONTHS: Partial<Record<Calendar, { names: string[]; codes: string[] }>> = {
  hebrew: {
    names: splitWords(
      'Tishri Heshvan Kislev Tevet Shevat Adar Veadar Nisan Iyar Sivan Tammuz Av Elul',
    ),
    codes: splitWords('TSH CSH KSL TVT SHV ADR ADS NSN IYR SVN TMZ AAV ELL'),
  },
  french: {
    names: splitWords(
      'Vendémiaire Brumaire Frimaire Nivôse Pluviôse Ventôse Germinal Floréal Prairial Messidor Thermidor Fructidor Complémentaire',
    ),
    codes: splitWords('VEND BRUM FRIM NIVO PLUV VENT GERM FLOR PRAI MESS THER FRUC COMP'),
  },
};

/** Marks a date whose month name does not reveal its calendar. The parser reads these in any language. */
export const CALENDAR_MARKS: Record<Exclude<Calendar, 'gregorian'>, string> = {
  julian: '(Jul.)',
  hebrew: '(Hebr.)',
  french: '(Rép.)',
};
