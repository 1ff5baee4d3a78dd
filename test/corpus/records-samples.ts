import { deepStrictEqual, ok } from 'node:assert';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { GedcomxClient } from '@kinbough/backend/research/gedcomx-client';
import { ServiceHttp } from '@kinbough/backend/research/service-http';
import { convertToIsoDate } from '@kinbough/core/dates/iso-date';
import { formatName } from '@kinbough/core/model/names';
import type { GedcomxDocument, GedcomxFeed } from '@kinbough/core/research/gedcomx/document';
import type { RemotePerson } from '@kinbough/core/research/remote-records';
import { startRecordsStandIn } from '@kinbough/dev/records/stand-in';

type ReplyCheck = (client: GedcomxClient, reply: GedcomxDocument & GedcomxFeed) => Promise<void>;

/** Compares a person as read with the service's own `display` summary, whose texts the client ignores. */
function checkPerson(person: RemotePerson, { persons }: GedcomxDocument): void {
  const recorded = persons?.find(({ id }) => id === person.externalId);
  ok(recorded, `Person ${person.externalId} is not in the reply`);
  const display: Record<string, string | undefined> = { ...recorded.display };
  deepStrictEqual(
    [formatName(person.names[0]), person.sex, person.events.length],
    [display.name, display.gender?.[0].toLowerCase(), recorded.facts?.length ?? 0],
  );
  for (const type of ['birth', 'death'].filter((name) => display[`${name}Date`])) {
    const date = person.events.find((event) => event.type === type)?.date;
    const expected = new Date(`${display[`${type}Date`]} UTC`).toISOString().slice(0, 10);
    deepStrictEqual(date && convertToIsoDate(date), expected);
  }
}

function getFirstId({ persons }: GedcomxDocument): string {
  return persons?.[0].id ?? '';
}

const checkSearch: ReplyCheck = async (client, { entries = [], results }) => {
  const { matches, totalCount } = await client.searchPersons({ surname: 'Any' });
  deepStrictEqual([matches.length, totalCount], [entries.length, results]);
  for (const { person, parents, unions } of matches) {
    const document = entries.find(({ id }) => id === person.externalId)?.content?.gedcomx ?? {};
    checkPerson(person, document);
    deepStrictEqual(parents.length, 2);
    for (const parent of parents) checkPerson(parent.person, document);
    for (const { partner } of unions) checkPerson(partner, document);
  }
};

const checkAncestry: ReplyCheck = async (client, reply) => {
  const { persons, parentLinks, couples } = await client.getAncestry(getFirstId(reply), 3);
  const numbers = reply.persons?.map(({ display }) => Number(display?.ascendancyNumber)) ?? [];
  const linkCount = numbers.filter((number) => numbers.includes(Math.floor(number / 2))).length;
  deepStrictEqual(
    [persons.length, parentLinks.length, couples.length],
    [numbers.length, linkCount, reply.relationships?.length ?? 0],
  );
  for (const person of persons) checkPerson(person, reply);
};

const checkPersonRead: ReplyCheck = async (client, reply) => {
  const { person, sources } = await client.getRecord(getFirstId(reply));
  checkPerson(person, reply);
  deepStrictEqual(sources, []);
};

const checkSources: ReplyCheck = async (client, reply) => {
  const { sources } = await client.getRecord(getFirstId(reply));
  deepStrictEqual(
    sources.map(({ title, note }) => [title, note]),
    reply.sourceDescriptions?.map(({ titles, notes }) => [titles?.[0].value, notes?.[0].text]),
  );
};

const checkHints: ReplyCheck = async (client, { entries }) => {
  const hints = await client.getHints('ANY');
  deepStrictEqual(hints.map(({ url }) => url).sort(), entries?.map(({ id }) => id).sort());
};

const CHECKS_BY_FILE_NAME: Record<string, ReplyCheck | undefined> = {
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
export async function checkRecordsSamples(
  directory: string,
  reportFailure: (subject: string, message: string) => void,
): Promise<void> {
  const { state, settings, close } = await startRecordsStandIn();
  for (const fileName of (await readdir(directory)).filter((name) => name.endsWith('.json'))) {
    const reply = { status: 200, body: await readFile(join(directory, fileName), 'utf8') };
    const client = new GedcomxClient(new ServiceHttp(console), settings.apiUrl, 'token');
    // Reading a record takes two requests: one for the person and one for the sources.
    state.scriptedReplies = [reply, reply];
    try {
      const checkReply = CHECKS_BY_FILE_NAME[fileName];
      ok(checkReply, 'No check is defined for this file');
      await checkReply(client, JSON.parse(reply.body));
      console.log(`${fileName}: read by the records client`);
    } catch (error) {
      reportFailure(fileName, String(error));
    }
  }
  await close();
}
