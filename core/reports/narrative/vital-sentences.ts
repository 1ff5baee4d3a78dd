import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import { getAge } from '../../dates/age';
import { getPreferredEvent, type EventType, type LifeEvent } from '../../model/event';
import { CHILD_RELATIONS, type ChildRelation } from '../../model/family';
import { formatName, getBirthName } from '../../model/names';
import type { Person } from '../../model/person';
import { THRESHOLDS } from '../../plausibility/rules';
import type { Inline } from '../document';
import { hasText } from '../rich-text';
import type { Narrator } from './narrator';

/** An age that is uncertain by more years than this is not mentioned. */
const MAX_AGE_UNCERTAINTY = 6;
/** Some programs export the age as the description of a death. */
const AGE_ONLY_DESCRIPTION = /^age( at death)?:? \d+$/i;

/** Returns the preferred event of the first of `types` that has a date or a place. */
function findDescribedEvent(
  { context }: Narrator,
  person: Person,
  ...types: EventType[]
): LifeEvent | undefined {
  return types
    .map((type) => getPreferredEvent(person, type))
    .find(
      (event) =>
        event?.date?.y !== undefined || event?.date?.raw || context.records.getPlace(event),
    );
}

function listParentsByRelation(
  narrator: Narrator,
  person: Person,
): Partial<Record<ChildRelation, Inline[]>> {
  const edgesByRelation = groupBy(narrator.graph.getParents(person.id), ({ relation }) => relation);
  return Object.fromEntries(
    Object.entries(edgesByRelation).map(([relation, edges]) => {
      const names = uniq(edges.map(({ parent }) => parent.id)).map((id) =>
        narrator.getFullName(id),
      );
      const isAgent = relation === 'adopted' || relation === 'foster';
      return [relation, narrator.sentences.joinList(names, isAgent ? undefined : 'genitive')];
    }),
  );
}

/** Tells of the birth, the parents and the baptism. */
export function narrateOrigin(
  narrator: Narrator,
  person: Person,
  { omitsParents = false } = {},
): void {
  const parentsByRelation = omitsParents ? {} : listParentsByRelation(narrator, person);
  const baptism = findDescribedEvent(narrator, person, 'baptism', 'christening');
  const first =
    getPreferredEvent(person, 'stillbirth') ??
    findDescribedEvent(narrator, person, 'birth') ??
    baptism;

  if (first) {
    const values = { ...narrator.describeCircumstances(first), parents: parentsByRelation.birth };
    narrator.addSentenceAbout(person, first === baptism ? 'baptism' : first.type, values, {
      cited: [first],
      details: first.description,
    });
  } else if (parentsByRelation.birth) {
    narrator.addSentenceAbout(person, narrator.selectTense('childOf', person.id), {
      parents: parentsByRelation.birth,
    });
  }
  if (baptism && baptism !== first)
    narrator.addSentenceAbout(person, 'baptism', narrator.describeCircumstances(baptism, first), {
      cited: [baptism],
      details: baptism.description,
    });
  for (const relation of CHILD_RELATIONS) {
    const parents = relation === 'birth' ? undefined : parentsByRelation[relation];
    if (parents)
      narrator.addSentenceAbout(person, narrator.selectTense(`raisedBy.${relation}`, person.id), {
        parents,
      });
  }
}

export function narrateOtherNames(narrator: Narrator, person: Person): void {
  const birthName = formatName(getBirthName(person));
  const otherNames = person.names.filter((name) => formatName(name) !== birthName);
  const names = narrator.sentences.joinList(
    uniq([...person.names.map(({ nickname }) => nickname), ...otherNames.map(formatName)]),
  );
  if (hasText(names))
    narrator.addSentenceAbout(
      person,
      narrator.selectTense('otherNames', person.id),
      { names },
      { cited: otherNames },
    );
}

function writeAgeAtDeath({ sentences }: Narrator, person: Person, death: LifeEvent): Inline[] {
  const age = getAge(getPreferredEvent(person, 'birth')?.date, death.date);
  if (age?.years === undefined || age.years > THRESHOLDS.maxAge) return [];
  if (age.maxYears === 0) return sentences.fillTemplate('age.infant');
  if (age.years === 0 || age.maxYears - age.minYears > MAX_AGE_UNCERTAINTY) return [];
  const key = age.minYears === age.maxYears ? 'age.exact' : 'age.about';
  return sentences.fillTemplate(
    key,
    { years: sentences.spellNumber(age.years) },
    { count: age.years },
  );
}

/** Tells of the death and the burial or cremation, in one sentence where no description intervenes. */
export function narrateDeath(narrator: Narrator, person: Person): void {
  const { sentences } = narrator;
  const death = findDescribedEvent(narrator, person, 'death');
  const funeral = findDescribedEvent(narrator, person, 'burial', 'cremation');
  const cause = getPreferredEvent(person, 'death')?.cause;
  const age = death ? writeAgeAtDeath(narrator, person, death) : [];
  const details =
    hasText(age) && AGE_ONLY_DESCRIPTION.test(death?.description ?? '')
      ? undefined
      : death?.description;
  const isJoined = death && !details && !cause;
  const variant = { context: person.sex };

  if (death) {
    const values = {
      subject: narrator.referTo(person),
      ...narrator.describeCircumstances(death),
      age,
    };
    const first = sentences.fillTemplate('death', values, variant);
    if (funeral && isJoined) {
      const second = sentences.fillTemplate(
        funeral.type,
        narrator.describeCircumstances(funeral, death),
        variant,
      );
      narrator.addSentence(sentences.fillTemplate('clauses', { first, second }), {
        cited: [death, funeral],
        details: funeral.description,
      });
    } else {
      narrator.addSentence(first, { cited: [death], details });
    }
  }
  if (cause) narrator.addSentence(sentences.fillTemplate('cause', { cause }));
  if (funeral && !isJoined)
    narrator.addSentenceAbout(person, funeral.type, narrator.describeCircumstances(funeral), {
      cited: [funeral],
      details: funeral.description,
    });
}
