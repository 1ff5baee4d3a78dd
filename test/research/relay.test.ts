import { createJob, JobCancelledError } from '@kinbough/core/jobs/job';
import { GET_RECORD, GET_RECORD_HINTS, SEARCH_RECORDS } from '@kinbough/core/protocol/research';
import { ARTHUR_ID, NORA_ID } from '@kinbough/dev/records/sample-population';
import { startRecordsStandIn } from '@kinbough/dev/records/stand-in';
import { describe, expect, it, onTestFinished } from 'vitest';
import { setUpRecordsFixture } from './fixture';

const fixture = setUpRecordsFixture();

const searchRecords = (terms, options) =>
  fixture.backend.callEndpoint(SEARCH_RECORDS, { person: JSON.stringify(terms), ...options });
const getRecord = (externalId = ARTHUR_ID) =>
  fixture.backend.callEndpoint(GET_RECORD, { externalId });
const createThrottle = (seconds) => ({
  status: 429,
  headers: { 'Retry-After': String(seconds), 'Content-Type': 'application/xml' },
  body: '<error/>',
});

describe('search', () => {
  it('sends terms as text, and years in formal form', async () => {
    await searchRecords({ givenName: 'Inês', surname: 'A&count=1', birthYear: 901 });
    expect(fixture.state.requestUrls).toEqual([
      '/platform/tree/search?q.givenName=In%C3%AAs&q.surname=A%26count%3D1&q.birthLikeDate.from=%2B0899&q.birthLikeDate.to=%2B0903&offset=0&count=20',
    ]);
  });

  it('tells a hit from its relatives', async () => {
    const { matches } = await searchRecords({ surname: 'Alder', birthYear: 1912, deathYear: 1988 });
    expect(matches[0]).toMatchObject({
      person: { externalId: ARTHUR_ID },
      parents: [{ person: { sex: 'm' } }, { person: { sex: 'f' } }],
      unions: [{ partner: { externalId: NORA_ID } }],
    });
  });

  it('pages until the last match', async () => {
    expect((await searchRecords({ surname: 'Alder' }, { offset: 20 })).nextOffset).toBe(40);
    expect((await searchRecords({ surname: 'Alder' }, { offset: 40 })).nextOffset).toBeUndefined();
  });

  it('narrows only when strict', async () => {
    const terms = { surname: 'Quinlan', birthYear: 1916 };
    expect((await searchRecords(terms, { isStrict: false })).totalCount).toBe(3);
    expect((await searchRecords(terms, { isStrict: true })).totalCount).toBe(1);
  });

  it('reads status 204 as no matches', async () => {
    expect(await searchRecords({ surname: 'Nobody' })).toEqual({ matches: [], totalCount: 0 });
  });

  it.each(['{', '{}', 'null', '{"surname":"A","birthYear":"x"}'])('refuses %s', async (person) => {
    await expect(fixture.backend.callEndpoint(SEARCH_RECORDS, { person })).rejects.toThrow(
      'invalidRequest',
    );
  });

  it('logs no search term', async () => {
    fixture.state.scriptedReplies.push({ status: 500 });
    await expect(searchRecords({ surname: 'Secretname' })).rejects.toThrow('unavailable');
    expect(fixture.server.logLines.join()).not.toContain('Secretname');
  });
});

describe('reading a person', () => {
  it('follows a merge, and still gets the relatives', async () => {
    fixture.state.population.survivorIds.set('OLD-1', 'OLD-2').set('OLD-2', ARTHUR_ID);
    const record = await getRecord('OLD-1');
    expect(record.person.externalId).toBe(ARTHUR_ID);
    expect(record.parents).toHaveLength(2);
  });

  it('does not follow a redirect to another origin', async () => {
    const otherService = await startRecordsStandIn();
    onTestFinished(otherService.close);
    const Location = `${otherService.settings.apiUrl}/platform/users/current`;
    fixture.state.scriptedReplies.push({ status: 307, headers: { Location } });
    await expect(getRecord()).rejects.toThrow('unavailable');
    expect(otherService.state.requestUrls).toEqual([]);
  });

  it.each([
    [{ status: 204 }, 'personMissing'],
    [{ status: 403 }, 'notPermitted'],
    [{ status: 404 }, 'personMissing'],
    [{ status: 410, body: JSON.stringify({ persons: [{ id: ARTHUR_ID }] }) }, 'personDeleted'],
    [{ status: 503, headers: { 'Retry-After': '5' } }, 'throttled'],
    [{ status: 503 }, 'unavailable'],
    [{ status: 200, body: '<html>' }, 'unavailable'],
  ])('reports %j as %s', async (reply, errorCode) => {
    fixture.state.scriptedReplies.push(reply);
    await expect(getRecord()).rejects.toThrow(`research:errors.${errorCode}`);
  });

  it('returns a long wait to the device instead of holding the request', async () => {
    fixture.state.scriptedReplies.push(createThrottle(410));
    await expect(getRecord()).rejects.toMatchObject({ params: { waitSeconds: 410, count: 7 } });
  });

  it('reads status 204 as no hints', async () => {
    const hints = await fixture.backend.callEndpoint(GET_RECORD_HINTS, { externalId: NORA_ID });
    expect(hints).toEqual([]);
  });
});

describe('fetching ancestors', () => {
  it.each([
    [1, 3],
    [8, 39],
    [9, 41],
    [12, 47],
  ])('gets %i generations, without the spouse', async (generationCount, personCount) => {
    const { persons, parentLinks } = await fixture.fetchAncestors(generationCount);
    expect([persons.length, parentLinks.length]).toEqual([personCount, personCount - 1]);
  });

  it('skips a branch that was deleted between two calls', async () => {
    fixture.state.scriptedReplies.push(undefined, { status: 410 });
    expect((await fixture.fetchAncestors(9)).persons).toHaveLength(17);
  });

  it('carries on after a throttling wait', async () => {
    const waits = [];
    fixture.state.scriptedReplies.push(createThrottle(1));
    const { persons } = await fixture.fetchAncestors(1, { onWait: (wait) => waits.push(wait) });
    expect(persons).toHaveLength(3);
    expect([waits[0], waits.at(-1)]).toEqual([1, 0]);
  });

  it('can be cancelled during a wait', async () => {
    const controller = new AbortController();
    fixture.state.scriptedReplies.push(createThrottle(410));
    const download = fixture.fetchAncestors(1, {
      job: createJob({ signal: controller.signal }),
      onWait: () => controller.abort(),
    });
    await expect(download).rejects.toThrow(JobCancelledError);
  });
});
