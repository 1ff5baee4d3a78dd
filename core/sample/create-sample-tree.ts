import memoize from 'lodash/memoize';
import { parseDate } from '../dates/parse-date';
import type { Translate } from '../i18n/locale';
import type { LifeEvent } from '../model/event';
import type { Family } from '../model/family';
import type { Person } from '../model/person';
import type { Place } from '../model/place';
import type { TreeRecord } from '../model/record';
import { TREE_SETTINGS_ID } from '../model/tree-settings';
import type { Store } from '../store/store';
import type { Tree } from '../store/tree';
import {
  SAMPLE_FAMILIES,
  SAMPLE_HOME_PERSON,
  SAMPLE_PERSONS,
  SAMPLE_PLACES,
  type SampleEvent,
  type SampleFamily,
  type SamplePerson,
} from './sample-family';

/** Identifies the sample among new trees, which keeps it out of the cloud. */
export const SAMPLE_TREE_LABEL = { textKey: 'store:treeCreated' };

/** Returns the record id for a key of the sample data. */
type GetId = (key: string) => string;

function buildEvents(events: SampleEvent[], getId: GetId): LifeEvent[] {
  return events.map(([type, date, place], index) => ({
    id: String(index + 1),
    type,
    date: parseDate(date),
    placeId: place && getId(place),
    citations:
      place === 'whitby' ? [{ id: '1', sourceId: getId('register'), quality: 3 }] : undefined,
  }));
}

function buildPerson(
  given: string,
  { surname, sex, events, occupationKey }: SamplePerson,
  getId: GetId,
  t: Translate,
): Person {
  const person: Person = {
    kind: 'person',
    id: getId(given),
    sex,
    names: [{ id: '1', given, surname }],
    events: buildEvents(events, getId),
  };
  if (occupationKey) {
    person.events.push({
      id: String(events.length + 1),
      type: 'occupation',
      description: t(`sample:occupations.${occupationKey}`),
    });
  }
  return person;
}

function buildFamily({ partners, events, children }: SampleFamily, getId: GetId): Family {
  return {
    kind: 'family',
    id: getId(partners.join('+')),
    type: 'married',
    partner1Id: getId(partners[0]),
    partner2Id: getId(partners[1]),
    events: buildEvents(events, getId),
    children: Object.entries(children).map(([given, relation], order) => ({
      id: getId(given),
      childId: getId(given),
      order,
      relToP1: relation,
      relToP2: relation,
    })),
  };
}

function buildRecords(getId: GetId, t: Translate): TreeRecord[] {
  return [
    {
      kind: 'settings',
      id: TREE_SETTINGS_ID,
      name: t('sample:treeName'),
      homePersonId: getId(SAMPLE_HOME_PERSON),
    },
    ...Object.entries(SAMPLE_PERSONS).map(([given, person]) =>
      buildPerson(given, person, getId, t),
    ),
    ...SAMPLE_FAMILIES.map((family) => buildFamily(family, getId)),
    ...Object.entries(SAMPLE_PLACES).map(([key, { name, countryCode, lat, lng }]): Place => ({
      kind: 'place',
      id: getId(key),
      name,
      countryCode,
      coordinates: { lat, lng },
    })),
    { kind: 'source', id: getId('register'), title: t('sample:sourceTitle') },
    {
      kind: 'todo',
      id: getId('todo'),
      title: t('sample:todoTitle'),
      priority: 'high',
      status: 'open',
      personId: getId('Duarte'),
    },
  ];
}

/** Creates the editable family that Welcome offers to first-time users. */
export function createSampleTree(store: Store, t: Translate): Promise<Tree> {
  const getId = memoize<GetId>(store.context.ids.createUuidSequence());
  return store.buildTree(SAMPLE_TREE_LABEL, (writer) =>
    writer.writeRecords(buildRecords(getId, t)),
  );
}
