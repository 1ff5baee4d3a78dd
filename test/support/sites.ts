import { createLocale } from '@kinbough/core/i18n/locale';
import { createJob } from '@kinbough/core/jobs/job';
import { createExportableTree } from '@kinbough/core/privacy/exportable-tree';
import { buildSite } from '@kinbough/core/site/build/build-site';
import { SITE_SECTIONS } from '@kinbough/core/site/site-format';
import { buildGedcom, importContent } from '@kinbough/dev/node/gedcom-text';
import { MemorySite } from '@kinbough/dev/node/memory-site';
import { strToU8, zipSync } from 'fflate';
import { parse } from 'parse5';

const JPEG_SIGNATURE = Buffer.of(0xff, 0xd8, 0xff);

/** Matches every name, date, place, source and picture of the hidden and the living person in `importFamily`. */
export const PRIVATE_DATA_PATTERN = /secret|lively|youngster|\b(2019|1877)\b/i;

const GEDCOM = buildGedcom(`
  0 @I1@ INDI | 1 NAME Adá /Oakley/ | 1 NAME Ada /Birch/ | 2 TYPE married | 1 SEX F
  1 BIRT | 2 DATE 3 MAR 1900 | 2 PLAC York | 2 SOUR @S1@ | 3 PAGE Folio 7 | 1 DEAT | 2 DATE 1995
  1 SSN 078-05-1120 | 1 NOTE Kept bees with Lively Youngster and Secreta Secretson.
  1 OBJE | 2 FILE ada.jpg | 2 TITL In the orchard | 1 OBJE | 2 FILE lively-group.jpg | 1 OBJE @M1@
  0 @I2@ INDI | 1 NAME Basil /Oakley/ | 1 SEX M | 1 BIRT | 2 DATE 1870 | 1 DEAT | 2 DATE 1940
  0 @I3@ INDI | 1 NAME Lively /Youngster/ | 1 BIRT | 2 DATE 2019 | 2 PLAC Livelyville | 2 SOUR @S2@
  1 OBJE | 2 FILE lively.jpg | 1 OBJE | 2 FILE lively-group.jpg
  0 @I4@ INDI | 1 NAME Secreta /Secretson/ | 1 RESN confidential | 1 DEAT Y
  1 BIRT | 2 DATE 1877 | 2 PLAC Secretburg | 1 OBJE @M1@
  0 @F1@ FAM | 1 HUSB @I2@ | 1 WIFE @I4@ | 1 CHIL @I1@
  0 @F2@ FAM | 1 WIFE @I1@ | 1 CHIL @I3@
  0 @M1@ OBJE | 1 FILE secret-group.jpg
  0 @S1@ SOUR | 1 TITL Parish register
  0 @S2@ SOUR | 1 TITL Lively papers`);

/** Each picture's content is its original file name. */
export async function importFamily() {
  const entries = { 'gedcom.ged': strToU8(GEDCOM) };
  for (const [fileName] of GEDCOM.matchAll(/\S+\.jpg/g)) entries[fileName] = strToU8(fileName);
  return (await importContent(zipSync(entries))).tree;
}

/** Keeps the content readable, so that a test can tell which picture was published. */
export async function encodeFakePicture(bytes) {
  return { bytes: Buffer.concat([JPEG_SIGNATURE, bytes]), mimeType: 'image/jpeg' };
}

/** Returns a site's files as text, and the JSON of all that the device would upload. */
export async function renderSite(tree, { maskLiving = true, ...options } = {}) {
  const files = new Map();
  const site = new MemorySite((fileName, content) => files.set(fileName, content.toString()));
  const exportableTree = await createExportableTree(tree, { locale: createLocale(), maskLiving });
  const defaults = {
    title: 'Our family',
    sections: SITE_SECTIONS,
    encodePicture: encodeFakePicture,
  };
  const summary = await buildSite(exportableTree, { ...defaults, ...options }, site, createJob());
  await site.writePages();
  const upload = JSON.stringify([...site.recordsByKind.values()].map((records) => [...records]));
  return { files, upload, summary };
}

export function listElements(page) {
  const collectElements = ({ tagName, attrs = [], childNodes = [] }) => [
    { tagName, ...Object.fromEntries(attrs.map(({ name, value }) => [name, value])) },
    ...childNodes.flatMap(collectElements),
  ];
  return collectElements(parse(page));
}

/** Follows every link, picture and form from the home page. `readFile` returns undefined for a missing file. */
export async function crawlSite(readFile) {
  const files = new Map();
  const brokenLinks = [];
  const links = new Set(['index.html']);
  for (const link of links) {
    const [fileName, anchor] = link.split('#');
    const isNew = !files.has(fileName);
    if (isNew) files.set(fileName, await readFile(fileName));
    const content = files.get(fileName);
    if (content === undefined || (anchor && !content.includes(`id="${anchor}"`)))
      brokenLinks.push(link);
    if (!isNew || !content || !fileName.endsWith('.html')) continue;
    for (const { href, src, action } of listElements(content)) {
      const target = href ?? src ?? action;
      if (target) links.add(target.startsWith('#') ? fileName + target : target);
    }
  }
  return { files, brokenLinks };
}
