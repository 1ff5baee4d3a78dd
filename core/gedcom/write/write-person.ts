import type { DnaTest, Person } from '../../model/person';
import { findOriginals } from '../mapping/basis';
import { DNA_TEST_FIELDS, EXTERNAL_LINK_FIELDS, PERSON_FIELDS } from '../mapping/fields';
import { formatLabelledNote } from '../mapping/labelled-notes';
import { RESTRICTION_MARK } from '../mapping/privacy-marks';
import type { ExportContext } from './export-context';
import { writeAnnotations, writeMediaLink } from './write-annotations';
import { writeEvents } from './write-events';
import { getMemberships, removeStaleAdoption, writeFamilyLinks } from './write-family-links';
import { writeNames } from './write-names';
import { writeToDo } from './write-todo';
import { writeFields, writeNodes } from './write-unread';

function writeDnaTest(context: ExportContext, test: DnaTest): void {
  context.lines.writeLine(1, '_DNA', test.kind);
  writeFields(context, 2, test, DNA_TEST_FIELDS);
  for (const { name, value } of test.markers ?? [])
    context.lines.writeLine(2, 'NOTE', formatLabelledNote('Marker', `${name} = ${value}`));
  writeAnnotations(context, 2, test);
}

function writeMediaAndPortrait(
  context: ExportContext,
  { media = [], portraitMediaId }: Person,
): void {
  let isPortraitMarked = false;
  for (const link of media) {
    if (!writeMediaLink(context, 1, link) || link.mediaId !== portraitMediaId || isPortraitMarked)
      continue;
    const inlineMarks =
      link.gedcomHints?.form === 'inline' ? [{ tag: '_PRIM', value: 'Y' }] : undefined;
    isPortraitMarked = writeNodes(
      context,
      2,
      findOriginals(link, 'portrait', undefined) ?? inlineMarks,
    );
  }
  if (!isPortraitMarked) context.writePointer(1, '_PHOTO', portraitMediaId);
}

export function writePerson(context: ExportContext, person: Person): void {
  const memberships = getMemberships(context, person);
  const events = person.events.map((event) => removeStaleAdoption(event, memberships));
  context.lines.writeRecordLine(context.xrefs.getXref(person.id), 'INDI');
  writeNames(context, person);
  writeFields(context, 1, person, PERSON_FIELDS);
  writeEvents(context, { events, preferredEvents: person.preferredEvents }, 'person');
  writeFamilyLinks(context, person, events, memberships);
  for (const test of person.dnaTests ?? []) writeDnaTest(context, test);
  for (const link of person.externalLinks ?? []) {
    context.lines.writeLine(1, '_EXID', link.externalId);
    writeFields(context, 2, link, EXTERNAL_LINK_FIELDS);
  }
  for (const todo of context.todosByPersonId.get(person.id) ?? []) writeToDo(context, 1, todo);
  writeMediaAndPortrait(context, person);
  writeAnnotations(
    context,
    1,
    person.media ? { ...person, media: undefined } : person,
    RESTRICTION_MARK,
  );
}
