import type { ChildRelation } from '../../model/family';
import {
  declineStem,
  selectForm,
  type Forms,
  type Gender,
  type KinshipVocabulary,
  type LineageShape,
} from './vocabulary';

/** The terms by generations away, and the noun that takes a number beyond them. */
interface Series {
  named: Forms[];
  distant: Forms;
}

const ANCESTORS: Series = {
  named: [['padre', 'madre'], ...['nonn', 'bisnonn', 'trisnonn'].map(declineStem)],
  distant: declineStem('antenat'),
};
// "Nipote" alone also means a sibling's child.
const DESCENDANTS: Series = {
  named: [declineStem('figli'), declineStem('nipote dirett'), ['bisnipote', 'bisnipote']],
  distant: ['discendente', 'discendente'],
};
const UNCLES: Series = { named: ['zi', 'prozi'].map(declineStem), distant: declineStem('prozi') };
const NEPHEWS: Series = {
  named: [
    ['nipote', 'nipote'],
    ['pronipote', 'pronipote'],
  ],
  distant: ['pronipote', 'pronipote'],
};

const RELATION_SUFFIXES: Record<ChildRelation, Forms> = {
  birth: ['', ''],
  adopted: declineStem(' adottiv'),
  step: declineStem(' acquisit'),
  foster: declineStem(' affidatari'),
  other: declineStem(' non biologic'),
};

/** The unmodified nouns whose possessive takes no article: "suo padre", but "il suo bisnonno". */
const ARTICLE_FREE_PATTERN =
  /^(padre|madre|fratello|sorella|marito|moglie|nipote|genero|nuora|(figli|nonn|zi|cugin|suocer|cognat)[oa])$/;

function nameInSeries({ named, distant }: Series, gap: number, gender: Gender): string {
  if (gap <= named.length) return selectForm(named[gap - 1], gender);
  return `${selectForm(distant, gender)} di ${gap}ª generazione`;
}

function addDegree(noun: string, degree: number): string {
  return degree === 1 ? noun : `${noun} di ${degree}º grado`;
}

/** A parent's cousin is a "zio di 2º grado", and a cousin's child a "nipote di 2º grado". */
function nameBirthRelative({ up, down }: LineageShape, gender: Gender): string {
  if (down === 0) return nameInSeries(ANCESTORS, up, gender);
  if (up === 0) return nameInSeries(DESCENDANTS, down, gender);
  if (up > down) return addDegree(nameInSeries(UNCLES, up - down, gender), down);
  if (up < down) return addDegree(nameInSeries(NEPHEWS, down - up, gender), up);
  if (up === 1) return selectForm(['fratello', 'sorella'], gender);
  return addDegree(selectForm(declineStem('cugin'), gender), up - 1);
}

function addGenitiveArticle(phrase: string, gender: Gender): string {
  if (/^[ae]/.test(phrase)) return `dell’${phrase}`;
  return `${selectForm([phrase.startsWith('z') ? 'dello' : 'del', 'della'], gender)} ${phrase}`;
}

export const ITALIAN: KinshipVocabulary = {
  samePerson: 'la stessa persona',
  or: 'o',
  affinities: {
    spouse: ['marito', 'moglie'],
    formerSpouse: ['ex marito', 'ex moglie'],
    partner: declineStem('compagn'),
    formerPartner: declineStem('ex compagn'),
    parentInLaw: declineStem('suocer'),
    childInLaw: ['genero', 'nuora'],
    siblingInLaw: declineStem('cognat'),
    stepParent: ['patrigno', 'matrigna'],
    stepChild: declineStem('figliastr'),
  },
  nameLineage(shape, gender) {
    const noun = nameBirthRelative(shape, gender) + (shape.isHalf ? ' unilaterale' : '');
    return noun + selectForm(RELATION_SUFFIXES[shape.relation], gender);
  },
  inflectNoun(noun, gender, { isPossessor, hasPossessive }) {
    if (!hasPossessive) return isPossessor ? addGenitiveArticle(noun, gender) : noun;
    const phrase = `${selectForm(declineStem('su'), gender)} ${noun}`;
    if (ARTICLE_FREE_PATTERN.test(noun)) return isPossessor ? `di ${phrase}` : phrase;
    return isPossessor
      ? addGenitiveArticle(phrase, gender)
      : `${selectForm(['il', 'la'], gender)} ${phrase}`;
  },
};
