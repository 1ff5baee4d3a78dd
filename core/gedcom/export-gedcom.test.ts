import { buildGedcom, exportText, importContent } from '@kinbough/dev/node/gedcom-text';
import { describe, expect, it } from 'vitest';
import { parseDate } from '../dates/parse-date';
import { createRecord, deleteRecord, updateRecord } from '../store/changes';
import { readAllRecords } from '../store/tree-reader';

const FAMILY = '0 @H@ INDI | 0 @W@ INDI | 0 @F@ FAM | 1 HUSB @H@ | 1 WIFE @W@ | 1 CHIL @I1@';

const importTree = async (records, version) =>
  (await importContent(buildGedcom(records, version))).tree;
const exportLines = async (tree, options) =>
  (await exportText(tree, options)).replaceAll('\n', ' | ');
const commitChange = (tree, change) =>
  tree.commitEdit({ label: { textKey: 'test' }, changes: [change] });

/** Imports `records`, applies `editRecord` to a copy of the first record of `kind`, and exports. */
async function exportAfterEdit(records, kind, editRecord) {
  const tree = await importTree(records);
  const [before] = await readAllRecords(tree, kind);
  const after = structuredClone(before);
  editRecord(after);
  await commitChange(tree, updateRecord(before, after));
  return exportLines(tree);
}

describe('unedited data', () => {
  it.each([
    '1 NAME Anna /Berg/ | 2 GIVN Anna | 2 SURN BERG | 2 _MARNM Nowak',
    '1 NAME Charlemagne | 1 SEX U | 1 DEAT',
    '1 CHR | 2 DATE 26. Oktober 1825 | 3 TIME 10:00 | 2 AGNC Parish',
    '1 _MILT Navy | 2 _SHAN Old Tom | 3 ROLE Captain',
    '1 SOUR Family Bible | 2 PAGE 3',
    '1 NATI Danish | 2 DATE 1900',
    '1 EVEN Danish | 2 TYPE Nationality',
    '1 NOTE @N7@ | 1 _UID 12 | 1 ASSO @I1@ | 2 RELA Twin | 0 @N7@ NOTE Shared | 1 RIN 4',
    '1 OBJE | 2 FILE a.jpg | 2 FORM jpeg | 2 _PRIM Y',
  ])('returns as it was: %s', async (lines) => {
    expect(await exportLines(await importTree(`0 @I1@ INDI | ${lines}`))).toContain(
      `0 @I1@ INDI | ${lines} | 0 TRLR`,
    );
  });

  it.each(['CAUS', 'PLAC', 'DATE'])('leaves out a %s line that is marked private', async (tag) => {
    const tree = await importTree(`0 @I1@ INDI | 1 DEAT Y | 2 ${tag} Secret | 3 _PRIV Y`);
    expect(await exportLines(tree)).toContain('1 DEAT Y | 0 TRLR');
  });

  it('keeps the order of marriages', async () => {
    const tree = await importTree(
      '0 @I1@ INDI | 1 FAMS @F2@ | 1 FAMS @F1@ | 0 @F1@ FAM | 0 @F2@ FAM',
    );
    expect(await exportLines(tree)).toContain('1 FAMS @F2@ | 1 FAMS @F1@');
  });

  it('keeps the details of a dangling pointer under an extension tag', async () => {
    const tree = await importTree('0 @I1@ INDI | 1 FAMS @F8@ | 1 FAMC @F9@ | 2 NOTE Foundling');
    expect(await exportLines(tree)).toContain('0 @I1@ INDI | 1 _FAMC | 2 NOTE Foundling | 0 TRLR');
  });

  it.each([
    ['1 SEX X', '1 SEX U | 1 _SEX X'],
    ['1 BIRT | 2 DATE JULIAN 15 MAR 44 BCE', '2 DATE @#DJULIAN@ 15 MAR 44 B.C.'],
    ['1 BIRT | 2 DATE | 3 PHRASE In spring', '2 DATE (In spring)'],
    ['1 BAPM Y | 1 DEAT Y', '1 BAPM | 1 DEAT Y'],
    ['1 NO MARR', '1 _NO MARR'],
    ['1 NOTE @@a and b@c', '1 NOTE @@a and b@@c'],
    ['1 SNOTE @N1@ | 0 @N1@ SNOTE Shared', '1 NOTE @N1@ | 0 @N1@ NOTE Shared'],
  ])('maps GEDCOM 7 "%s" to "%s"', async (lines, expected) => {
    expect(await exportLines(await importTree(`0 @I1@ INDI | ${lines}`, '7.0'))).toContain(
      expected,
    );
  });
});

describe('edited data', () => {
  it('leaves a hidden married name out of the line that held both surnames', async () => {
    const lines = await exportAfterEdit(
      '0 @I1@ INDI | 1 NAME Anna /Nowak (Berg)/ | 2 SURN Berg',
      'person',
      (person) => (person.names[1].hiddenFromExport = true),
    );
    expect(lines).toContain('INDI | 1 NAME Anna /Berg/ | 2 SURN Berg | 0 TRLR');
  });

  it('writes a nationality that has gained a date as EVEN', async () => {
    const lines = await exportAfterEdit(
      '0 @I1@ INDI | 1 NATI Danish',
      'person',
      (person) => (person.events[0].date = parseDate('1900')),
    );
    expect(lines).toContain(
      '1 EVEN | 2 TYPE Nationality | 2 DATE 1900 | 2 NOTE Description: Danish',
    );
  });

  it('brings back a place that no event uses', async () => {
    const tree = await importTree('0 @I1@ INDI');
    const details = {
      name: 'Ur',
      coordinates: { lat: -15.5, lng: -7 },
      countryCode: 'IQ',
      altNames: [{ id: '1', name: 'Urim', lang: 'sux' }],
      notes: [{ id: '1', text: 'Two\nlines' }],
    };
    await commitChange(tree, createRecord({ kind: 'place', id: 'place', ...details }));
    const { tree: importedTree } = await importContent(await exportText(tree));
    expect(await readAllRecords(importedTree, 'place')).toMatchObject([
      { ...details, altNames: [{ name: 'Urim', lang: 'sux' }], notes: [{ text: 'Two\nlines' }] },
    ]);
  });

  it('replaces every spelling of a renamed person', async () => {
    const lines = await exportAfterEdit(
      '0 @I1@ INDI | 1 NAME Anna /Berg/ | 2 GIVN Anna | 2 SURN BERG | 2 DISPLAY A. Berg',
      'person',
      (person) => {
        person.names[0].surname = 'Dahl';
      },
    );
    expect(lines).toContain('1 NAME Anna /Dahl/ | 2 GIVN Anna | 2 SURN Dahl | 0 TRLR');
  });

  it('writes a retyped date in standard form, without the old time', async () => {
    const lines = await exportAfterEdit(
      '0 @I1@ INDI | 1 BIRT | 2 DATE 26. Oktober 1825 | 3 TIME 10:00',
      'person',
      (person) => {
        person.events[0].date = parseDate('um Mai 1830');
      },
    );
    expect(lines).toContain('1 BIRT | 2 DATE ABT MAY 1830 | 0 TRLR');
  });

  it('drops the privacy mark of a person who is no longer hidden', async () => {
    const lines = await exportAfterEdit(
      '0 @I1@ INDI | 1 RESN privacy | 1 _PRIV Y',
      'person',
      (person) => delete person.hiddenFromExport,
    );
    expect(lines).toContain('0 @I1@ INDI | 0 TRLR');
  });

  it('writes moved coordinates on every event', async () => {
    const lines = await exportAfterEdit(
      '0 @I1@ INDI | 1 BIRT | 2 PLAC Ur | 3 MAP | 4 LATI N1 | 4 LONG E1 | 1 DEAT | 2 PLAC Ur | 3 MAP | 4 LATI N2 | 4 LONG E2',
      'place',
      (place) => (place.coordinates = { lat: -30, lng: 0 }),
    );
    expect(lines.match(/LATI \S+ \| 4 LONG \S+/g)).toEqual([
      'LATI S30 | 4 LONG E0',
      'LATI S30 | 4 LONG E0',
    ]);
  });

  it('drops a place that was removed from its only event', async () => {
    const lines = await exportAfterEdit(
      '0 @I1@ INDI | 1 BIRT | 2 PLAC Ur | 3 FORM City',
      'person',
      (person) => delete person.events[0].placeId,
    );
    expect(lines).toContain('1 BIRT Y | 0 TRLR');
  });

  it('says which parent adopted a child', async () => {
    const lines = await exportAfterEdit(
      `0 @I1@ INDI | ${FAMILY}`,
      'family',
      (family) => (family.children[0].relToP2 = 'adopted'),
    );
    expect(lines).toContain(
      '1 ADOP | 2 FAMC @F@ | 3 ADOP WIFE | 1 FAMC @F@ | 2 PEDI adopted | 2 _MREL Adopted',
    );
  });

  it('no longer states an adoption that was changed to a birth', async () => {
    const lines = await exportAfterEdit(
      `0 @I1@ INDI | 1 ADOP | 2 DATE 1900 | 2 FAMC @F@ | 3 ADOP BOTH | 1 FAMC @F@ | 2 PEDI ADOPTED | ${FAMILY} | 2 _FREL ADOPTED`,
      'family',
      (family) => Object.assign(family.children[0], { relToP1: 'birth', relToP2: 'birth' }),
    );
    expect(lines).toContain('1 ADOP | 2 DATE 1900 | 1 FAMC @F@ | 2 PEDI birth');
    expect(lines).not.toMatch(/adopted/i);
  });

  it('separates an edited copy of a shared note', async () => {
    const lines = await exportAfterEdit(
      '0 @I1@ INDI | 1 NOTE @N1@ | 0 @I2@ INDI | 1 NOTE @N1@ | 0 @N1@ NOTE Old',
      'person',
      (person) => {
        person.notes[0].text = 'New';
      },
    );
    expect(lines).toContain(
      '1 NOTE @N1@ | 0 @I2@ INDI | 1 NOTE @KN1@ | 0 @N1@ NOTE New | 0 @KN1@ NOTE Old',
    );
  });

  it('drops the record of a repository that its only source has replaced', async () => {
    const lines = await exportAfterEdit(
      '0 @S1@ SOUR | 1 REPO @R1@ | 0 @R1@ REPO | 1 NAME Old archive',
      'source',
      (source) => {
        source.repository = 'New archive';
      },
    );
    expect(lines).toContain(
      '0 @S1@ SOUR | 1 REPO @KR1@ | 0 @KR1@ REPO | 1 NAME New archive | 0 TRLR',
    );
  });

  it('writes the primary name first', async () => {
    const lines = await exportAfterEdit(
      '0 @I1@ INDI | 1 NAME Anna /Berg/ | 2 _MARNM Nowak',
      'person',
      (person) => {
        person.primaryNameId = person.names[1].id;
      },
    );
    expect(lines).toContain('1 NAME Anna /Nowak/ | 2 TYPE married | 1 NAME Anna /Berg/ | 0 TRLR');
  });

  it('writes the preferred event first', async () => {
    const lines = await exportAfterEdit(
      '0 @I1@ INDI | 1 BIRT | 2 DATE 1900 | 2 _PRIM Y | 1 BIRT | 2 DATE 1901',
      'person',
      (person) => {
        person.preferredEvents[0].eventId = person.events[1].id;
      },
    );
    expect(lines).toContain('1 BIRT | 2 DATE 1901 | 1 BIRT | 2 DATE 1900 | 0 TRLR');
  });

  it('gives two records with one imported id different xrefs', async () => {
    const tree = await importTree('0 @I1@ INDI');
    await commitChange(
      tree,
      createRecord({ kind: 'person', id: 'zz', importedId: 'I1', sex: 'f', names: [], events: [] }),
    );
    expect(await exportLines(tree)).toContain('0 @I1@ INDI | 0 @KI1@ INDI | 1 SEX F');
  });

  it('writes no pointer to a deleted person', async () => {
    const tree = await importTree(
      `0 @I1@ INDI | 0 @I2@ INDI | 1 ASSO @I1@ | 2 RELA Friend | ${FAMILY}`,
    );
    await commitChange(tree, deleteRecord((await readAllRecords(tree, 'person'))[0]));
    expect(await exportLines(tree)).not.toMatch(/@I1@|Friend/);
  });
});
