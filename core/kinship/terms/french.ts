import type { ChildRelation } from '../../model/family';
import {
  selectForm,
  type Forms,
  type Gender,
  type KinshipVocabulary,
  type LineageShape,
} from './vocabulary';

/** The terms one and two generations away. Further ones add "arrière-" to the second. */
type Series = [Forms, Forms];

const ANCESTORS: Series = [
  ['père', 'mère'],
  ['grand-père', 'grand-mère'],
];
const DESCENDANTS: Series = [
  ['fils', 'fille'],
  ['petit-fils', 'petite-fille'],
];
const UNCLES: Series = [
  ['oncle', 'tante'],
  ['grand-oncle', 'grand-tante'],
];
const NEPHEWS: Series = [
  ['neveu', 'nièce'],
  ['petit-neveu', 'petite-nièce'],
];
const MAX_REPEATED_PREFIXES = 2;

const RELATION_SUFFIXES: Record<ChildRelation, Forms> = {
  birth: ['', ''],
  adopted: [' adoptif', ' adoptive'],
  step: [' par alliance', ' par alliance'],
  foster: [' d’accueil', ' d’accueil'],
  other: [' non biologique', ' non biologique'],
};

function nameInSeries(series: Series, gap: number, gender: Gender): string {
  if (gap === 1) return selectForm(series[0], gender);
  const count = gap - 2;
  const prefix = count > MAX_REPEATED_PREFIXES ? `arrière(×${count})-` : 'arrière-'.repeat(count);
  return prefix + selectForm(series[1], gender);
}

/** Cousins without a name of their own are counted in civil-law degrees: one for each link. */
function nameCousin(up: number, down: number, gender: Gender): string {
  if (up === 2 && down === 2) return selectForm(['cousin germain', 'cousine germaine'], gender);
  if (up === 3 && down === 3)
    return selectForm(['cousin issu de germain', 'cousine issue de germain'], gender);
  return `${selectForm(['cousin', 'cousine'], gender)} au ${up + down}e degré`;
}

function nameBirthRelative({ up, down }: LineageShape, gender: Gender): string {
  const gap = Math.abs(up - down);
  const depth = Math.min(up, down);
  if (depth > 1) return nameCousin(up, down, gender);
  if (gap === 0) return selectForm(['frère', 'sœur'], gender);
  if (depth === 1) return nameInSeries(up > down ? UNCLES : NEPHEWS, gap, gender);
  if (gap - 2 <= MAX_REPEATED_PREFIXES)
    return nameInSeries(up > down ? ANCESTORS : DESCENDANTS, gap, gender);
  const forms: Forms = up > down ? ['aïeul', 'aïeule'] : ['descendant', 'descendante'];
  return `${selectForm(forms, gender)} à la ${gap}e génération`;
}

export const FRENCH: KinshipVocabulary = {
  samePerson: 'même personne',
  or: 'ou',
  affinities: {
    spouse: ['époux', 'épouse'],
    formerSpouse: ['ex-époux', 'ex-épouse'],
    partner: ['compagnon', 'compagne'],
    formerPartner: ['ex-compagnon', 'ex-compagne'],
    parentInLaw: ['beau-père', 'belle-mère'],
    childInLaw: ['gendre', 'belle-fille'],
    siblingInLaw: ['beau-frère', 'belle-sœur'],
    stepParent: ['beau-père', 'belle-mère'],
    stepChild: ['beau-fils', 'belle-fille'],
  },
  nameLineage(shape, gender) {
    const suffix = selectForm(RELATION_SUFFIXES[shape.relation], gender);
    return `${shape.isHalf ? 'demi-' : ''}${nameBirthRelative(shape, gender)}${suffix}`;
  },
  inflectNoun(noun, gender, { isPossessor, hasPossessive }) {
    if (hasPossessive) return `${isPossessor ? 'de ' : ''}votre ${noun}`;
    if (!isPossessor) return noun;
    return /^[aeéo]/.test(noun) ? `de l’${noun}` : `${selectForm(['du', 'de la'], gender)} ${noun}`;
  },
};
