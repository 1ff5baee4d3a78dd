import {
  AWKWARD_FAMILIES,
  AWKWARD_FAMILY_NAMES,
  buildFamily,
  buildPerson,
  createAwkwardTree,
  createTreeOf,
  HIDDEN_PERSON,
} from '@kinbough/test/support/awkward-families';
import {
  buildTestChart,
  CHART_OPTIONS,
  listShapes,
  listTexts,
} from '@kinbough/test/support/charts';
import * as fc from 'fast-check';
import once from 'lodash/once';
import { describe, expect, test } from 'vitest';
import { containsPoint, intersectsRect } from '../paper/geometry';
import { CHART_DEFINITIONS } from './catalogue';
import { inflateRect } from './draw/paths';
import { getTextBounds } from './draw/text';
import { writeChartSvg } from './export/write-chart';
import { listPersonBoxes } from './scenes';
import { CHART_TEMPLATES } from './style/templates';

const TYPES = CHART_DEFINITIONS.map(({ type }) => type);
const TOLERANCE = 0.01;

const CROWDED_SETTINGS = {
  generations: 10,
  fields: ['years', 'birth', 'marriage', 'death', 'places', 'occupation'],
  textSize: 'large',
  fontFamily: 'sans',
  showsPortraits: true,
  showsSiblings: true,
  showsAuntsAndUncles: true,
  sweep: 360,
  scope: 'person',
  nameDisplay: 'cloud',
  mapDisplay: 'countries',
};

function findOverlaps(chart) {
  const boxes = listPersonBoxes(chart);
  return boxes.flatMap((box, index) =>
    boxes
      .slice(index + 1)
      .filter((other) => intersectsRect(inflateRect(box, -TOLERANCE), other))
      .map((other) => `${box.personId} and ${other.personId}`),
  );
}

function listCorners({ x, y, width, height }) {
  return [x, x + width].flatMap((cornerX) =>
    [y, y + height].map((cornerY) => ({ x: cornerX, y: cornerY })),
  );
}

function listTextCorners(shape) {
  const angle = ((shape.rotation ?? 0) * Math.PI) / 180;
  return listCorners(getTextBounds({ ...shape, x: 0, y: 0 })).map(({ x, y }) => ({
    x: shape.x + x * Math.cos(angle) - y * Math.sin(angle),
    y: shape.y + x * Math.sin(angle) + y * Math.cos(angle),
  }));
}

function findOverflowingTexts({ elements }) {
  return elements
    .filter(({ target }) => target)
    .flatMap((element) => {
      const isInside =
        element.containsPoint ?? ((point) => containsPoint(inflateRect(element, TOLERANCE), point));
      return listShapes({ elements: [element] }).filter(
        (shape) => shape.type === 'text' && !listTextCorners(shape).every(isInside),
      );
    });
}

function expectSoundGeometry(chart) {
  expect(findOverlaps(chart)).toEqual([]);
  expect(findOverflowingTexts(chart)).toEqual([]);
  const poster = inflateRect(chart.bounds, TOLERANCE);
  expect(
    chart.elements.filter(
      (element) => !listCorners(element).every((corner) => containsPoint(poster, corner)),
    ),
  ).toEqual([]);
}

describe.each(AWKWARD_FAMILY_NAMES)('%s', (familyName) => {
  const otherPersonId = AWKWARD_FAMILIES[familyName].findLast(({ kind }) => kind === 'person').id;
  const buildCharts = async (type) => {
    const tree = await createAwkwardTree(familyName);
    return Promise.all(
      [{ scope: type === 'timeline' ? 'everyone' : undefined }, CROWDED_SETTINGS].map((settings) =>
        buildTestChart(tree, type, { ...settings, otherPersonId }),
      ),
    );
  };

  describe.each(TYPES)('%s', (type) => {
    const getCharts = once(() => buildCharts(type));

    test('keeps boxes apart, text in its box and everything on the poster', async () => {
      (await getCharts()).forEach(expectSoundGeometry);
    });

    test('leaves the hidden person out', async () => {
      for (const chart of await getCharts()) {
        // Joining the texts also finds a name that the fan sets letter by letter.
        expect(listTexts(chart).join('') + JSON.stringify(listPersonBoxes(chart))).not.toMatch(
          new RegExp(Object.values(HIDDEN_PERSON).join('|')),
        );
      }
    });

    test('has a value for every number and text', async () => {
      for (const chart of await getCharts())
        expect(JSON.stringify(listShapes(chart))).not.toMatch(
          /NaN|Infinity|null|undefined|\{\{|charts:/,
        );
    });
  });
});

test.each(TYPES)(
  'the SVG of a %s holds neither markup from a name nor a hidden name',
  async (type) => {
    const svg = await writeChartSvg(
      await buildTestChart('unusual names', type, { rootPersonId: 'child', otherPersonId: 'wife' }),
      CHART_OPTIONS,
    );
    expect(svg).not.toMatch(new RegExp(`<script|${HIDDEN_PERSON.surname}`));
  },
);

test.each(CHART_TEMPLATES.map(({ id }) => id))(
  'the %s template fits unusual names',
  async (templateId) => {
    for (const type of ['fan', 'ahnentafel', 'hourglass'])
      expectSoundGeometry(await buildTestChart('unusual names', type, { templateId }));
  },
);

describe('arbitrary links, loops included', () => {
  const ids = Array.from({ length: 14 }, (_, index) => `person${index}`);
  const partner = fc.option(fc.constantFrom(...ids), { nil: undefined });
  const trees = fc
    .array(fc.tuple(partner, partner, fc.subarray(ids, { maxLength: 4 })), { maxLength: 10 })
    .map((families) => [
      ...ids.map((id, index) => buildPerson(id, `${id}/Test`, index % 2 ? 'f' : 'm')),
      ...families.map(([first, second, children], index) => ({
        ...buildFamily([first, second], children),
        id: `family${index}`,
      })),
    ]);

  test('the everyone chart draws each person exactly once', async () => {
    await fc.assert(
      fc.asyncProperty(trees, async (records) => {
        const boxes = listPersonBoxes(
          await buildTestChart(await createTreeOf(records), 'everyone'),
        );
        expect(boxes.map(({ personId }) => personId).sort()).toEqual([...ids].sort());
      }),
      { numRuns: 60 },
    );
  });

  test.each(['everyone', 'genogram', 'hourglass', 'double-ahnentafel', 'relationship'])(
    'no boxes of the %s chart overlap',
    async (type) => {
      const settings = {
        rootPersonId: ids[0],
        otherPersonId: ids[1],
        generations: 6,
        showsSiblings: true,
      };
      await fc.assert(
        fc.asyncProperty(trees, async (records) =>
          expectSoundGeometry(await buildTestChart(await createTreeOf(records), type, settings)),
        ),
        { numRuns: 40 },
      );
    },
  );
});
