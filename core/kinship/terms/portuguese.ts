import type { ChildRelation } from '../../model/family';
import {
  declineStem,
  selectForm,
  type Forms,
  type Gender,
  type KinshipVocabulary,
  type LineageShape,
} from './vocabulary';

/** The prefixes of "avô" and "neto", from two generations away. */
const GENERATION_PREFIXES = {
  ancestor: ['', 'bis', 'tris', 'tetr', 'pent'],
  descendant: ['', 'bis', 'tri', 'tetra', 'penta'],
};

const RELATION_SUFFIXES: Record<ChildRelation, Forms> = {
  birth: ['', ''],
  adopted: declineStem(' adotiv'),
  step: [' por afinidade', ' por afinidade'],
  foster: [' de criação', ' de criação'],
  other: declineStem(' não biológic'),
};

function nameDirectRelative(isAncestor: boolean, gap: number, gender: Gender): string {
  if (gap === 1) return selectForm(isAncestor ? ['pai', 'mãe'] : declineStem('filh'), gender);
  const prefix =
    GENERATION_PREFIXES[isAncestor ? 'ancestor' : 'descendant'][gap - 2] ??
    `${gap - 1}.${selectForm(['º', 'ª'], gender)} `;
  return prefix + selectForm(isAncestor ? ['avô', 'avó'] : declineStem('net'), gender);
}

function addDegree(noun: string, degree: number): string {
  return degree === 1 ? noun : `${noun} em ${degree}.º grau`;
}

/** A parent's cousin is a "tio em 2.º grau", and a cousin's child a "sobrinho em 2.º grau". */
function nameBirthRelative({ up, down }: LineageShape, gender: Gender): string {
  if (up === 1 && down === 1) return selectForm(['irmão', 'irmã'], gender);
  if (up === down) return addDegree(selectForm(declineStem('prim'), gender), up - 1);
  const gap = Math.abs(up - down);
  const directRelative = nameDirectRelative(up > down, gap, gender);
  if (up === 0 || down === 0) return directRelative;
  const noun = selectForm(declineStem(up > down ? 'ti' : 'sobrinh'), gender);
  return addDegree(gap > 1 ? `${noun}-${directRelative}` : noun, Math.min(up, down));
}

export const PORTUGUESE: KinshipVocabulary = {
  samePerson: 'a mesma pessoa',
  or: 'ou',
  affinities: {
    spouse: ['marido', 'esposa'],
    formerSpouse: ['ex-marido', 'ex-esposa'],
    partner: declineStem('companheir'),
    formerPartner: declineStem('ex-companheir'),
    parentInLaw: declineStem('sogr'),
    childInLaw: ['genro', 'nora'],
    siblingInLaw: declineStem('cunhad'),
    stepParent: ['padrasto', 'madrasta'],
    stepChild: declineStem('entead'),
  },
  nameLineage(shape, gender) {
    const prefix = shape.isHalf ? selectForm(['meio-', 'meia-'], gender) : '';
    const suffix = selectForm(RELATION_SUFFIXES[shape.relation], gender);
    return prefix + nameBirthRelative(shape, gender) + suffix;
  },
  inflectNoun(noun, gender, { isPossessor, hasPossessive }) {
    const preposition = isPossessor ? selectForm(['do ', 'da '], gender) : '';
    return preposition + (hasPossessive ? selectForm(['seu ', 'sua '], gender) : '') + noun;
  },
};
