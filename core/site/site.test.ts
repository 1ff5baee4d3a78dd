import { generateGedcom } from '@kinbough/dev/bench/make-tree/generate-gedcom';
import { importContent } from '@kinbough/dev/node/gedcom-text';
import {
  AWKWARD_FAMILY_NAMES,
  buildFamily,
  buildPerson,
  createAwkwardTree,
  createTreeOf,
  HIDDEN_PERSON,
  ROOT_ID,
} from '@kinbough/test/support/awkward-families';
import {
  crawlSite,
  importFamily,
  listElements,
  PRIVATE_DATA_PATTERN,
  renderSite,
} from '@kinbough/test/support/sites';
import { describe, expect, it } from 'vitest';
import { createRecord, updateRecord } from '../store/changes';
import { getTreeSettings } from '../store/tree-reader';

const DECEASED = { birth: '1850', death: '1920' };

function findPage(files, title) {
  return [...files].find(([, content]) => content.includes(`<h1>${title}</h1>`));
}

function getPageText(files, title) {
  return findPage(files, title)[1].replace(/(<[^>]*>|\s)+/g, ' ');
}

async function expectIntactLinks({ files }) {
  const crawl = await crawlSite((fileName) => files.get(fileName));
  expect(crawl.brokenLinks).toEqual([]);
  expect([...crawl.files.keys()].sort()).toEqual([...files.keys()].sort());
}

describe('links', () => {
  it.each(AWKWARD_FAMILY_NAMES)('are intact in the family "%s"', async (name) => {
    await expectIntactLinks(await renderSite(await createAwkwardTree(name), { maskLiving: false }));
  });

  it('reach every page of lists that have several', async () => {
    const persons = Array.from({ length: 120 }, (_, index) => [
      buildPerson(`same${index}`, 'Ann/Smith', 'f', DECEASED),
      buildPerson(
        `other${index}`,
        `Bob/${'ABC'[index % 3]}name${'x'.repeat(index)}`,
        'm',
        DECEASED,
      ),
    ]);
    const site = await renderSite(await createTreeOf(persons.flat()));
    expect(site.files.has('surnames-page-2.html')).toBe(true);
    await expectIntactLinks(site);
  });

  it('are intact in a generated tree', async () => {
    const { tree } = await importContent(generateGedcom(150, 7));
    const { files } = await renderSite(tree);
    expect((await crawlSite((fileName) => files.get(fileName))).brokenLinks).toEqual([]);
  });

  it('are intact without any section', async () => {
    await expectIntactLinks(await renderSite(await importFamily(), { sections: [] }));
  });

  it('stay the same after a person is added', async () => {
    const tree = await importFamily();
    const [expectedFileName] = findPage((await renderSite(tree)).files, 'Basil Oakley');
    const newPerson = buildPerson('0000', 'Aaron/Oakley', 'm', DECEASED);
    await tree.commitEdit({ label: { textKey: 'test' }, changes: [createRecord(newPerson)] });
    expect(findPage((await renderSite(tree)).files, 'Basil Oakley')[0]).toBe(expectedFileName);
  });
});

describe('privacy', () => {
  it('uploads and renders nothing of hidden and living persons', async () => {
    const { files, upload } = await renderSite(await importFamily());
    expect(upload + [...files].join()).not.toMatch(PRIVATE_DATA_PATTERN);
  });

  it('shows living persons and their pictures when masking is off', async () => {
    const { files } = await renderSite(await importFamily(), { maskLiving: false });
    expect(getPageText(files, 'Lively Youngster')).toContain('Birth 2019 Livelyville');
    expect([...files].join()).toContain('lively-group.jpg');
    expect([...files].join()).not.toMatch(/secret/i);
  });

  it.each([
    ['notes', 'Kept bees'],
    ['sources', 'Folio 7'],
    ['sources', 'Parish register'],
    ['photos', '.jpg'],
    ['places', '"place"'],
    ['statistics', 'lifespans'],
  ])('uploads %s such as %s only with that section', async (section, text) => {
    const tree = await importFamily();
    expect((await renderSite(tree, { sections: [section] })).upload).toContain(text);
    expect((await renderSite(tree, { sections: [] })).upload).not.toContain(text);
  });

  it('never uploads a social security number', async () => {
    expect((await renderSite(await importFamily())).upload).not.toContain('078-05-1120');
  });

  it('refuses a hidden home person', async () => {
    const tree = await createAwkwardTree(AWKWARD_FAMILY_NAMES[0]);
    await expect(renderSite(tree, { homePersonId: HIDDEN_PERSON.id })).rejects.toThrow(
      'site:errors.homePersonHidden',
    );
  });

  it('refuses an empty tree', async () => {
    await expect(renderSite(await createTreeOf([]))).rejects.toThrow('site:errors.nobodyToPublish');
  });

  it('gives a working site when everyone is masked', async () => {
    const site = await renderSite(
      await createTreeOf([buildPerson(ROOT_ID, 'Lively/Youngster', 'f')]),
    );
    await expectIntactLinks(site);
    expect(site.upload).not.toMatch(PRIVATE_DATA_PATTERN);
  });
});

describe('pages', () => {
  it("show a person's names, events, relatives and sources", async () => {
    const text = getPageText((await renderSite(await importFamily())).files, 'Adá Oakley');
    expect(text).toContain('Married name: Ada Birch');
    expect(text).toContain('Birth 3 Mar 1900 York Source 1 Death 1995');
    expect(text).toContain('Parents B Basil Oakley 1870–1940 Children Living');
    expect(text).toContain('Sources Parish register Folio 7');
  });

  it('label half-siblings and adoption', async () => {
    const persons = [ROOT_ID, 'father', 'mother', 'half', 'adoptee'].map((id) =>
      buildPerson(id, id, 'u', { death: 'unknown' }),
    );
    const families = [
      buildFamily(['father', 'mother'], [ROOT_ID]),
      buildFamily(['father'], ['half']),
      buildFamily([ROOT_ID], [['adoptee', 'adopted']]),
    ];
    const { files } = await renderSite(await createTreeOf([...persons, ...families]));
    expect(getPageText(files, ROOT_ID)).toContain('half One parent in common');
    expect(getPageText(files, ROOT_ID)).toContain('adoptee By adoption');
  });

  it('show the crest and the author at home', async () => {
    const tree = await importFamily();
    const settings = await getTreeSettings(tree);
    const changes = [
      createRecord({ kind: 'media', id: 'crest', mediaKind: 'crest', fileKey: 'crest.png' }),
      updateRecord(settings, { ...settings, crestMediaId: 'crest', authorName: 'Cora Quill' }),
    ];
    await tree.commitEdit({ label: { textKey: 'test' }, changes });
    await tree.writeMediaFile('crest.png', Uint8Array.of(1));
    const homePage = (await renderSite(tree)).files.get('index.html');
    expect(homePage).toContain('Compiled by Cora Quill');
    expect(listElements(homePage)).toContainEqual(expect.objectContaining({ alt: 'Family crest' }));
  });

  it('leave out and count a picture that cannot be decoded', async () => {
    const encodePicture = () => Promise.reject(new Error('Cannot decode'));
    const site = await renderSite(await importFamily(), { encodePicture });
    expect(site.summary.unreadablePictureCount).toBe(1);
    await expectIntactLinks(site);
  });

  it("keep users' text as text", async () => {
    const text = `"'></title><marquee>&amp;`;
    const annotations = {
      notes: [{ id: '1', text }],
      citations: [{ id: '1', sourceId: 'source', page: text }],
      media: [{ id: '1', mediaId: 'photo' }],
    };
    const event = {
      id: '1',
      type: 'death',
      customLabel: text,
      description: text,
      placeId: 'place',
      date: { qualifier: 'exact', raw: text },
    };
    const tree = await createTreeOf([
      {
        ...buildPerson(ROOT_ID, '', 'm'),
        ...annotations,
        names: [{ id: '1', given: text, surname: text, nickname: text }],
        events: [event],
      },
      { kind: 'place', id: 'place', name: text, altNames: [{ id: '1', name: text }] },
      { kind: 'source', id: 'source', title: text, author: text, url: 'javascript:void(0)' },
      { kind: 'media', id: 'photo', mediaKind: 'photo', fileKey: 'photo.jpg', caption: text },
    ]);
    await tree.writeMediaFile('photo.jpg', Uint8Array.of(1));
    const site = await renderSite(tree, { title: text });
    expect([...site.files].join()).toContain('&lt;marquee&gt;&amp;amp;');
    expect([...site.files].join()).not.toMatch(/<marquee|"'/);
    await expectIntactLinks(site);
  });
});
