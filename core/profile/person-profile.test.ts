import {
  AWKWARD_FAMILIES,
  buildFamily,
  buildPerson,
  ROOT_ID,
} from '@kinbough/test/support/awkward-families';
import { createTreeWith } from '@kinbough/test/support/edited-trees';
import { describe, expect, it, vi } from 'vitest';
import { getEventPlaceName, loadPersonProfile } from './person-profile';
import { buildTimeline } from './timeline';

const root = buildPerson(ROOT_ID, 'Robert/Root', 'm', { birth: '3 Mar 1850' });

async function loadRootProfile(records) {
  return loadPersonProfile(await createTreeWith(records), ROOT_ID);
}

function getSiblingKinds({ siblings }) {
  return Object.fromEntries(siblings.map(({ person, kind }) => [person.id, kind]));
}

describe('loadPersonProfile', () => {
  it.each(Object.entries(AWKWARD_FAMILIES))('opens %s without the graph', async (_, records) => {
    const tree = await createTreeWith(records);
    const getGraph = vi.spyOn(tree, 'getGraph');
    expect((await loadPersonProfile(tree, ROOT_ID)).person.id).toBe(ROOT_ID);
    expect(getGraph).not.toHaveBeenCalled();
  });

  it('tells full siblings from half-siblings', async () => {
    const profile = await loadRootProfile(AWKWARD_FAMILIES['half-siblings']);
    expect(getSiblingKinds(profile)).toEqual({
      sister: 'full',
      'paternal-half': 'half',
      'maternal-half': 'half',
    });
  });

  it('names a sibling who shares no birth parent by the link', async () => {
    const profile = await loadRootProfile([
      root,
      buildPerson('adopted', 'Ada/Root', 'f'),
      buildPerson('step', 'Stu/Other', 'm'),
      buildFamily(['father', 'mother'], [ROOT_ID, ['adopted', 'adopted']]),
      buildFamily(['father'], [['step', 'step']]),
    ]);
    expect(getSiblingKinds(profile)).toEqual({ adopted: 'adopted', step: 'step' });
  });

  it('lists the events that the person witnessed', async () => {
    const participants = [{ id: '1', role: 'godparent', personId: ROOT_ID }];
    const godchild = {
      ...buildPerson('ana', 'Ana/Test', 'f'),
      events: [{ id: '1', type: 'baptism', participants }],
    };
    const profile = await loadRootProfile([root, godchild]);
    expect(profile.participations).toMatchObject([
      { owner: { id: 'ana' }, participant: { role: 'godparent' } },
    ]);
  });

  it('names a place as it was called in the year of the event', async () => {
    const place = {
      kind: 'place',
      id: 'york',
      name: 'Oslo',
      altNames: [{ id: '1', name: 'Christiania', fromYear: 1624, toYear: 1924 }],
    };
    const profile = await loadRootProfile([root, place]);
    expect(getEventPlaceName(profile, profile.timeline[0].event)).toBe('Christiania');
  });

  it('omits the empty parts of a place name', async () => {
    const place = { kind: 'place', id: 'york', name: 'Dallas, , TX,USA' };
    const profile = await loadRootProfile([root, place]);
    expect(getEventPlaceName(profile, profile.timeline[0].event)).toBe('Dallas, TX, USA');
  });
});

describe('buildTimeline', () => {
  it('keeps vague and undated events in their stage of life', () => {
    const person = buildPerson('ana', 'Ana/Test', 'f', {
      burial: '1901',
      death: '5 May 1901',
      occupation: '',
      baptism: '1850',
      birth: '3 Mar 1850',
    });
    const timeline = buildTimeline(person, [buildFamily(['ben', 'ana'], [], { marriage: '1875' })]);
    expect(timeline.map(({ event }) => event.type)).toEqual([
      'birth',
      'baptism',
      'marriage',
      'occupation',
      'death',
      'burial',
    ]);
  });

  it('gives the age at an event of a union', () => {
    const [, marriage] = buildTimeline(root, [
      buildFamily([ROOT_ID], [], { marriage: '2 Mar 1875' }),
    ]);
    expect(marriage.age).toMatchObject({ minYears: 24, maxYears: 24 });
  });

  it('marks the preferred one of alternative events', () => {
    const events = [
      { id: '1', type: 'birth' },
      { id: '2', type: 'birth' },
    ];
    const timeline = buildTimeline(
      { ...root, events, preferredEvents: [{ id: 'birth', eventId: '2' }] },
      [],
    );
    expect(timeline.map(({ preference }) => preference)).toEqual(['alternative', 'preferred']);
  });
});
