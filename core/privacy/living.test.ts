import { buildFamily, buildPerson, createTreeOf } from '@kinbough/test/support/awkward-families';
import { expect, test, vi } from 'vitest';
import { convertTimeToDay } from '../dates/day-range';
import { isLiving, isPersonLiving } from './living';

const TODAY = convertTimeToDay(Date.UTC(2027, 0, 8));

const createPerson = (id, dates = {}) => buildPerson(id, `${id}/Test`, 'u', dates);

async function getLivingStatus(...records) {
  const tree = await createTreeOf(records);
  return isLiving(await tree.getGraph(), 'subject', TODAY);
}

test.each([
  [{}, true],
  [{ birth: '1990' }, true],
  [{ birth: '9 JAN 1927' }, true],
  [{ birth: '7 JAN 1927' }, false],
  [{ birth: 'ABT 1926' }, true],
  [{ birth: 'BEF 1900' }, false],
  [{ birth: 'BEF 1990' }, true],
  [{ birth: 'AFT 1920' }, true],
  [{ birth: 'AFT 1700' }, false],
  [{ baptism: '1850' }, false],
  [{ birth: '1990', death: '' }, false],
  [{ burial: '' }, false],
  [{ cremation: '' }, false],
  [{ probate: '' }, false],
  [{ census: '1881' }, false],
  [{ residence: '1975' }, true],
  [{ birth: '1990', residence: '1890' }, true],
])('a person with the events %o is living: %s', async (dates, expected) => {
  expect(await getLivingStatus(createPerson('subject', dates))).toBe(expected);
});

test.each([
  [{ death: '1900' }, true],
  [{ birth: '2000' }, false],
])("the user's setting overrides %o", async (dates, living) => {
  expect(await getLivingStatus({ ...createPerson('subject', dates), living })).toBe(living);
});

test.each([
  ['child', { birth: '1930' }, false],
  ['child', { birth: '1960' }, true],
  ['parent', { birth: '1850' }, false],
  ['parent', { birth: '1900' }, true],
  ['parent', { birth: '1890', death: '1917' }, false],
  ['partner', { birth: '1880' }, false],
  ['partner', { birth: '1920', death: '1990' }, true],
  ['sibling', { birth: '1880' }, false],
  ['sibling', { birth: '1920' }, true],
])('an undated person whose %s has %o is living: %s', async (relation, dates, expected) => {
  const family = {
    child: buildFamily(['subject'], ['relative']),
    parent: buildFamily(['relative'], ['subject']),
    partner: buildFamily(['subject', 'relative']),
    sibling: buildFamily([], ['subject', 'relative']),
  }[relation];
  expect(
    await getLivingStatus(createPerson('subject'), createPerson('relative', dates), family),
  ).toBe(expected);
});

test('a marriage long ago means dead', async () => {
  const family = buildFamily(['subject'], [], { marriage: '1935' });
  expect(await getLivingStatus(createPerson('subject'), family)).toBe(false);
});

test('a date carries through undated generations', async () => {
  const status = await getLivingStatus(
    createPerson('subject'),
    createPerson('child'),
    createPerson('grandchild', { birth: '1900' }),
    buildFamily(['subject'], ['child']),
    buildFamily(['child'], ['grandchild']),
  );
  expect(status).toBe(false);
});

test('living wins when close relatives disagree', async () => {
  const status = await getLivingStatus(
    createPerson('subject'),
    createPerson('partner', { birth: '1890' }),
    createPerson('child', { birth: '2010' }),
    buildFamily(['subject', 'partner'], ['child']),
  );
  expect(status).toBe(true);
});

test('an undated loop of ancestors ends as living', async () => {
  const status = await getLivingStatus(
    createPerson('subject'),
    createPerson('other'),
    buildFamily(['subject'], ['other']),
    buildFamily(['other'], ['subject']),
  );
  expect(status).toBe(true);
});

test("isPersonLiving does not load the graph when the person's record decides", async () => {
  const reader = { getGraph: vi.fn() };
  expect(await isPersonLiving(reader, createPerson('subject', { birth: '1800' }), TODAY)).toBe(
    false,
  );
  expect(reader.getGraph).not.toHaveBeenCalled();
});
