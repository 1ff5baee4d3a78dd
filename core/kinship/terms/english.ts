import {
  selectForm,
  type Forms,
  type Gender,
  type KinshipVocabulary,
  type LineageShape,
} from './vocabulary';

const PARENT: Forms = ['father', 'mother', 'parent'];
const CHILD: Forms = ['son', 'daughter', 'child'];
const SIBLING: Forms = ['brother', 'sister', 'sibling'];
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const CARDINALS = 'one two three four five six seven eight nine ten'.split(' ');
const MAX_REPEATED_GREATS = 3;

function formatOrdinalNumber(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(!isTeen && ['th', 'st', 'nd', 'rd'][value % 10]) || 'th'}`;
}

function formatGreats(count: number): string {
  return count > MAX_REPEATED_GREATS
    ? `${formatOrdinalNumber(count)} great-`
    : 'great-'.repeat(count);
}

function nameCousin(degree: number, removal: number): string {
  const cousin = `${ORDINALS[degree - 1] ?? formatOrdinalNumber(degree)} cousin`;
  if (removal === 0) return cousin;
  const times = ['once', 'twice'][removal - 1] ?? `${CARDINALS[removal - 1] ?? removal} times`;
  return `${cousin} ${times} removed`;
}

function nameBirthRelative({ up, down }: LineageShape, gender: Gender): string {
  const gap = Math.abs(up - down);
  const depth = Math.min(up, down);
  if (depth === 0) {
    const noun = selectForm(up > 0 ? PARENT : CHILD, gender);
    return gap === 1 ? noun : `${formatGreats(gap - 2)}grand${noun}`;
  }
  if (depth > 1) return nameCousin(depth - 1, gap);
  if (gap === 0) return selectForm(SIBLING, gender);
  const [masculine, feminine] = (up > down ? ['uncle', 'aunt'] : ['nephew', 'niece']).map(
    (noun) => formatGreats(gap - 1) + noun,
  );
  return selectForm([masculine, feminine, `${feminine} or ${masculine}`], gender);
}

function addPrefix(prefix: string, noun: string): string {
  return `${prefix}${noun.includes(' ') ? ' ' : '-'}${noun}`;
}

export const ENGLISH: KinshipVocabulary = {
  samePerson: 'same person',
  or: 'or',
  hasNeutralForms: true,
  isPossessorFirst: true,
  affinities: {
    spouse: ['husband', 'wife', 'spouse'],
    formerSpouse: ['former husband', 'former wife', 'former spouse'],
    partner: ['partner', 'partner'],
    formerPartner: ['former partner', 'former partner'],
    parentInLaw: ['father-in-law', 'mother-in-law', 'parent-in-law'],
    childInLaw: ['son-in-law', 'daughter-in-law', 'child-in-law'],
    siblingInLaw: ['brother-in-law', 'sister-in-law', 'sibling-in-law'],
    stepParent: ['stepfather', 'stepmother', 'stepparent'],
    stepChild: ['stepson', 'stepdaughter', 'stepchild'],
  },
  nameLineage(shape, gender) {
    const birthNoun = nameBirthRelative(shape, gender);
    const noun = shape.isHalf ? addPrefix('half', birthNoun) : birthNoun;
    switch (shape.relation) {
      case 'birth':
        return noun;
      case 'adopted':
        return `${shape.up === 0 && shape.down === 1 ? 'adopted' : 'adoptive'} ${noun}`;
      case 'step':
        return shape.up <= 1 && shape.down <= 1 ? `step${noun}` : addPrefix('step', noun);
      case 'foster':
        return `foster ${noun}`;
      case 'other':
        return `non-biological ${noun}`;
    }
  },
  inflectNoun: (noun, _gender, { isPossessor, hasPossessive }) =>
    `${hasPossessive ? 'your ' : ''}${noun}${isPossessor ? "'s" : ''}`,
};
