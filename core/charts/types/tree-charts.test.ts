import {
  buildFamily,
  buildPerson,
  createAwkwardTree,
  createTreeOf,
  HIDDEN_PERSON,
  ROOT_ID,
} from '@kinbough/test/support/awkward-families';
import {
  buildTestChart,
  CHART_OPTIONS,
  getBoxesById,
  listShapes,
  listTexts,
} from '@kinbough/test/support/charts';
import once from 'lodash/once';
import range from 'lodash/range';
import { describe, expect, test } from 'vitest';
import { buildChart } from '../build-chart';
import { createChartDoc } from '../catalogue';
import { listPersonBoxes } from '../scenes';

/** Every ancestor's id is its ahnentafel number. */
function createFullPedigree(generations) {
  return createTreeOf([
    ...range(1, 2 ** generations).map((number) =>
      buildPerson(String(number), `Person${number}/Test`, number % 2 ? 'f' : 'm'),
    ),
    ...range(1, 2 ** (generations - 1)).map((child) =>
      buildFamily([String(2 * child), String(2 * child + 1)], [String(child)]),
    ),
  ]);
}

function sortIdsBy(chart, axis, ids) {
  const boxes = getBoxesById(chart);
  return [...ids].sort((a, b) => boxes[a][axis] - boxes[b][axis]);
}

describe("the root's marriage", () => {
  async function listMarriageTexts(type, layout = {}) {
    const tree = await createTreeOf([
      buildPerson(ROOT_ID, 'Ana/Test', 'f'),
      buildPerson('first', 'Ben/Test', 'm'),
      buildPerson('second', 'Carl/Test', 'm'),
      buildFamily(['first', ROOT_ID], [], { marriage: '1870' }),
      buildFamily(['second', ROOT_ID], [], { marriage: '1880' }),
    ]);
    const chart = await buildTestChart(tree, type, { fields: ['marriage'], ...layout });
    return listTexts(chart).filter((text) => text.startsWith('m. '));
  }

  test.each(['ahnentafel', 'fan'])('is the first one in the %s chart', async (type) => {
    expect(await listMarriageTexts(type)).toEqual(['m. 1870']);
  });

  test("is the couple's own in a double ahnentafel", async () => {
    expect(await listMarriageTexts('double-ahnentafel', { partnerId: 'second' })).toEqual([
      'm. 1880',
    ]);
  });
});

describe('ahnentafel', () => {
  test('keeps qualifiers and labels a baptism or burial that stands in', async () => {
    expect(listTexts(await buildTestChart('adoption', 'ahnentafel'))).toEqual(
      expect.arrayContaining(['b. abt 1820, York, Yorkshire, England', 'bur. 1890', 'bap. 1825']),
    );
  });

  test('refers to a repeated branch by its number', async () => {
    const texts = listTexts(
      await buildTestChart('a cousin marriage', 'ahnentafel', { generations: 5 }),
    );
    expect(texts).toContain('see no. 8');
    expect(texts.filter((text) => text === 'Peter Root')).toHaveLength(1);
  });

  test('continues a deep pedigree on further sheets', async () => {
    const { sheets } = await buildTestChart(await createFullPedigree(7), 'ahnentafel', {
      rootPersonId: '1',
      generations: 7,
    });
    expect(sheets).toHaveLength(9);
    expect(listTexts(sheets[0])).toContain('continued on chart 9');
    expect(listTexts(sheets[8])).toEqual(
      expect.arrayContaining([
        'Chart 9 of 9, continued from chart 1',
        'Person15 Test',
        'Person127 Test',
      ]),
    );
  });

  test('invites the user to add a parent on screen only', async () => {
    const tree = await createAwkwardTree('a lone person');
    const doc = createChartDoc('ahnentafel', { id: 'chart', rootPersonId: ROOT_ID });
    expect(
      listTexts(await buildChart(tree, doc, { ...CHART_OPTIONS, isEditable: true })),
    ).toContain('Add father');
    expect(listTexts(await buildTestChart(tree, 'ahnentafel'))).not.toContain('Add father');
  });
});

describe('double ahnentafel', () => {
  test("puts the root between the father's and the mother's pedigrees", async () => {
    const chart = await buildTestChart(await createFullPedigree(3), 'double-ahnentafel', {
      rootPersonId: '1',
    });
    expect(sortIdsBy(chart, 'x', ['1', '2', '3', '5', '6'])).toEqual(['5', '2', '1', '3', '6']);
  });

  test("puts each partner's ancestors on one side in couple mode", async () => {
    const chart = await buildTestChart(await createFullPedigree(3), 'double-ahnentafel', {
      rootPersonId: '2',
      partnerId: '3',
    });
    expect(sortIdsBy(chart, 'x', ['2', '3', '5', '6'])).toEqual(['5', '2', '3', '6']);
  });
});

describe('fan', () => {
  test.each([180, 270, 360])(
    'never turns a name in an outer ring upside down at %i degrees',
    async (sweep) => {
      const chart = await buildTestChart(await createFullPedigree(6), 'fan', {
        rootPersonId: '1',
        sweep,
      });
      const names = listShapes(chart).filter(
        ({ text, rotation }) => rotation && text.startsWith('Person'),
      );
      expect(names.length).toBeGreaterThanOrEqual(48);
      expect(names.filter(({ rotation }) => Math.abs(rotation) > 90)).toEqual([]);
    },
  );

  test('trims empty rings unless blanks are requested', async () => {
    const countWedges = async (showsEmptySlots) =>
      (
        await buildTestChart('half-siblings', 'fan', { generations: 4, showsEmptySlots })
      ).elements.filter(({ isPosterPart }) => !isPosterPart).length;
    expect([await countWedges(false), await countWedges(true)]).toEqual([3, 15]);
  });
});

describe('hourglass', () => {
  test('puts half-siblings on the side of the shared parent', async () => {
    const chart = await buildTestChart('half-siblings', 'hourglass', { showsSiblings: true });
    expect(sortIdsBy(chart, 'x', ['maternal-half', 'paternal-half', ROOT_ID, 'sister'])).toEqual([
      'paternal-half',
      ROOT_ID,
      'sister',
      'maternal-half',
    ]);
  });

  test('gives ancestors and descendants their own depth', async () => {
    const chart = await buildTestChart('adoption', 'hourglass', {
      generations: 1,
      descendantGenerations: 2,
    });
    expect(Object.keys(getBoxesById(chart)).sort()).toEqual([
      'child',
      'foster-child',
      ROOT_ID,
      'wife',
    ]);
  });

  test.each([
    ['both', true],
    ['birth', false],
  ])('on the %s line, has dashed links: %s', async (line, expected) => {
    expect(
      listShapes(await buildTestChart('adoption', 'hourglass', { line })).some(({ dash }) => dash),
    ).toBe(expected);
  });
});

describe('relationship', () => {
  test('names the tie in both directions', async () => {
    const chart = await buildTestChart('a cousin marriage', 'relationship', {
      rootPersonId: 'father',
      otherPersonId: 'grandmother',
    });
    expect(listTexts(chart)).toEqual(
      expect.arrayContaining([
        "Grace Root is Frank Root's aunt.",
        "Frank Root is Grace Root's nephew.",
      ]),
    );
  });

  test('refuses a hidden second person', async () => {
    await expect(
      buildTestChart('adoption', 'relationship', { otherPersonId: HIDDEN_PERSON.id }),
    ).rejects.toThrow('otherPersonMissing');
  });
});

describe('genogram', () => {
  test('puts the man on the left of each couple and the eldest child first', async () => {
    const chart = await buildTestChart('eight unions', 'genogram');
    expect(sortIdsBy(chart, 'x', ['wife7', 'wife0', ROOT_ID])).toEqual([ROOT_ID, 'wife0', 'wife7']);
    expect(sortIdsBy(chart, 'x', ['child7', 'child0', 'child3'])).toEqual([
      'child0',
      'child3',
      'child7',
    ]);
  });

  test('starts the drops of twins at one point', async () => {
    const lines = listShapes(await buildTestChart('half-siblings', 'genogram')).flatMap(
      ({ d = '' }) => /^M(?<x>\S+) (?<y>\S+)L(?<endX>\S+) (?<endY>\S+)$/.exec(d)?.groups ?? [],
    );
    const slantedStarts = lines
      .filter(({ x, y, endX, endY }) => x !== endX && y !== endY)
      .map(({ x, y }) => `${x} ${y}`);
    expect(slantedStarts).toEqual([slantedStarts[0], slantedStarts[0]]);
  });

  test('prints its legend even when legends are off', async () => {
    expect(
      listTexts(await buildTestChart('a lone person', 'genogram', { showsLegend: false })),
    ).toContain('Other sex');
  });
});

describe('everyone', () => {
  test('indexes names alphabetically with their grid square', async () => {
    const texts = listTexts(await buildTestChart('siblings without parents', 'everyone'));
    const start = texts.indexOf('Index of names') + 1;
    expect(texts.slice(start, start + 6)).toEqual([
      'A1',
      'Root, Ben',
      'A1',
      'Root, Robert (1850–1930)',
      'A1',
      'Root, Susan (b. 1853)',
    ]);
  });

  test('draws a full pedigree without crossings', async () => {
    const boxes = listPersonBoxes(await buildTestChart(await createFullPedigree(6), 'everyone'));
    expect(
      boxes
        .sort((a, b) => a.y - b.y || a.x - b.x)
        .slice(0, 32)
        .map(({ personId }) => Number(personId)),
    ).toEqual(range(32, 64));
  });

  describe('with a group that is split into parts', () => {
    const getChart = once(async () => buildTestChart(await createFullPedigree(8), 'everyone'));

    test('draws each person once', async () => {
      const ids = listPersonBoxes(await getChart()).map(({ personId }) => Number(personId));
      expect(ids.sort((a, b) => a - b)).toEqual(range(1, 256));
    });

    test('fits one sheet legibly', async () => {
      expect((await getChart()).paper).toMatchObject({ isTiled: false, isLegible: true });
    });

    test('counts the generations of the whole group', async () => {
      expect(listTexts(await getChart()).join()).toContain('8 generations');
    });

    test('numbers both ends of each cut link', async () => {
      const texts = listTexts(await getChart());
      const listNumbers = (arrow) =>
        texts.filter((text) => text.startsWith(arrow)).map((text) => text.split(' ')[1]);
      expect(listNumbers('↓')).not.toEqual([]);
      expect(listNumbers('↑')).toEqual(listNumbers('↓'));
    });
  });
});
