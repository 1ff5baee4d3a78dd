import type { Translate } from '../i18n/locale';
import { formatRowName, getRowSex, type HouseholdRow } from './household-form';
import { ROLE_DEFINITIONS, type LinkRule } from './roles';
import { parseStatedAge } from './stated-age';

/** The `linkKey` of a row that is linked to nobody. */
export const NO_LINK = 'none';

const MIN_PARENT_AGE = 16;
const MAX_MOTHER_AGE = 50;

/** Makes `row` the `rule.kind` of `target`. */
export interface RowLink {
  key: string;
  rule: LinkRule;
  row: HouseholdRow;
  target: HouseholdRow;
  /** The partner of `target`, when `row` is a child of both. */
  otherParent?: HouseholdRow;
}

function createLink(
  rule: LinkRule,
  row: HouseholdRow,
  target: HouseholdRow,
  otherParent?: HouseholdRow,
): RowLink {
  return { key: [rule.kind, target.id, otherParent?.id].join('/'), rule, row, target, otherParent };
}

function listRules({ role }: HouseholdRow): LinkRule[] {
  const { statedLink, possibleLinks = [] } = ROLE_DEFINITIONS[role];
  return statedLink ? [statedLink] : possibleLinks;
}

function listPartners(row: HouseholdRow, rows: readonly HouseholdRow[]): HouseholdRow[] {
  return rows.flatMap((candidate) => {
    // No role has both a partner rule and a child rule, which bounds the recursion.
    if (!listRules(candidate).some(({ kind }) => kind === 'partner')) return [];
    const link = getRowLink(candidate, rows);
    if (link?.rule.kind !== 'partner') return [];
    if (candidate.id === row.id) return link.target;
    return link.target.id === row.id ? candidate : [];
  });
}

/** Lists the links that the role of `row` allows. A couple comes before its target alone. */
export function listLinkOptions(row: HouseholdRow, rows: readonly HouseholdRow[]): RowLink[] {
  return listRules(row).flatMap((rule) =>
    rows
      .filter(({ role }) => rule.targetRoles.includes(role))
      .flatMap((target) => [
        ...(rule.kind === 'child' ? listPartners(target, rows) : []).map((partner) =>
          createLink(rule, row, target, partner),
        ),
        createLink(rule, row, target),
      ]),
  );
}

/** A census relates a child to the head alone, whose wife may be too young or too old to be the mother. */
function hasPlausibleAges({ rule, row, otherParent }: RowLink): boolean {
  if (!otherParent || rule.relation === 'adopted' || rule.relation === 'foster') return true;
  const [childAge, parentAge] = [row.age, otherParent.age].map(parseStatedAge);
  if (!childAge?.limit || !parentAge?.limit) return true;
  const ageAtBirth = (parentAge.min.y ?? 0) - (childAge.min.y ?? 0);
  return (
    ageAtBirth >= MIN_PARENT_AGE && (getRowSex(otherParent) !== 'f' || ageAtBirth <= MAX_MOTHER_AGE)
  );
}

/** Returns the link that the user chose, or else the one that the role states without ambiguity. */
export function getRowLink(row: HouseholdRow, rows: readonly HouseholdRow[]): RowLink | undefined {
  if (row.linkKey === NO_LINK) return undefined;
  const options = listLinkOptions(row, rows);
  const chosenLink = options.find(({ key }) => key === row.linkKey);
  if (chosenLink || !ROLE_DEFINITIONS[row.role].statedLink) return chosenLink;
  const singleLinks = options.filter(({ otherParent }) => !otherParent);
  if (singleLinks.length !== 1) return undefined;
  const coupleLinks = options.filter((link) => link.otherParent && hasPlausibleAges(link));
  return coupleLinks.length === 1 ? coupleLinks[0] : singleLinks[0];
}

export function listRowLinks(rows: readonly HouseholdRow[]): RowLink[] {
  return rows.flatMap((row) => getRowLink(row, rows) ?? []);
}

/** Returns the parents of `child`, whether its own role names them or theirs name it. */
export function getParentRows(child: HouseholdRow, links: readonly RowLink[]): HouseholdRow[] {
  return links.flatMap(({ rule, row, target, otherParent }) => {
    if (rule.kind === 'parent' && target.id === child.id) return [row];
    if (rule.kind !== 'child' || row.id !== child.id) return [];
    return otherParent ? [target, otherParent] : [target];
  });
}

export function describeLink({ rule, target, otherParent }: RowLink, t: Translate): string {
  const getName = (row: HouseholdRow): string =>
    row.given?.trim() || formatRowName(row) || t(`intake:role.${row.role}`);
  return t(`intake:link.${otherParent ? 'childOfBoth' : rule.kind}`, {
    context: rule.relation,
    name: getName(target),
    otherName: otherParent && getName(otherParent),
  });
}
