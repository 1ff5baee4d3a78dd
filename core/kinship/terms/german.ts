import lowerFirst from 'lodash/lowerFirst';
import upperFirst from 'lodash/upperFirst';
import type { ChildRelation } from '../../model/family';
import { selectForm, type Gender, type KinshipVocabulary, type LineageShape } from './vocabulary';

const MAX_REPEATED_PREFIXES = 3;

const RELATION_PREFIXES: Record<ChildRelation, string> = {
  birth: '',
  adopted: 'Adoptiv',
  step: 'Stief',
  foster: 'Pflege',
  other: 'Zieh',
};

function addPrefix(prefix: string, noun: string): string {
  if (!prefix) return noun;
  return /^\d/.test(noun) ? `${prefix}-${noun}` : prefix + lowerFirst(noun);
}

function addGenerations(count: number, noun: string): string {
  const prefix = count > MAX_REPEATED_PREFIXES ? `${count}×-Ur` : upperFirst('ur'.repeat(count));
  return addPrefix(prefix, noun);
}

function addDegree(noun: string, degree: number): string {
  return degree <= 1 ? noun : `${noun} ${degree}. Grades`;
}

/** A parent's cousin is an "Onkel 2. Grades", and a cousin's child a "Neffe 2. Grades". */
function nameBirthRelative({ up, down }: LineageShape, gender: Gender): string {
  if (up === 0) {
    return down === 1
      ? selectForm(['Sohn', 'Tochter'], gender)
      : addGenerations(down - 2, selectForm(['Enkel', 'Enkelin'], gender));
  }
  if (up === 1 && down === 1) return selectForm(['Bruder', 'Schwester'], gender);
  if (up === down) return addDegree(selectForm(['Cousin', 'Cousine'], gender), up - 1);
  const elder = selectForm(down === 0 ? ['Vater', 'Mutter'] : ['Onkel', 'Tante'], gender);
  const noun = up > down ? elder : selectForm(['Neffe', 'Nichte'], gender);
  const gap = Math.abs(up - down);
  return addDegree(
    gap === 1 ? noun : addGenerations(gap - 2, addPrefix('Groß', noun)),
    Math.min(up, down),
  );
}

/** Inflects the first word: "Neffen 2. Grades", "Bruders". */
function formatMasculineGenitive(noun: string): string {
  return noun.replace(/^\S+/, (word) => word + (word.endsWith('e') ? 'n' : 's'));
}

export const GERMAN: KinshipVocabulary = {
  samePerson: 'dieselbe Person',
  or: 'oder',
  affinities: {
    spouse: ['Ehemann', 'Ehefrau'],
    formerSpouse: ['Ex-Ehemann', 'Ex-Ehefrau'],
    partner: ['Partner', 'Partnerin'],
    formerPartner: ['Ex-Partner', 'Ex-Partnerin'],
    parentInLaw: ['Schwiegervater', 'Schwiegermutter'],
    childInLaw: ['Schwiegersohn', 'Schwiegertochter'],
    siblingInLaw: ['Schwager', 'Schwägerin'],
    stepParent: ['Stiefvater', 'Stiefmutter'],
    stepChild: ['Stiefsohn', 'Stieftochter'],
  },
  nameLineage(shape, gender) {
    const noun = addPrefix(shape.isHalf ? 'Halb' : '', nameBirthRelative(shape, gender));
    return addPrefix(RELATION_PREFIXES[shape.relation], noun);
  },
  inflectNoun(noun, gender, { isPossessor, hasPossessive }) {
    if (!isPossessor)
      return hasPossessive ? `${selectForm(['Ihr', 'Ihre'], gender)} ${noun}` : noun;
    const determiner = selectForm(hasPossessive ? ['Ihres', 'Ihrer'] : ['des', 'der'], gender);
    return `${determiner} ${gender === 'f' ? noun : formatMasculineGenitive(noun)}`;
  },
};
