import { deepStrictEqual } from 'node:assert';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { GedcomxClient } from '@kinbough/backend/research/gedcomx-client';
import { ServiceHttp } from '@kinbough/backend/research/service-http';
import { convertToIsoDate } from '@kinbough/core/dates/iso-date';
import { formatName } from '@kinbough/core/model/names';
import { startRecordsStandIn } from '@kinbough/dev/records/stand-in';
import { formatISO, parse } from 'date-fns';

/** Compares a person as read with the service's own `display` summary, which the client does not use. */
function checkPerson({ externalId, names, sex, events }, recordedPersons) {
  const { display, facts = [] } = recordedPersons.find(({ id }) => id === externalId);
  deepStrictEqual(
    [formatName(names[0]), sex, events.length],
    [display.name, display.gender[0].toLowerCase(), facts.length],
  );
  for (const type of ['birth', 'death'].filter((name) => display[`${name}Date`])) {
    const { date } = events.find((event) => event.type === type);
    const expectedDate = parse(display[`${type}Date`], 'd MMMM yyyy', 0);
    deepStrictEqual(convertToIsoDate(date), formatISO(expectedDate, { representation: 'date' }));
  }
}

async function checkSearch(client, { entries, results }) {
  const { matches, totalCount } = await client.searchPersons({ surname: 'Any' });
  deepStrictEqual([matches.length, totalCount], [entries.length, results]);
  for (const { person, parents, unions } of matches) {
    const { persons } = entries.find(({ id }) => id === person.externalId).content.gedcomx;
    const relatives = [
      ...parents.map((parent) => parent.person),
      ...unions.map(({ partner }) => partner),
    ];
    deepStrictEqual(parents.length, 2);
    for (const remote of [person, ...relatives]) checkPerson(remote, persons);
  }
}

async function checkAncestry(client, { persons, relationships = [] }) {
  const ancestry = await client.getAncestry(persons[0].id, 3);
  const numbers = persons.map(({ display }) => Number(display.ascendancyNumber));
  const linkCount = numbers.filter((number) => numbers.includes(Math.floor(number / 2))).length;
  deepStrictEqual(
    [ancestry.persons.length, ancestry.parentLinks.length, ancestry.couples.length],
    [persons.length, linkCount, relationships.length],
  );
  for (const person of ancestry.persons) checkPerson(person, persons);
}

async function checkPersonRead(client, { persons }, scriptedReplies) {
  scriptedReplies.push({ status: 204 });
  checkPerson((await client.getRecord(persons[0].id)).person, persons);
}

async function checkSources(client, { persons, sourceDescriptions }, scriptedReplies) {
  // The client reads the person first, and this reply holds that person too.
  scriptedReplies.push(scriptedReplies[0]);
  const { sources } = await client.getRecord(persons[0].id);
  deepStrictEqual(
    sources.map(({ title, note }) => [title, note]),
    sourceDescriptions.map(({ titles, notes }) => [titles[0].value, notes[0].text]),
  );
}

async function checkHints(client, { entries }) {
  const hints = await client.getHints('ANY');
  deepStrictEqual(hints.map(({ url }) => url).sort(), entries.map(({ id }) => id).sort());
}

const CHECKS_BY_FILE_NAME = {
  'search.json': checkSearch,
  'matches.json': checkSearch,
  'person.json': checkPersonRead,
  'person-sources.json': checkSources,
  'ancestry.json': checkAncestry,
  'ancestry-details.json': checkAncestry,
  'ancestry-spouse-marriage.json': checkAncestry,
  'record-hints.json': checkHints,
};

/** Replays each recorded reply in `directory` to the backend's client over HTTP, on loopback. */
export async function checkRecordsSamples(directory, reportFailure) {
  const { state, settings, close } = await startRecordsStandIn();
  for (const fileName of (await readdir(directory)).filter((name) => name.endsWith('.json'))) {
    const body = await readFile(join(directory, fileName), 'utf8');
    const client = new GedcomxClient(new ServiceHttp(console), settings.apiUrl, 'token');
    state.scriptedReplies = [{ status: 200, body }];
    try {
      const checkReply = CHECKS_BY_FILE_NAME[fileName];
      if (!checkReply) throw new Error('No check is defined for this file');
      await checkReply(client, JSON.parse(body), state.scriptedReplies);
      console.log(`${fileName}: read by the records client`);
    } catch (error) {
      reportFailure(fileName, String(error));
    }
  }
  await close();
}
