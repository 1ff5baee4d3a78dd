import { generateGedcom } from '@kinbough/dev/bench/make-tree/generate-gedcom';
import { importContent } from '@kinbough/dev/node/gedcom-text';
import { expect, it } from 'vitest';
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
