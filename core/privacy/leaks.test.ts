import { exportText, importContent } from '@kinbough/dev/node/gedcom-text';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { collectBytes } from '../files/byte-streams';
import { exportGedzip } from '../gedcom/export-gedzip';
import { createFamilyNode, createPersonNode } from '../graph/nodes';
import { createLocale } from '../i18n/locale';
import { readAllRecords } from '../store/tree-reader';
import { createExportableTree } from './exportable-tree';

const locale = createLocale();
const PERSON_COUNT = 6;
const RUNS = { numRuns: 40 };

/** Every name, id and detail of a person contains this marker, and nothing else does. */
const getMarker = (index) => `Qz${'abcdef'[index]}qz`;
const getName = (index) => `${getMarker(index)}ë ${getMarker(index)}son`;
const getPointer = (index) => `@${getMarker(index)}@`;

/** The shortened and inflected forms of a name that `formatPerson` writes. */
const NAME_FORMS = [
  (marker) => `Q. ${marker}son`,
  (marker) => `Q. M. ${marker}son`,
  (marker) => `${marker}son, Q.`,
  (marker) => `Maria ${marker}son`,
  (marker) => `${marker}ë ${marker}sons Haus`,
  (marker) => `Q ${marker}son's house`,
  (marker) => `Marii ${marker}sonovou`,
  (marker) => `${marker}ae Mariae ${marker}son`,
  (marker) => `q.${marker}son@@example.org`,
];

/** The fields that can hold such a form. */
const FORM_FIELDS = [
  (form) => `1 NOTE Heard from ${form} in May`,
  (form) => `1 EVEN Met ${form}\n2 PLAC Near ${form}`,
  (form) => `1 SOUR @S@\n2 PAGE Entry of ${form}`,
  (form) => `1 _REMARK Ask ${form}`,
];

/** The ways in which a person or a family can refer to the person at `index`. */
const MENTIONS = [
  (index) => `1 NOTE A friend of ${getName(index).toUpperCase()}.`,
  (index) => `1 NOTE See ${getName(index).slice(0, 9)}\n2 CONC ${getName(index).slice(9)}`,
  (index) => `1 NOTE Same as @${getPointer(index)}@`,
  (index) => `1 EVEN Met ${getName(index)}\n2 TYPE Visit of ${getName(index)}`,
  (index) => `1 CENS\n2 DATE (when ${getName(index)} left)\n2 CAUS ${getName(index)}`,
  (index) => `1 CENS\n2 PLAC House of ${getName(index)}, York`,
  (index) => `1 CENS\n2 _WITN ${getPointer(index)}\n2 _WITN ${getName(index)}`,
  (index) => `1 CENS\n2 ADDR 1 High St\n3 ADR1 c/o ${getName(index)}`,
  (index) => `1 ASSO ${getPointer(index)}\n2 RELA Friend`,
  (index) => `1 _GROUP\n2 _PART\n3 _MEMBER ${getPointer(index)}`,
  (index) => `1 SOUR Letter of ${getName(index)}\n2 TEXT Signed ${getName(index)}`,
  (index) => `1 SOUR @S@\n2 PAGE ${getName(index).split(' ').reverse().join(', ')}`,
  (index) =>
    `1 OBJE\n2 FILE ${getName(index).replace(' ', '_')}.jpg\n2 TITL With ${getName(index)}`,
  (index) => `1 OBJE\n2 FILE https://example.org/${encodeURIComponent(getName(index))}.jpg`,
  (index) => `1 _TODO\n2 DESC Ask ${getName(index)}`,
];

const indexArbitrary = fc.nat(PERSON_COUNT - 1);
const mentionsArbitrary = fc.array(
  fc.oneof(
    fc.tuple(fc.constantFrom(...MENTIONS), indexArbitrary).map(([format, index]) => format(index)),
    fc
      .tuple(fc.constantFrom(...FORM_FIELDS), fc.constantFrom(...NAME_FORMS), indexArbitrary)
      .map(([formatField, formatName, index]) => formatField(formatName(getMarker(index)))),
  ),
  { maxLength: 10 },
);
const personArbitrary = fc.record({
  isHidden: fc.boolean(),
  isLiving: fc.boolean(),
  hasHiddenEvent: fc.boolean(),
  mentions: mentionsArbitrary,
});
const familyArbitrary = fc.record({
  members: fc.uniqueArray(indexArbitrary, { minLength: 1 }),
  hasHiddenEvent: fc.boolean(),
  mentions: mentionsArbitrary,
});
const fileArbitrary = fc.record({
  persons: fc.array(personArbitrary, { minLength: PERSON_COUNT, maxLength: PERSON_COUNT }),
  families: fc.array(familyArbitrary, { maxLength: 3 }),
});

function formatPerson({ isHidden, isLiving, hasHiddenEvent, mentions }, index) {
  const marker = getMarker(index);
  return [
    `0 ${getPointer(index)} INDI\n1 NAME ${getName(index).replace(' ', ' Maria /')}/\n1 _UID ${marker}`,
    `1 BIRT\n2 DATE ${isLiving ? 2020 : 1800}\n2 PLAC ${marker}ville`,
    hasHiddenEvent && '2 RESN privacy',
    isHidden && '1 RESN confidential',
    `1 SOUR @S${index}@\n1 NOTE @N${index}@\n1 OBJE @M${index}@\n1 _TODO\n2 DESC Call ${marker}`,
    ...mentions,
    `0 @S${index}@ SOUR\n1 TITL ${marker} papers\n1 REPO @R${index}@`,
    `0 @R${index}@ REPO\n1 NAME ${marker} attic`,
    `0 @N${index}@ NOTE ${marker} diary`,
    `0 @M${index}@ OBJE\n1 FILE ${marker}.jpg`,
  ];
}

function formatFamily({ members, hasHiddenEvent, mentions }, index) {
  return [
    `0 @F${index}@ FAM`,
    ...members.map((member, slot) => `1 ${['HUSB', 'WIFE'][slot] ?? 'CHIL'} ${getPointer(member)}`),
    '1 MARR\n2 DATE 1830',
    hasHiddenEvent && '2 RESN privacy',
    ...mentions,
  ];
}

async function importFile({ persons, families }) {
  const lines = [
    `0 HEAD\n1 CHAR UTF-8\n1 SUBM @U@\n1 _ROOT ${getPointer(0)}\n1 NOTE For ${getName(1)}`,
    `0 @U@ SUBM\n1 NAME ${getName(0)}\n1 ADDR ${getMarker(0)} Street`,
    `0 @S@ SOUR\n1 TITL Interview\n1 AUTH ${getName(2)}`,
    ...persons.flatMap(formatPerson),
    ...families.flatMap(formatFamily),
    '0 TRLR',
  ];
  const entries = { 'gedcom.ged': strToU8(lines.filter(Boolean).join('\n')) };
  for (const index of persons.keys())
    entries[`${getMarker(index)}.jpg`] = strToU8(getMarker(index));
  return (await importContent(zipSync(entries))).tree;
}

/** Returns the GEDCOM export, and the paths and contents of the GEDZIP export. */
async function exportAllText(tree, options) {
  const exportable = await createExportableTree(tree, { locale, includeUnread: true, ...options });
  const entries = unzipSync(await collectBytes((sink) => exportGedzip(exportable, sink)));
  const entryTexts = Object.entries(entries).map(([path, bytes]) => path + strFromU8(bytes));
  return [await exportText(tree, options), ...entryTexts].join('\n');
}

async function listExportedPersons(file, options) {
  const text = await exportAllText(await importFile(file), options);
  return file.persons.map((_, index) => new RegExp(getMarker(index), 'i').test(text));
}

test('exports every visible person and no byte of a hidden one', () =>
  fc.assert(
    fc.asyncProperty(fileArbitrary, async (file) => {
      expect(await listExportedPersons(file, {})).toEqual(
        file.persons.map(({ isHidden }) => !isHidden),
      );
    }),
    RUNS,
  ));

test('exports no byte of a masked person', () =>
  fc.assert(
    fc.asyncProperty(fileArbitrary, async (file) => {
      const expected = file.persons.map(({ isHidden, isLiving }) => !isHidden && !isLiving);
      expect(await listExportedPersons(file, { maskLiving: true })).toEqual(expected);
    }),
    RUNS,
  ));

test('keeps every form of a visible name', () =>
  fc.assert(
    fc.asyncProperty(fileArbitrary, fc.constantFrom(...NAME_FORMS), async (file, formatName) => {
      const note = `1 NOTE Heard from ${formatName(getMarker(0))}`;
      const persons = file.persons.with(0, { mentions: [note] });
      const tree = await importFile({ ...file, persons });
      expect(await exportText(tree, { maskLiving: true })).toContain(note);
    }),
    RUNS,
  ));

test('leaves no pointer to a removed record', () =>
  fc.assert(
    fc.asyncProperty(fileArbitrary, fc.boolean(), async (file, maskLiving) => {
      const { receipt } = await importContent(
        await exportText(await importFile(file), { maskLiving }),
      );
      expect(receipt.problems.filter(({ kind }) => kind !== 'unreadableDate')).toEqual([]);
    }),
    RUNS,
  ));

test('the graph holds exactly what the exported records hold', () =>
  fc.assert(
    fc.asyncProperty(fileArbitrary, fc.boolean(), async (file, maskLiving) => {
      const exportable = await createExportableTree(await importFile(file), { locale, maskLiving });
      const graph = await exportable.getGraph();
      expect([...graph.persons.values(), ...graph.families.values()]).toEqual([
        ...(await readAllRecords(exportable, 'person')).map(createPersonNode),
        ...(await readAllRecords(exportable, 'family')).map(createFamilyNode),
      ]);
    }),
    RUNS,
  ));
