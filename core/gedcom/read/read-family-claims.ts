import type { Person } from '../../model/person';
import { takeLabelledNote } from '../mapping/labelled-notes';
import { createNode, findChild, getChildText, type GedcomNode } from '../syntax/gedcom-node';
import type { ChildClaim, ImportContext } from './import-context';
import { keepContainer } from './keep-unread';

function getChildClaim(
  context: ImportContext,
  familyId: string,
  personId: string,
  line: number,
): ChildClaim {
  const claims = context.getFamilyClaims(familyId).children;
  // Persons are read one at a time, so an earlier claim of this person is the last one.
  if (claims[claims.length - 1]?.personId !== personId)
    claims.push({ personId, line, details: [], citations: [], adopters: [] });
  return claims[claims.length - 1];
}

/** Records a FAMC or FAMS link for the family's reader. Returns the family's id, unless the pointer dangles. */
export function readFamilyLink(
  context: ImportContext,
  person: Person,
  node: GedcomNode,
): string | undefined {
  const familyId = context.resolvePointer(node, 'FAM');
  if (!familyId) return undefined;
  if (node.tag === 'FAMS') {
    context
      .getFamilyClaims(familyId)
      .partners.push({ personId: person.id, line: node.line, sex: person.sex });
    keepContainer(context, person, node);
  } else {
    const claim = getChildClaim(context, familyId, person.id, node.line);
    for (const child of node.children) claim.details.push(child);
  }
  return familyId;
}

/** Hands a person's citation to the child link that its note names. Returns false when it names none. */
export function readLinkCitation(
  context: ImportContext,
  person: Person,
  node: GedcomNode,
): boolean {
  const findFamilyId = (xref: string | undefined): string | undefined =>
    context.index.findRecord(xref, 'FAM')?.id;
  // Another program may have given the families new xrefs.
  if (node.children.length === 0 || !context.index.isOwnFile) return false;
  const familyId = findFamilyId(
    takeLabelledNote(node, 'Child of family', (xref) => findFamilyId(xref) !== undefined),
  );
  if (familyId) getChildClaim(context, familyId, person.id, node.line).citations.push(node);
  return familyId !== undefined;
}

/**
 * Records the adopting family that an ADOP event names. Returns true when the event says nothing but
 * which one parent adopted, which the child link then holds and export writes again.
 */
export function readAdoptionClaim(
  context: ImportContext,
  person: Person,
  node: GedcomNode,
): boolean {
  const familyLink = findChild(node, 'FAMC');
  const familyId = context.resolvePointer(familyLink, 'FAM');
  if (!familyLink || !familyId) return false;
  const adopter = getChildText(familyLink, 'ADOP')?.toUpperCase() ?? '';
  getChildClaim(context, familyId, person.id, familyLink.line).adopters.push(adopter);
  const hasDetails =
    node.value !== '' || node.children.length > 1 || familyLink.children.length > 1;
  return !hasDetails && (adopter === 'HUSB' || adopter === 'WIFE');
}

/** Adds the relations that GenoPro writes as PEDIGREELINK records. Call it once all persons are read. */
export function applyPedigreeDefinitions(context: ImportContext): void {
  for (const definition of context.index.definitions) {
    const relation = getChildText(definition, 'PEDIGREELINK')?.toLowerCase();
    const familyId = context.resolvePointer(findChild(definition, 'FAMILY'), 'FAM');
    if (!familyId || (relation !== 'adopted' && relation !== 'foster')) continue;
    const childId = context.resolvePointer(findChild(definition, 'INDIVIDUAL'), 'INDI');
    const claim = context
      .getFamilyClaims(familyId)
      .children.find(({ personId }) => personId === childId);
    if (claim?.details.length === 0) claim.details.push(createNode('PEDI', relation, claim.line));
  }
}
