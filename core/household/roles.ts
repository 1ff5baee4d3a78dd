import type { RelativeKind } from '../editing/link-relatives';
import type { Participant } from '../model/event';
import type { ChildRelation, FamilyType } from '../model/family';

export const RECORD_TYPES = ['census', 'baptism', 'marriage', 'burial'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

/** The roles that each record type offers, in pairs, since the picker has two columns. */
// prettier-ignore
export const RECORD_ROLES = {
  census: [
    'head', 'partner', 'husband', 'wife', 'son', 'daughter', 'father', 'mother',
    'brother', 'sister', 'grandson', 'granddaughter', 'servant', 'apprentice', 'lodger', 'boarder',
    'visitor', 'fosterChild', 'stepson', 'stepdaughter', 'adoptedSon', 'adoptedDaughter',
    'sonInLaw', 'daughterInLaw', 'fatherInLaw', 'motherInLaw', 'brotherInLaw', 'sisterInLaw',
    'nephew', 'niece', 'uncle', 'aunt', 'grandfather', 'grandmother', 'stepfather', 'stepmother',
    'cousin', 'other',
  ],
  baptism: [
    'baptised', 'officiant', 'father', 'mother', 'godfather', 'godmother',
    'grandfather', 'grandmother', 'witness', 'other',
  ],
  marriage: [
    'groom', 'bride', 'groomFather', 'groomMother', 'brideFather', 'brideMother',
    'witness', 'officiant', 'other',
  ],
  burial: [
    'deceased', 'informant', 'husband', 'wife', 'father', 'mother', 'son', 'daughter',
    'witness', 'officiant', 'other',
  ],
} as const;

export type Role = (typeof RECORD_ROLES)[RecordType][number];

/** The persons whom a record is about. A new form has one row for each. */
export const PRINCIPAL_ROLES: Record<RecordType, Role[]> = {
  census: ['head'],
  baptism: ['baptised'],
  marriage: ['groom', 'bride'],
  burial: ['deceased'],
};

/** The roles that are added with one tap. */
export const COMMON_ROLES: Record<RecordType, Role[]> = {
  census: ['wife', 'son', 'daughter'],
  baptism: ['father', 'mother', 'godfather', 'godmother'],
  marriage: ['groomFather', 'brideFather', 'witness'],
  burial: ['husband', 'wife', 'father', 'mother'],
};

/** Makes a row the `kind` of relative of a row that has one of `targetRoles`. */
export interface LinkRule {
  kind: RelativeKind;
  targetRoles: Role[];
  relation?: ChildRelation;
  familyType?: FamilyType;
}

export interface RoleDefinition {
  sex?: 'm' | 'f';
  /** The link that the role states. It is made by default when exactly one row can be its target. */
  statedLink?: LinkRule;
  /** The links that the role allows without naming the relative. The user has to choose one. */
  possibleLinks?: LinkRule[];
  /** The person usually bears the surname of the link's target, by birth or by marriage. */
  sharedSurname?: 'birth' | 'married';
  participantRole?: Participant['role'];
}

const PRINCIPALS: Role[] = ['head', 'baptised', 'deceased'];
const SPOUSES: Role[] = ['husband', 'wife'];
const PARENTS: Role[] = ['father', 'mother'];
const SONS: Role[] = ['son', 'stepson', 'adoptedSon'];
const DAUGHTERS: Role[] = ['daughter', 'stepdaughter', 'adoptedDaughter'];

const CHILD: LinkRule = { kind: 'child', targetRoles: PRINCIPALS };
const PARENT: LinkRule = { kind: 'parent', targetRoles: PRINCIPALS };
const SIBLING: LinkRule = { kind: 'sibling', targetRoles: PRINCIPALS };
const SPOUSE: LinkRule = { kind: 'partner', targetRoles: PRINCIPALS, familyType: 'married' };
const GRANDCHILD: LinkRule = { kind: 'child', targetRoles: [...SONS, ...DAUGHTERS] };
const GRANDPARENT: LinkRule = { kind: 'parent', targetRoles: PARENTS };
const SIBLING_CHILD: LinkRule = {
  kind: 'child',
  targetRoles: ['brother', 'sister', 'brotherInLaw', 'sisterInLaw'],
};
const PARENT_SIBLING: LinkRule = { kind: 'sibling', targetRoles: PARENTS };
const SPOUSE_PARENT: LinkRule = { kind: 'parent', targetRoles: SPOUSES };
const SPOUSE_SIBLING: LinkRule = { kind: 'sibling', targetRoles: SPOUSES };
const GROOM_PARENT: LinkRule = { kind: 'parent', targetRoles: ['groom'] };
const BRIDE_PARENT: LinkRule = { kind: 'parent', targetRoles: ['bride'] };

export const ROLE_DEFINITIONS: Record<Role, RoleDefinition> = {
  head: {},
  baptised: {},
  deceased: {},
  groom: { sex: 'm' },
  bride: { sex: 'f' },
  partner: { statedLink: { ...SPOUSE, familyType: 'partners' } },
  husband: { sex: 'm', statedLink: SPOUSE, sharedSurname: 'birth' },
  wife: { sex: 'f', statedLink: SPOUSE, sharedSurname: 'married' },
  son: { sex: 'm', statedLink: CHILD, sharedSurname: 'birth' },
  daughter: { sex: 'f', statedLink: CHILD, sharedSurname: 'birth' },
  stepson: { sex: 'm', statedLink: { ...CHILD, relation: 'step' } },
  stepdaughter: { sex: 'f', statedLink: { ...CHILD, relation: 'step' } },
  adoptedSon: { sex: 'm', statedLink: { ...CHILD, relation: 'adopted' } },
  adoptedDaughter: { sex: 'f', statedLink: { ...CHILD, relation: 'adopted' } },
  fosterChild: { statedLink: { ...CHILD, relation: 'foster' } },
  father: { sex: 'm', statedLink: PARENT, sharedSurname: 'birth' },
  mother: { sex: 'f', statedLink: PARENT, sharedSurname: 'married' },
  stepfather: { sex: 'm', statedLink: { ...SPOUSE, targetRoles: ['mother'] } },
  stepmother: {
    sex: 'f',
    statedLink: { ...SPOUSE, targetRoles: ['father'] },
    sharedSurname: 'married',
  },
  brother: { sex: 'm', statedLink: SIBLING, sharedSurname: 'birth' },
  sister: { sex: 'f', statedLink: SIBLING, sharedSurname: 'birth' },
  grandson: { sex: 'm', possibleLinks: [GRANDCHILD] },
  granddaughter: { sex: 'f', possibleLinks: [GRANDCHILD] },
  grandfather: { sex: 'm', possibleLinks: [GRANDPARENT] },
  grandmother: { sex: 'f', possibleLinks: [GRANDPARENT], sharedSurname: 'married' },
  sonInLaw: { sex: 'm', possibleLinks: [{ ...SPOUSE, targetRoles: DAUGHTERS }] },
  daughterInLaw: {
    sex: 'f',
    possibleLinks: [{ ...SPOUSE, targetRoles: SONS }],
    sharedSurname: 'married',
  },
  fatherInLaw: { sex: 'm', statedLink: SPOUSE_PARENT },
  motherInLaw: { sex: 'f', statedLink: SPOUSE_PARENT },
  brotherInLaw: {
    sex: 'm',
    possibleLinks: [SPOUSE_SIBLING, { ...SPOUSE, targetRoles: ['sister'] }],
  },
  sisterInLaw: {
    sex: 'f',
    possibleLinks: [SPOUSE_SIBLING, { ...SPOUSE, targetRoles: ['brother'] }],
  },
  nephew: { sex: 'm', possibleLinks: [SIBLING_CHILD] },
  niece: { sex: 'f', possibleLinks: [SIBLING_CHILD] },
  uncle: { sex: 'm', possibleLinks: [PARENT_SIBLING] },
  aunt: { sex: 'f', possibleLinks: [PARENT_SIBLING] },
  groomFather: { sex: 'm', statedLink: GROOM_PARENT, sharedSurname: 'birth' },
  groomMother: { sex: 'f', statedLink: GROOM_PARENT, sharedSurname: 'married' },
  brideFather: { sex: 'm', statedLink: BRIDE_PARENT, sharedSurname: 'birth' },
  brideMother: { sex: 'f', statedLink: BRIDE_PARENT, sharedSurname: 'married' },
  godfather: { sex: 'm', participantRole: 'godparent' },
  godmother: { sex: 'f', participantRole: 'godparent' },
  witness: { participantRole: 'witness' },
  officiant: { participantRole: 'officiant' },
  informant: { participantRole: 'other' },
  other: { participantRole: 'other' },
  cousin: {},
  servant: {},
  apprentice: {},
  lodger: {},
  boarder: {},
  visitor: {},
};
