import { getPartnerIds, type ChildLink, type Family } from '../../model/family';
import {
  isRelationLine,
  listParentLines,
  listPedigreeLines,
  parseRelations,
  serializeRelations,
} from '../mapping/child-relations';
import { isEvent } from '../mapping/event-tags';
import { FAMILY_FIELDS, inferFamilyType } from '../mapping/fields';
import { isPrivacyMark, RESTRICTION_MARK } from '../mapping/privacy-marks';
import {
  consumeChildren,
  createNode,
  findChild,
  takeChildren,
  type GedcomNode,
} from '../syntax/gedcom-node';
import type { ChildClaim, ImportContext, PartnerClaim } from './import-context';
import { keepContainer, keepOriginals, matchesLines, readFields, setHint } from './keep-unread';
import { readCitedEntry } from './read-annotations';
import { readEvent } from './read-event';

/** Among persons that share an xref, the one whose own record links to the family is meant. */
function resolveMember(
  context: ImportContext,
  node: GedcomNode,
  claims: { personId: string }[],
): string | undefined {
  const firstId = context.resolvePointer(node, 'INDI');
  if (
    !firstId ||
    context.duplicateXrefs.size === 0 ||
    claims.some(({ personId }) => personId === firstId)
  )
    return firstId;
  return (
    claims.find(({ personId }) => context.duplicateXrefs.get(personId) === node.pointer)
      ?.personId ?? firstId
  );
}

function readPartners(
  context: ImportContext,
  family: Family,
  record: GedcomNode,
  claims: PartnerClaim[],
): void {
  const xref = record.xref ?? '';
  consumeChildren(record, (node) => {
    if (node.tag !== 'HUSB' && node.tag !== 'WIFE') return false;
    const personId = resolveMember(context, node, claims);
    if (!personId || !addPartner(family, personId, node.tag === 'WIFE')) return false;
    if (!claims.some((claim) => claim.personId === personId))
      context.log.addProblem('oneSidedLink', node.line, xref, personId);
    keepContainer(context, family, node);
    return true;
  });
  for (const { personId, line, sex } of claims) {
    if (personId === family.partner1Id || personId === family.partner2Id) continue;
    const isAdded = addPartner(family, personId, sex === 'f');
    context.log.addProblem(isAdded ? 'oneSidedLink' : 'partnerConflict', line, xref, personId);
  }
}

/** Uses the other slot when the preferred one is taken, as with two HUSB lines. Returns false when both are. */
function addPartner(family: Family, personId: string, prefersSecondSlot: boolean): boolean {
  if (personId === family.partner1Id || personId === family.partner2Id) return true;
  if (family.partner1Id && family.partner2Id) return false;
  const usesSecondSlot = prefersSecondSlot ? !family.partner2Id : Boolean(family.partner1Id);
  family[usesSecondSlot ? 'partner2Id' : 'partner1Id'] = personId;
  return true;
}

/** Reads what the child's FAMC (`claim`) and the family's CHIL (`childDetails`) say about one link. */
function readLinkDetails(
  context: ImportContext,
  link: ChildLink,
  claim: ChildClaim | undefined,
  childDetails: GedcomNode[],
): void {
  const personSide = createNode('FAMC', '', 0, claim?.details);
  const familySide = createNode('CHIL', '', 0, childDetails);
  const personLines = takeChildren(personSide, isRelationLine);
  const familyLines = takeChildren(familySide, isRelationLine);
  Object.assign(link, parseRelations([...personLines, ...familyLines], claim?.adopters ?? []));
  const relations = serializeRelations(link);
  if (!matchesLines(personLines, listPedigreeLines(link)))
    keepOriginals(context, link, 'FAMC', relations, personLines);
  if (!matchesLines(familyLines, listParentLines(link)))
    keepOriginals(context, link, 'CHIL', relations, familyLines);

  const familyMarks = takeChildren(familySide, isPrivacyMark);
  if (familyMarks.length > 0) link.hiddenFromExport = true;
  keepOriginals(context, link, 'linkMark', undefined, familyMarks);
  keepContainer(context, link, familySide);

  if (findChild(personSide, 'SOUR')) setHint(link, 'citationParent', 'FAMC');
  personSide.children = personSide.children.concat(claim?.citations ?? []);
  readCitedEntry(context, link, personSide);
}

function readChildren(
  context: ImportContext,
  family: Family,
  record: GedcomNode,
  claims: ChildClaim[],
): void {
  const childNodes = new Map<string, GedcomNode>();
  consumeChildren(record, (node) => {
    const childId = node.tag === 'CHIL' ? resolveMember(context, node, claims) : undefined;
    if (!childId) return false;
    const firstNode = childNodes.get(childId);
    if (firstNode) for (const child of node.children) firstNode.children.push(child);
    else childNodes.set(childId, node);
    return true;
  });
  const claimsByChildId = new Map(claims.map((claim) => [claim.personId, claim]));
  for (const childId of new Set([...childNodes.keys(), ...claimsByChildId.keys()])) {
    const link: ChildLink = { id: childId, childId, order: family.children.length };
    const node = childNodes.get(childId);
    const claim = claimsByChildId.get(childId);
    context.log.currentPersonId = childId;
    if (!node || !claim)
      context.log.addProblem('oneSidedLink', (node ?? claim ?? record).line, record.xref ?? '');
    if (
      node?.children.length ||
      claim?.details.length ||
      claim?.adopters.length ||
      claim?.citations.length
    )
      readLinkDetails(context, link, claim, node?.children ?? []);
    family.children.push(link);
  }
}

/** Reads a FAM record. Every person must have been read, so that links stated by one side only are known. */
export function readFamily(context: ImportContext, id: string, record: GedcomNode): Family {
  const family: Family = {
    kind: 'family',
    id,
    importedId: record.xref,
    type: 'unknown',
    partner1Id: undefined,
    partner2Id: undefined,
    children: [],
    events: [],
  };
  const claims = context.getFamilyClaims(id);
  context.claimsByFamilyId.delete(id);
  readPartners(context, family, record, claims.partners);
  readChildren(context, family, record, claims.children);
  context.log.currentPersonId = getPartnerIds(family)[0] ?? family.children[0]?.childId;
  for (const node of takeChildren(record, isEvent)) readEvent(context, family, node);
  family.type = inferFamilyType(family.events);
  readFields(context, family, record, FAMILY_FIELDS);
  readCitedEntry(context, family, record, RESTRICTION_MARK);
  return family;
}
