import { buildFamily } from '@kinbough/test/support/awkward-families';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createFamilyNode } from '../graph/nodes';
import { TreeGraph } from '../graph/tree-graph';
import { createJob } from '../jobs/job';
import { CHILD_RELATIONS, getMemberIds } from '../model/family';
import { findKinships, reverseKinship } from './find-kinships';
import { MAX_LINEAGES } from './find-lineages';
import { formatKinship } from './format-kinship';
import { getKinshipDistance } from './kinship';
import { listRelatives } from './list-relatives';

/** Persons whose id ends in "a" are female, all others male. */
function buildGraph(families) {
  const graph = new TreeGraph();
  families.forEach((family, index) => {
    for (const id of getMemberIds(family))
      graph.setPerson({ id, sex: id.endsWith('a') ? 'f' : 'm' });
    graph.setFamily(createFamilyNode({ ...family, id: `family-${index}` }));
  });
  return graph;
}

function getTerms(families, fromId, toId) {
  return findKinships(buildGraph(families), fromId, toId).map((kinship) =>
    formatKinship(kinship, 'en'),
  );
}

const MARRIED = { marriage: '1900' };

const FAMILIES = [
  buildFamily(['adam', 'eva'], ['ben', 'clara'], MARRIED),
  buildFamily(['ben', 'berta'], ['dan'], MARRIED),
  buildFamily(['carl', 'clara'], ['emma'], MARRIED),
  buildFamily(['dan'], ['fred']),
  buildFamily([undefined, 'emma'], ['gina']),
  buildFamily([undefined, 'gina'], ['hugo']),
  buildFamily(['otto', 'olga'], ['berta', 'paul'], MARRIED),
  buildFamily(['paul'], ['rita']),
];

describe('findKinships', () => {
  it.each([
    ['fred', 'hugo', 'second cousin once removed'],
    ['fred', 'adam', 'great-grandfather'],
    ['fred', 'clara', 'great-aunt'],
    ['clara', 'dan', 'nephew'],
    ['ben', 'berta', 'wife'],
    ['ben', 'olga', 'mother-in-law'],
    ['olga', 'ben', 'son-in-law'],
    ['ben', 'paul', 'brother-in-law'],
    ['ben', 'carl', 'brother-in-law'],
    ['ben', 'rita', "wife's niece"],
    ['dan', 'carl', "aunt's husband"],
    ['ben', 'ben', 'same person'],
  ])('from %s to %s gives "%s"', (fromId, toId, expected) => {
    expect(getTerms(FAMILIES, fromId, toId)).toEqual([expected]);
  });

  it('returns the ancestral couple and both paths', () => {
    const [{ steps }] = findKinships(buildGraph(FAMILIES), 'fred', 'emma');
    expect(steps).toMatchObject([
      { ancestorIds: ['adam', 'eva'], fromPath: ['fred', 'dan', 'ben'], toPath: ['emma', 'clara'] },
    ]);
  });

  it('finds nothing between islands', () => {
    expect(getTerms([...FAMILIES, buildFamily(['xavier'], ['yves'])], 'ben', 'yves')).toEqual([]);
  });

  it('lists both routes of double cousins', () => {
    const families = [...FAMILIES, buildFamily(['otto', 'olga'], ['carl'])];
    expect(getTerms(families, 'dan', 'emma')).toEqual(['first cousin', 'first cousin']);
  });

  it('says half when the other parents differ', () => {
    expect(getTerms([...FAMILIES, buildFamily(['adam', 'lila'], ['max'])], 'ben', 'max')).toEqual([
      'half-brother',
    ]);
  });

  it('does not say half when the other parent is unknown', () => {
    expect(getTerms([...FAMILIES, buildFamily(['adam'], ['max'])], 'ben', 'max')).toEqual([
      'brother',
    ]);
  });

  it('connects siblings whose parents are not recorded', () => {
    const families = [buildFamily([], ['ben', 'clara']), buildFamily(['ben'], ['dan'])];
    expect(getTerms(families, 'dan', 'clara')).toEqual(['aunt']);
  });

  it.each([
    ['adopted', 'adoptive father', 'adoptive grandfather'],
    ['step', 'stepfather', 'step-grandfather'],
    ['foster', 'foster father', 'foster grandfather'],
  ])('names a link that is %s along the whole route', (relation, father, grandfather) => {
    const families = [...FAMILIES, buildFamily(['ben'], [['max', relation]])];
    expect(['ben', 'adam'].flatMap((id) => getTerms(families, 'max', id))).toEqual([
      father,
      grandfather,
    ]);
  });

  it('puts a birth route before a shorter adoptive one', () => {
    const families = [...FAMILIES, buildFamily(['ben'], [['emma', 'adopted']])];
    expect(getTerms(families, 'emma', 'ben')).toEqual(['uncle', 'adoptive father']);
  });

  it('names a married cousin both ways', () => {
    const families = [...FAMILIES, buildFamily(['dan', 'emma'], [], MARRIED)];
    expect(getTerms(families, 'dan', 'emma')).toEqual(['wife', 'first cousin']);
  });

  it('names a divorced spouse as former', () => {
    const families = [buildFamily(['dan', 'emma'], [], { marriage: '1900', divorce: '1910' })];
    expect(getTerms(families, 'dan', 'emma')).toEqual(['former wife']);
  });

  it('calls a later wife of the father a stepmother', () => {
    const families = [...FAMILIES, buildFamily(['ben', 'lila'], [], { marriage: '1920' })];
    expect(getTerms(families, 'dan', 'lila')).toEqual(['stepmother']);
  });

  it('does not call an earlier wife of the father a stepmother', () => {
    const families = [...FAMILIES, buildFamily(['ben', 'lila'], [], { marriage: '1880' })];
    expect(getTerms(families, 'dan', 'lila')).toEqual(["father's wife"]);
  });

  it('stays bounded when 200 generations of siblings marry', () => {
    const families = Array.from({ length: 200 }, (_, level) =>
      buildFamily([`${level + 1}m`, `${level + 1}a`], [`${level}m`, `${level}a`]),
    );
    const terms = getTerms(families, '0m', '0a');
    expect(terms.slice(0, 3)).toEqual(['sister', 'first cousin', 'first cousin']);
    expect(terms.length).toBeLessThanOrEqual(MAX_LINEAGES);
  });
});

describe('listRelatives', () => {
  async function listTerms(rootId, options) {
    const relatives = await listRelatives(buildGraph(FAMILIES), rootId, options, createJob());
    return relatives.map(({ personId, kinship }) => `${personId}: ${formatKinship(kinship, 'en')}`);
  }

  it('stops at the limits and lists the nearest first', async () => {
    expect(await listTerms('ben', { maxUp: 1, maxDown: 1 })).toEqual([
      'adam: father',
      'eva: mother',
      'dan: son',
      'clara: sister',
    ]);
  });

  it('adds partners and in-laws on request', async () => {
    expect(await listTerms('ben', { includePartners: true })).toEqual(
      expect.arrayContaining(['berta: wife', 'otto: father-in-law', 'carl: brother-in-law']),
    );
  });
});

describe('on random graphs with loops', () => {
  const personId = fc.constantFrom(...'bcdefghijk');
  const partnerId = fc.option(personId, { nil: undefined });
  const child = fc.tuple(personId, fc.constantFrom('birth', 'birth', 'birth', ...CHILD_RELATIONS));
  const children = fc.uniqueArray(child, { maxLength: 3, selector: ([id]) => id });
  const family = fc
    .tuple(fc.tuple(partnerId, partnerId), children)
    .map((args) => buildFamily(...args));
  const graphs = fc.array(family, { minLength: 3, maxLength: 7 }).map(buildGraph);

  it('both directions agree', () => {
    fc.assert(
      fc.property(graphs, personId, personId, (graph, a, b) => {
        const reversed = findKinships(graph, b, a).map((kinship) => reverseKinship(graph, kinship));
        expect(findKinships(graph, a, b)).toEqual(reversed);
      }),
      { numRuns: 200 },
    );
  });

  it('the list of relatives gives each person a route as close as the pairwise search', async () => {
    const summarizeKinship = (kinship) => [
      getKinshipDistance(kinship),
      kinship.steps[0].relation === 'birth',
    ];
    await fc.assert(
      fc.asyncProperty(graphs, personId, async (graph, rootId) => {
        for (const relative of await listRelatives(graph, rootId, {}, createJob())) {
          const closest = findKinships(graph, rootId, relative.personId).find(
            ({ steps }) => steps[0].type === 'lineage',
          );
          expect(summarizeKinship(relative.kinship)).toEqual(summarizeKinship(closest));
        }
      }),
      { numRuns: 200 },
    );
  });
});
