import { generateGedcom } from '@kinbough/dev/bench/make-tree/generate-gedcom';
import { buildGedcom, importContent } from '@kinbough/dev/node/gedcom-text';
import { expect, it, vi } from 'vitest';
import { createLocale } from '../i18n/locale';
import { createJob } from '../jobs/job';
import { describeHomeKinship } from './describe-home-kinship';

it('names every kinship alike whether or not the graph is loaded', async () => {
  const locale = createLocale();
  const { tree } = await importContent(generateGedcom(120, 1));
  for (const personId of (await tree.getGraph()).persons.keys()) {
    await tree.getGraph();
    const expected = await describeHomeKinship(tree, personId, locale, createJob());
    tree.releaseGraph();
    expect(await describeHomeKinship(tree, personId, locale, createJob())).toEqual(expected);
  }
});

it('names a kinship through partners without loading the graph', async () => {
  const { tree } = await importContent(
    buildGedcom(`
      0 @I1@ INDI | 1 NAME Ana /Test/ | 1 SEX F
      0 @I2@ INDI | 1 NAME Ben /Test/ | 1 SEX M
      0 @I3@ INDI | 1 NAME Cleo /Test/ | 1 SEX F
      0 @I4@ INDI | 1 NAME Dan /Test/ | 1 SEX M
      0 @F1@ FAM | 1 HUSB @I2@ | 1 WIFE @I1@ | 1 MARR Y
      0 @F2@ FAM | 1 CHIL @I2@ | 1 CHIL @I3@
      0 @F3@ FAM | 1 WIFE @I3@ | 1 CHIL @I4@`),
  );
  const [dan] = await tree.queries.listRecords('person', { search: 'Dan' });
  tree.releaseGraph();
  const getGraph = vi.spyOn(tree, 'getGraph');

  const lines = await describeHomeKinship(tree, dan.id, createLocale(), createJob());

  expect(lines).toEqual(["Your husband's nephew"]);
  expect(getGraph).not.toHaveBeenCalled();
});
