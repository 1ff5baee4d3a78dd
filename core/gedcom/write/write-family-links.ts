import sortBy from 'lodash/sortBy';
import type { UnreadNode } from '../../model/entry';
import type { LifeEvent } from '../../model/event';
import type { ChildLink } from '../../model/family';
import type { Person } from '../../model/person';
import { findContainedNodes, findOriginals } from '../mapping/basis';
import {
  formatAdopter,
  formatPedigree,
  listPedigreeLines,
  serializeRelations,
} from '../mapping/child-relations';
import { formatLabelledNote } from '../mapping/labelled-notes';
import { getChildText } from '../syntax/gedcom-node';
import type { ExportContext, Membership } from './export-context';
import { writeAnnotations, writeCitation } from './write-annotations';
import { writeNodes } from './write-unread';

/** Returns the person's families, in the order of the imported file where it listed them. */
export function getMemberships(context: ExportContext, person: Person): Membership[] {
  const memberships = context.membershipsByPersonId.get(person.id) ?? [];
  const familyOrder = person.gedcomHints?.familyOrder?.split(' ');
  if (!familyOrder) return memberships;
  return sortBy(memberships, ({ familyId }) =>
    familyOrder.includes(familyId) ? familyOrder.indexOf(familyId) : Infinity,
  );
}

function isCurrentAdoption(familyLink: UnreadNode, memberships: Membership[]): boolean {
  const link = memberships.find(
    ({ familyId, childLink }) => childLink && familyId === familyLink.recordId,
  )?.childLink;
  const adopter = link && formatAdopter(link);
  const statedAdopter = getChildText(familyLink, 'ADOP')?.toUpperCase() ?? adopter;
  return adopter !== undefined && (adopter === 'BOTH' || adopter === statedAdopter);
}

/** Returns `event` without the family pointer of an adoption that the child links no longer state. */
export function removeStaleAdoption(event: LifeEvent, memberships: Membership[]): LifeEvent {
  if (event.type !== 'adoption' || !event.unread) return event;
  return {
    ...event,
    unread: event.unread.filter(
      (node) => node.tag !== 'FAMC' || isCurrentAdoption(node, memberships),
    ),
  };
}

/** PEDI cannot say that only one parent adopted. The standard says so in an adoption event. */
function writeSoleAdopter(
  context: ExportContext,
  events: LifeEvent[],
  familyId: string,
  link: ChildLink,
): void {
  const adopter = formatAdopter(link);
  if (!adopter || adopter === 'BOTH') return;
  const isStated = events.some(
    ({ type, unread }) =>
      type === 'adoption' && unread?.some(({ recordId }) => recordId === familyId),
  );
  if (isStated) return;
  context.lines.writeLine(1, 'ADOP');
  context.writePointer(2, 'FAMC', familyId);
  context.lines.writeLine(3, 'ADOP', adopter);
}

function writePedigree(context: ExportContext, link: ChildLink): void {
  const originals = link.unread && findOriginals(link, 'FAMC', serializeRelations(link));
  const lacksStandardLine = originals?.every(({ tag }) => tag !== 'PEDI');
  if (lacksStandardLine && formatPedigree(link) === 'adopted')
    context.lines.writeLine(2, 'PEDI', 'adopted');
  writeNodes(context, 2, originals ?? listPedigreeLines(link));
}

function writeChildLink(context: ExportContext, familyId: string, link: ChildLink): void {
  context.writePointer(1, 'FAMC', familyId);
  writePedigree(context, link);
  if (!link.citations || link.gedcomHints?.citationParent === 'FAMC') {
    writeAnnotations(context, 2, link);
    return;
  }
  // GEDCOM 5.5.1 allows no citation under FAMC, so it goes on the person, with a note that names the family.
  writeAnnotations(context, 2, { ...link, citations: undefined });
  const note = {
    id: familyId,
    text: formatLabelledNote('Child of family', context.xrefs.getXref(familyId) ?? ''),
  };
  for (const citation of link.citations)
    writeCitation(context, 1, { ...citation, notes: [note, ...(citation.notes ?? [])] });
}

/** Writes the FAMC and FAMS links. `events` are the person's events as they were written. */
export function writeFamilyLinks(
  context: ExportContext,
  person: Person,
  events: LifeEvent[],
  memberships: Membership[],
): void {
  for (const { familyId, childLink } of memberships) {
    if (!childLink) continue;
    writeSoleAdopter(context, events, familyId, childLink);
    writeChildLink(context, familyId, childLink);
  }
  for (const { familyId, childLink } of memberships) {
    if (childLink) continue;
    context.writePointer(1, 'FAMS', familyId);
    writeNodes(context, 2, findContainedNodes(person, 'FAMS', familyId));
  }
}
