import type { Translate } from '../i18n/locale';
import { getChildIds, getPartnerIds, getRelationToParent, type Family } from '../model/family';
import { formatPersonName } from '../model/names';
import { getNewChildIds } from './ancestry-check';
import type { LinkPreview } from './link-preview';

/** Returns the name of a person in `preview`. Someone who is still being entered may have none yet. */
export function getPreviewName(preview: LinkPreview, personId: string, t: Translate): string {
  const person = preview.persons.get(personId);
  const isSubject = personId === preview.personId || personId === preview.relativeId;
  return (
    (person && formatPersonName(person)) || t(isSubject ? 'editing:link.unnamed' : 'model:unnamed')
  );
}

/** Returns one sentence for the link itself and one for each further parent and child that it connects. */
export function describeLink(preview: LinkPreview, t: Translate): string[] {
  const { kind, personId, relativeId, family, previousFamily, persons } = preview;
  const describePair = (textKey: string, subjectId: string, otherIds: string[]): string =>
    t(`editing:link.${textKey}`, {
      context: persons.get(subjectId)?.sex,
      name: getPreviewName(preview, subjectId, t),
      others: otherIds.map((id) => getPreviewName(preview, id, t)).join(', '),
    });

  const sentences: string[] = [];
  if (kind === 'sibling') sentences.push(describePair('sibling', relativeId, [personId]));
  if (kind === 'partner')
    sentences.push(
      describePair(family.type === 'married' ? 'spouse' : 'partner', relativeId, [personId]),
    );
  for (const parentId of getPartnerIds(family).filter((id) => persons.has(id))) {
    const newChildIds = getNewChildIds(previousFamily, family, parentId);
    const link = family.children.find(({ childId }) => childId === newChildIds[0]);
    if (link)
      sentences.push(
        describePair(
          `parent.${getRelationToParent(family, link, parentId)}`,
          parentId,
          newChildIds,
        ),
      );
  }
  return sentences;
}

/** Names a family by its partners, for choosing among the candidates. */
export function describeCandidate(
  preview: LinkPreview,
  family: Family,
  t: Translate,
): { label: string; detail?: string } {
  const getNames = (ids: string[]): string[] => ids.map((id) => getPreviewName(preview, id, t));
  const [first, second] = getNames(getPartnerIds(family));
  const childNames = getNames(getChildIds(family));
  const textKey = ['noParents', 'oneParent', 'twoParents'][getPartnerIds(family).length];
  return {
    label: t(`editing:link.family.${textKey}`, { first, second }),
    detail:
      childNames.length > 0
        ? t('editing:link.family.children', {
            count: childNames.length,
            names: childNames.join(', '),
          })
        : undefined,
  };
}
