import type { ChildRelation } from '../../model/family';
import {
  declineStem,
  selectForm,
  type Forms,
  type Gender,
  type KinshipVocabulary,
  type LineageShape,
} from './vocabulary';

const ANCESTORS: Forms[] = [
  ['padre', 'madre'],
  ...['abuel', 'bisabuel', 'tatarabuel', 'trastatarabuel'].map(declineStem),
];
const DESCENDANTS = ['hij', 'niet', 'bisniet', 'tataraniet', 'trastataraniet'].map(declineStem);
const ORDINALS_FROM_SECOND = 'segund tercer cuart quint sext séptim octav noven décim'
  .split(' ')
  .map(declineStem);

const RELATION_SUFFIXES: Record<ChildRelation, Forms> = {
  birth: ['', ''],
  adopted: declineStem(' adoptiv'),
  step: [' por afinidad', ' por afinidad'],
  foster: [' de acogida', ' de acogida'],
  other: declineStem(' no biológic'),
};

function formatOrdinalNumber(value: number, gender: Gender): string {
  return `${value}.${selectForm(['º', 'ª'], gender)}`;
}

/** Beyond the named generations, genealogists count grandparents: the "5.º abuelo" is six up. */
function nameDirectRelative(series: Forms[], gap: number, gender: Gender): string {
  if (gap <= series.length) return selectForm(series[gap - 1], gender);
  return `${formatOrdinalNumber(gap - 1, gender)} ${selectForm(series[1], gender)}`;
}

function addOrdinal(noun: string, degree: number, gender: Gender): string {
  if (degree === 1) return noun;
  const forms = ORDINALS_FROM_SECOND[degree - 2];
  return `${noun} ${forms ? selectForm(forms, gender) : formatOrdinalNumber(degree, gender)}`;
}

/** A parent's cousin is a "tío segundo", and a cousin's child a "sobrino segundo". */
function nameBirthRelative({ up, down }: LineageShape, gender: Gender): string {
  const series = up > down ? ANCESTORS : DESCENDANTS;
  const gap = Math.abs(up - down);
  if (up === 0 || down === 0) return nameDirectRelative(series, gap, gender);
  if (gap > 0) {
    const noun = selectForm(declineStem(up > down ? 'tí' : 'sobrin'), gender);
    const generation = gap > 1 ? ` ${nameDirectRelative(series, gap, gender)}` : '';
    return addOrdinal(noun + generation, Math.min(up, down), gender);
  }
  if (up === 1) return selectForm(declineStem('herman'), gender);
  if (up === 2) return selectForm(['primo hermano', 'prima hermana'], gender);
  return addOrdinal(selectForm(declineStem('prim'), gender), up - 1, gender);
}

export const SPANISH: KinshipVocabulary = {
  samePerson: 'la misma persona',
  or: 'o',
  affinities: {
    spouse: declineStem('espos'),
    formerSpouse: declineStem('exespos'),
    partner: declineStem('compañer'),
    formerPartner: declineStem('excompañer'),
    parentInLaw: declineStem('suegr'),
    childInLaw: ['yerno', 'nuera'],
    siblingInLaw: declineStem('cuñad'),
    stepParent: ['padrastro', 'madrastra'],
    stepChild: declineStem('hijastr'),
  },
  nameLineage(shape, gender) {
    if (shape.relation === 'step' && shape.up === 1 && shape.down === 1)
      return selectForm(declineStem('hermanastr'), gender);
    const prefix = shape.isHalf ? selectForm(['medio ', 'media '], gender) : '';
    const suffix = selectForm(RELATION_SUFFIXES[shape.relation], gender);
    return prefix + nameBirthRelative(shape, gender) + suffix;
  },
  inflectNoun(noun, gender, { isPossessor, hasPossessive }) {
    if (hasPossessive) return `${isPossessor ? 'de ' : ''}su ${noun}`;
    return isPossessor ? `${selectForm(['del', 'de la'], gender)} ${noun}` : noun;
  },
};
