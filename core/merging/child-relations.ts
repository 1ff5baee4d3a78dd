import type { Translate } from '../i18n/locale';
import { createFactRow, type FactRow } from '../matching/fact-row';
import { getPartnerIds, type ChildRelation, type Family } from '../model/family';
import { getDisplayName } from '../model/names';
import type { Tree } from '../store/tree';

type PersonIds = readonly [leftId: string, rightId: string];

/** Two children of one family who differ in their relation to one of its parents. */
interface RelationDifference {
  rowKey: string;
  field: 'relToP1' | 'relToP2';
  parentId: string;
  left?: ChildRelation;
  right?: ChildRelation;
}

function listDifferences(family: Family, personIds: PersonIds): RelationDifference[] {
  const [leftLink, rightLink] = personIds.map((id) =>
    family.children.find(({ childId }) => childId === id),
  );
  if (!leftLink || !rightLink) return [];
  return getPartnerIds(family)
    .map((parentId): RelationDifference => {
      const field = parentId === family.partner1Id ? 'relToP1' : 'relToP2';
      const rowKey = `relation/${family.id}/${parentId}`;
      return { rowKey, field, parentId, left: leftLink[field], right: rightLink[field] };
    })
    .filter(({ left, right }) => left !== right);
}

/** Returns a row for each shared parent to whom the two persons have different relations. */
export async function compareChildRelations(
  tree: Tree,
  personIds: PersonIds,
  t: Translate,
): Promise<FactRow[]> {
  const families = await tree.queries.getFamilies(personIds);
  const differences = families.flatMap((family) => listDifferences(family, personIds));
  const parents = await tree.getRecords(
    'person',
    differences.map(({ parentId }) => parentId),
  );
  return differences.flatMap(({ rowKey, parentId, left, right }) => {
    const parent = parents.get(parentId);
    if (!parent) return [];
    const label = t('matching:facts.relationTo', { name: getDisplayName(parent, t) });
    const [leftCell, rightCell] = [left, right].map(
      (relation) => relation && { text: t(`model:relation.${relation}`) },
    );
    return createFactRow(rowKey, label, leftCell, rightCell);
  });
}

/** Gives both persons' links the left-hand relation, or the right-hand one where `rightKeys` has its row. */
export function applyChosenRelations(
  family: Family,
  personIds: PersonIds,
  rightKeys: ReadonlySet<string>,
): Family {
  let result = family;
  for (const { rowKey, field, left, right } of listDifferences(family, personIds)) {
    const relation = rightKeys.has(rowKey) ? right : (left ?? right);
    const children = result.children.map((link) =>
      personIds.includes(link.childId) ? { ...link, [field]: relation } : link,
    );
    result = { ...result, children };
  }
  return result;
}
