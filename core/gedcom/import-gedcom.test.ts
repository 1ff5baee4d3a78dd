import { generateGedcom } from '@kinbough/dev/bench/make-tree/generate-gedcom';
import { buildGedcom, importContent } from '@kinbough/dev/node/gedcom-text';
import { openNodeStore } from '@kinbough/dev/node/node-store';
import { describe, expect, it } from 'vitest';
import { createMemoryFile } from '../files/byte-streams';
import { createJob, JobCancelledError } from '../jobs/job';
import { getTreeSettings, readAllRecords } from '../store/tree-reader';
import { importGedcom } from './import-gedcom';
import { MAX_LEVEL, MAX_LINE_LENGTH } from './limits';

async function importRecords(records, version) {
  const { tree, receipt } = await importContent(buildGedcom(records, version));
  const [persons, families] = [
    await readAllRecords(tree, 'person'),
    await readAllRecords(tree, 'family'),
  ];
  return { tree, receipt, persons, families, person: persons[0] };
}

describe('syntax', () => {
  it.each(['\n', '\r', '\r\n', '\n\r'])('counts lines that end in %j', async (lineEnd) => {
    const { receipt } = await importContent(
      ['0 HEAD', '', '0 @I1@ indi', '  1 birt', '  2 date soon', '0 TRLR'].join(lineEnd),
    );
    expect(receipt.problems).toMatchObject([{ kind: 'unreadableDate', line: 5, text: 'soon' }]);
  });

  it('neither adds nor trims a space at CONC', async () => {
    const { person } = await importRecords(
      '0 @I1@ INDI | 1 NOTE sp | 2 CONC lit  | 2 CONC  twice | 2 CONT  a@@b',
    );
    expect(person.notes[0].text).toBe('split  twice\n a@b');
  });

  it('keeps a line without a level as part of its note', async () => {
    const { person, receipt } = await importRecords(
      '0 @I1@ INDI | 1 NOTE first | <p>second</p> | 1 SEX F',
    );
    expect(person).toMatchObject({ sex: 'f', notes: [{ text: 'first\n<p>second</p>' }] });
    expect(receipt.problems).toMatchObject([{ kind: 'malformedLine', personId: person.id }]);
  });

  it('accepts no-break spaces as delimiters', async () => {
    expect((await importRecords('0\xa0@I1@\xa0INDI | 1\xa0SEX\xa0F')).person.sex).toBe('f');
  });

  it('reports a file without a trailer', async () => {
    const { receipt } = await importContent('0 HEAD\n0 @I1@ INDI\n1 NAME An');
    expect(receipt.problems).toMatchObject([{ kind: 'missingTrailer' }]);
  });
});

describe('names', () => {
  it.each([
    ['Anna /Berg/ Jr', { given: 'Anna', surname: 'Berg', suffix: 'Jr' }],
    [
      'Dr Jo "Joey" /van Dijk/ | 2 NPFX Dr | 2 NICK Joey | 2 SPFX van',
      { prefix: 'Dr', given: 'Jo', nickname: 'Joey', surnamePrefix: 'van', surname: 'Dijk' },
    ],
    ['Anna Berg | 2 GIVN Anna | 2 SURN Berg', { given: 'Anna', surname: 'Berg' }],
  ])('reads NAME %s', async (lines, expected) => {
    expect((await importRecords(`0 @I1@ INDI | 1 NAME ${lines}`)).person.names).toMatchObject([
      expected,
    ]);
  });

  it.each([
    '2 _MARNM Nowak',
    '2 _MARNM Anna /Nowak/',
    '2 _MARN Nowak',
    '2 LAST2 Nowak',
    '1 NAME Anna /Nowak/ | 2 TYPE MarriedName',
  ])('reads the married name in %s', async (lines) => {
    const { person } = await importRecords(`0 @I1@ INDI | 1 NAME Anna /Berg/ | ${lines}`);
    expect(person.names[1]).toMatchObject({ type: 'married', given: 'Anna', surname: 'Nowak' });
  });
});

describe('family links', () => {
  it.each([
    ['1 FAMC @F@ | 2 PEDI ADOPTED', '', 'adopted', 'adopted'],
    ['1 FAMC @F@ | 2 PEDI adopted | 1 ADOP | 2 FAMC @F@ | 3 ADOP WIFE', '', undefined, 'adopted'],
    ['1 FAMC @F@', '2 _FREL Step | 2 _MREL Natural', 'step', 'birth'],
    ['1 FAMC @F@ | 2 _FREL Guardian | 2 _MREL Foster', '', 'other', 'foster'],
    ['1 FAMC @F@ | 2 PEDI stepchild', '', 'step', 'step'],
    ['1 FAMC @F@ | 2 _PEDI Adopted (father) | 2 _PEDI Step (mother)', '', 'adopted', 'step'],
    ['1 FAMC @F@ | 2 PEDI adopted | 2 _PEDH adopted', '2 PEDI adopted', 'adopted', undefined],
    ['1 FAMC @F@', '', undefined, undefined],
  ])('reads the relations of "%s" with "%s"', async (childLines, familyLines, relToP1, relToP2) => {
    const { families } = await importRecords(
      `0 @C@ INDI | ${childLines} | 0 @F@ FAM | 1 CHIL @C@\n ${familyLines}`,
    );
    const [link] = families[0].children;
    expect([link.relToP1, link.relToP2]).toEqual([relToP1, relToP2]);
  });

  it('links a child whose only link is an adoption event', async () => {
    const { person, families } = await importRecords(
      '0 @C@ INDI | 1 ADOP | 2 FAMC @F@ | 3 ADOP BOTH | 0 @F@ FAM',
    );
    expect(families[0].children).toMatchObject([
      { childId: person.id, relToP1: 'adopted', relToP2: 'adopted' },
    ]);
  });

  it('completes a family that precedes the persons who link to it', async () => {
    const { persons, families } = await importRecords(
      '0 @F@ FAM | 0 @M@ INDI | 1 SEX F | 1 FAMS @F@ | 0 @C@ INDI | 1 FAMC @F@',
    );
    expect(families).toMatchObject([
      { partner2Id: persons[0].id, children: [{ childId: persons[1].id }] },
    ]);
  });

  it('reports a dangling pointer and invents no person', async () => {
    const { persons, receipt } = await importRecords('0 @F@ FAM | 1 HUSB @I9@');
    expect(persons).toEqual([]);
    expect(receipt.problems).toMatchObject([
      { kind: 'danglingPointer', line: 5, text: 'HUSB @I9@' },
    ]);
  });

  it('gives a repeated id to the person who links back to the family', async () => {
    const { persons, families, receipt } = await importRecords(
      '0 @I1@ INDI | 0 @I1@ INDI | 1 FAMC @F@ | 0 @F@ FAM | 1 CHIL @I1@',
    );
    expect(families[0].children).toMatchObject([{ childId: persons[1].id }]);
    expect(receipt.problems).toMatchObject([{ kind: 'duplicateId', personId: persons[1].id }]);
  });

  it.each(['1 _STAT NOT MARRIED', '1 _STAT notmarr', '1 EVEN | 2 TYPE unmarried'])(
    'reads %s as an unmarried couple',
    async (lines) => {
      expect((await importRecords(`0 @F@ FAM | ${lines}`)).families[0].type).toBe('partners');
    },
  );
});

describe('vendor data', () => {
  it.each([
    ['RESN privacy', true],
    ['RESN Private', true],
    ['RESN CONFIDENTIAL, LOCKED', true],
    ['_PRIV Y', true],
    ['RESN locked', undefined],
    ['RESN none', undefined],
    ['RESN', undefined],
    ['_PRIV N', undefined],
  ])('reads %s as hiddenFromExport %s', async (line, expected) => {
    expect((await importRecords(`0 @I1@ INDI | 1 ${line}`)).person.hiddenFromExport).toBe(expected);
  });

  it.each([
    '3 MAP | 4 LATI S15.5 | 4 LONG E7',
    '3 MAP | 4 LATI -15.500000 | 4 LONG 7.000000',
    '3 _LOC @L@ | 0 @L@ _LOC | 1 NAME Ur | 1 MAP | 2 LATI S15.5 | 2 LONG E7',
    '0 _PLAC_DEFN | 1 PLAC Ur | 2 MAP | 3 LATI S15.5 | 3 LONG E7',
  ])('reads the coordinates in %s', async (lines) => {
    const { tree } = await importRecords(`0 @I1@ INDI | 1 BIRT | 2 PLAC Ur | ${lines}`);
    expect(await readAllRecords(tree, 'place')).toMatchObject([
      { name: 'Ur', coordinates: { lat: -15.5, lng: 7 } },
    ]);
  });

  it.each([
    [
      '1 _TODO | 2 DESC Ask | 2 STAT Completed | 2 PRTY 1',
      { status: 'done', priority: 'low', personId: expect.any(String) },
    ],
    [
      '0 @T@ _TASK | 1 _TTIL Ask | 1 _TSTS INPROGRESS | 1 _TPTY HIGH',
      { status: 'inProgress', priority: 'high' },
    ],
    ['0 @T@ _TASK | 1 _GOAL Ask | 1 _PRIORITY normal', { status: 'open', priority: 'normal' }],
  ])('reads the to-do %s', async (lines, expected) => {
    const { tree } = await importRecords(`0 @I1@ INDI | ${lines}`);
    expect(await readAllRecords(tree, 'todo')).toMatchObject([{ title: 'Ask', ...expected }]);
  });

  it('reads a GEDCOM 7 association as a participant', async () => {
    const { persons } = await importRecords(
      '0 @I1@ INDI | 1 CHR | 2 ASSO @I2@ | 3 ROLE GODP | 0 @I2@ INDI',
      '7.0',
    );
    expect(persons[0].events[0].participants).toMatchObject([
      { role: 'godparent', personId: persons[1].id },
    ]);
  });

  it('reads DEAT N as no death', async () => {
    expect((await importRecords('0 @I1@ INDI | 1 DEAT N')).person.events).toEqual([]);
  });

  it('counts unread tags in the receipt', async () => {
    const { receipt } = await importRecords(
      '0 @I1@ INDI | 1 _UID 1 | 1 BIRT | 2 _UID 2 | 2 AGNC Parish',
    );
    expect(receipt.unreadTags).toEqual([
      { tag: '_UID', count: 2 },
      { tag: 'AGNC', count: 1 },
    ]);
  });

  it('skips a leading person without relatives when it chooses the home person', async () => {
    const { tree, persons } = await importRecords(
      '0 @I1@ INDI | 0 @I2@ INDI | 1 FAMS @F1@ | 0 @F1@ FAM | 1 HUSB @I2@',
    );
    expect((await getTreeSettings(tree)).homePersonId).toBe(persons[1].id);
  });

  it('names the tree after the file, and takes the home person and author from the header', async () => {
    const { tree, persons } = await importRecords(
      '1 _ROOT @I2@ | 1 SUBM @U@ | 0 @U@ SUBM | 1 NAME Eva /Berg/ | 0 @I1@ INDI | 0 @I2@ INDI',
    );
    expect(await getTreeSettings(tree)).toMatchObject({
      name: 'family',
      homePersonId: persons[1].id,
      authorName: 'Eva Berg',
    });
  });
});

describe('refusals', () => {
  const deepLines = Array.from({ length: MAX_LEVEL + 1 }, (_, index) => `${index + 1} _A`).join(
    '\n',
  );

  it.each([
    ['gedcom:notGedcom', ''],
    ['gedcom:notGedcom', 'Name,Born\nAnna,1901\n'],
    ['gedcom:richText', '{\\rtf1\\ansi 0 HEAD\\par\n0 @I1@ INDI\\par\n0 TRLR}'],
    ['gedcom:nestingTooDeep', buildGedcom(`0 @I1@ INDI\n${deepLines}`)],
    ['gedcom:lineTooLong', buildGedcom(`0 @I1@ INDI | 1 NOTE ${'a'.repeat(MAX_LINE_LENGTH)}`)],
    [
      'gedcom:sharedNotesTooLarge',
      buildGedcom(`0 @N@ NOTE ${'a'.repeat(1_000_000)} | 0 @I1@ INDI${'\n1 NOTE @N@'.repeat(200)}`),
    ],
  ])('throws %s (case %#)', async (textKey, text) => {
    await expect(importContent(text)).rejects.toThrow(textKey);
  });

  it('leaves no record behind when cancelled halfway', async () => {
    const store = await openNodeStore();
    const file = createMemoryFile('large.ged', new TextEncoder().encode(generateGedcom(3000, 1)));
    const countRows = async () =>
      (await store.context.database.selectRows('SELECT id FROM records', [])).length;
    const job = Object.assign(createJob(), {
      async reportProgress() {
        if ((await countRows()) > 0) throw new JobCancelledError();
      },
    });
    await expect(importGedcom({ store, file, job })).rejects.toThrow(JobCancelledError);
    expect(await countRows()).toBe(0);
  });
});
