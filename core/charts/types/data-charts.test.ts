import {
  buildFamily,
  buildPerson,
  createTreeOf,
  ROOT_ID,
} from '@kinbough/test/support/awkward-families';
import { buildTestChart, listShapes, listTexts } from '@kinbough/test/support/charts';
import { describe, expect, test } from 'vitest';
import { listPersonBoxes } from '../scenes';

describe('timeline', () => {
  test('sorts lives by birth and lists undated persons last', async () => {
    const chart = await buildTestChart('siblings without parents', 'timeline', {
      scope: 'everyone',
    });
    expect(listPersonBoxes(chart).map(({ personId }) => personId)).toEqual([
      'root',
      'sister',
      'brother',
    ]);
    expect(listTexts(chart)).toContain('Without a date of birth or death');
  });

  test("gives one person's age at the events of close kin", async () => {
    const texts = listTexts(await buildTestChart('half-siblings', 'timeline', { scope: 'person' }));
    expect(texts.join('|')).toContain('1890|Age: about 40|Burial · Frank Root (father)');
  });

  test('names the kin of one person by birth name', async () => {
    const names = [
      { id: '1', type: 'married', given: 'Ana', surname: 'Lund' },
      { id: '2', type: 'birth', given: 'Ana_Maria', surname: 'Berg' },
    ];
    const tree = await createTreeOf([
      buildPerson(ROOT_ID, 'Ben/Lund', 'm', { birth: '1900', death: '1980' }),
      { ...buildPerson('mother', '', 'f', { death: '1950' }), names },
      buildFamily([undefined, 'mother'], [ROOT_ID]),
    ]);
    const texts = listTexts(await buildTestChart(tree, 'timeline', { scope: 'person' }));
    expect(texts).toContain('Death · Ana Maria Berg (mother)');
  });

  test("formats the imported place names of one person's events", async () => {
    const tree = await createTreeOf([
      { kind: 'place', id: 'oslo', name: 'Oslo,,Norway' },
      {
        ...buildPerson(ROOT_ID, 'Ben/Lund', 'm'),
        events: [{ id: '1', type: 'birth', placeId: 'oslo' }],
      },
    ]);
    const texts = listTexts(await buildTestChart(tree, 'timeline', { scope: 'person' }));
    expect(texts).toContain('Oslo, Norway');
  });
});

describe('name distribution', () => {
  async function countNames(settings) {
    const tree = await createTreeOf([
      buildPerson('1', 'Ann Mary/Smith', 'f', { birth: '1800' }),
      buildPerson('2', 'Bob/SMITH', 'm', { birth: '1900' }),
      buildPerson('3', 'Ann/Smyth', 'f'),
      buildPerson('4', 'Dan/N.N.', 'm'),
      buildPerson('son', 'Son_1/', 'm'),
      {
        ...buildPerson('5', '', 'f'),
        names: [
          { id: '1', type: 'married', surname: 'Smith' },
          { id: '2', type: 'birth', surname: 'Hall' },
        ],
      },
    ]);
    const { elements } = await buildTestChart(tree, 'name-distribution', settings);
    return elements.flatMap(({ target }) =>
      target ? `${target.title} ${target.personIds.length}` : [],
    );
  }

  test.each([
    [{}, ['Smith 2', 'Hall 1', 'Smyth 1']],
    [{ groupsSpellings: true }, ['Smith / Smyth 3', 'Hall 1']],
    [{ namePart: 'given', sex: 'f' }, ['Ann 2']],
    [{ namePart: 'given', sex: 'm' }, ['Bob 1', 'Dan 1']],
    [{ period: [1750, 1850] }, ['Smith 1']],
  ])('counts birth names with %j', async (settings, expected) => {
    expect(await countNames(settings)).toEqual(expected);
  });
});

describe('globe', () => {
  test('says how many events it could not plot', async () => {
    const chart = await buildTestChart('unusual names', 'globe', { eventKind: 'marriages' });
    expect(listTexts(chart).join(' ')).toMatch(/Events plotted: 0\..*: 1\./);
    expect(chart.unlocatedPlaceCount).toBe(1);
  });

  test.each([
    [0, true],
    [180, false],
  ])('seen from longitude %i, shows York: %s', async (lng, expected) => {
    const chart = await buildTestChart('a lone person', 'globe', {
      globeView: { lng, lat: 0, zoom: 1 },
    });
    expect(listTexts(chart).includes('York · 1')).toBe(expected);
  });
});

describe('statistic map', () => {
  test('averages lifespans by birthplace', async () => {
    const tree = await createTreeOf([
      buildPerson('1', 'A/B', 'f', { birth: '1 JAN 1800', death: '1 JUN 1860' }),
      buildPerson('2', 'C/D', 'f', { birth: '1 JAN 1800', death: '1 JUN 1880' }),
    ]);
    expect(
      listTexts(await buildTestChart(tree, 'statistic-map', { measure: 'lifespan' })),
    ).toContain('York · 70');
  });

  test('fills a country with zero differently from one without data', async () => {
    const chart = await buildTestChart('a lone person', 'statistic-map', {
      mapDisplay: 'countries',
      period: [1700, 1710],
    });
    const countries = listShapes({
      elements: chart.elements.filter(({ isPosterPart }) => !isPosterPart),
    }).filter(({ type }) => type === 'path');
    expect(new Set(countries.map(({ fill }) => fill)).size).toBe(2);
  });
});
