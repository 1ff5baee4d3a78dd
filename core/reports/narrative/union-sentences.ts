import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { getSortDay } from '../../dates/day-range';
import type { FamilyNode } from '../../graph/nodes';
import { getPreferredEvent, type EventType, type LifeEvent } from '../../model/event';
import { getOtherPartnerId, getRelationToParent, type Family } from '../../model/family';
import type { Person } from '../../model/person';
import type { Inline } from '../document';
import { narrateOtherEvents } from './life-sentences';
import type { Narrator } from './narrator';
import { narrateDeath, narrateOrigin } from './vital-sentences';

/** Each has a template `unionEvent.<type>`. */
const OPENING_TYPES = new Set<EventType>([
  'engagement',
  'marriageBanns',
  'marriageContract',
  'marriageLicense',
]);
const CLOSING_TYPES = new Set<EventType>(['separation', 'divorceFiling', 'divorce', 'annulment']);

export interface UnionOptions {
  /** Returns the number of the person's own entry in the same narrative, if there is one. */
  getEntryNumber(personId: string): string | undefined;
  /** The unions whose details an earlier entry has told. `narrateUnion` adds to it. */
  narratedFamilyIds: Set<string>;
  /** The children that a numbered list shows, and that prose therefore omits. */
  listedChildIds?: ReadonlySet<string>;
}

function nameWithNumber(narrator: Narrator, personId: string, options: UnionOptions): Inline[] {
  return narrator.sentences.fillTemplate('numberedName', {
    name: narrator.getFullName(personId),
    number: options.getEntryNumber(personId),
  });
}

function narratePartnership(
  narrator: Narrator,
  person: Person,
  partner: Person | undefined,
  family: Family,
  options: UnionOptions,
): void {
  const marriage = getPreferredEvent(family, 'marriage');
  const partnerName = partner && nameWithNumber(narrator, partner.id, options);
  const extras = { cited: [family, marriage], details: marriage?.description };
  if (marriage || family.type === 'married') {
    const values = narrator.varyOpening(
      person,
      { ...narrator.describeCircumstances(marriage), partner: partnerName },
      marriage,
    );
    narrator.addSentenceAbout(person, partner ? 'marriage' : 'marriageToUnknown', values, extras);
  } else if (
    partner &&
    family.type === 'unknown' &&
    family.children.some(({ childId }) => narrator.graph.persons.has(childId))
  ) {
    narrator.addSentenceAbout(person, 'startedFamily', { partner: partnerName }, extras);
  } else if (partner) {
    const hasEnded = family.events.some(({ type }) => type === 'separation' || type === 'divorce');
    const isLatest = narrator.graph.getPartnerFamilies(person.id).at(-1)?.id === family.id;
    const key =
      hasEnded || !isLatest
        ? 'partnership.past'
        : narrator.selectTense('partnership', person.id, partner.id);
    narrator.addSentenceAbout(person, key, { partner: partnerName }, extras);
  }
}

function narrateUnionEvents(narrator: Narrator, events: LifeEvent[]): void {
  for (const event of events) {
    const text = narrator.sentences.fillTemplate(
      `unionEvent.${event.type}`,
      narrator.describeCircumstances(event),
    );
    narrator.addSentence(text, { cited: [event], details: event.description });
  }
  if (events.length > 0) narrator.setTopic();
}

/** Names the children in one sentence for each relation. Only children born to both are "the couple's". */
function narrateChildren(
  narrator: Narrator,
  person: Person,
  partner: Person | undefined,
  node: FamilyNode,
  options: UnionOptions,
): void {
  const { graph, sentences } = narrator;
  const links = graph
    .getChildren(node)
    .filter(({ childId }) => !options.listedChildIds?.has(childId));
  const linksByRelation = groupBy(links, (link) => {
    const relation = getRelationToParent(node, link, person.id);
    return partner &&
      relation === 'birth' &&
      getRelationToParent(node, link, partner.id) === 'birth'
      ? 'couple'
      : relation;
  });
  for (const [relation, relationLinks] of Object.entries(linksByRelation)) {
    const childIds = relationLinks.map(({ childId }) => childId);
    const sexes = new Set(childIds.map((id) => graph.getPerson(id)?.sex));
    const context = sexes.size === 1 ? [...sexes][0] : undefined;
    const count = childIds.length;
    const values = {
      children: sentences.fillTemplate(
        'childCount',
        { number: sentences.spellNumber(count, context) },
        { context, count },
      ),
      names: sentences.joinList(childIds.map((id) => nameWithNumber(narrator, id, options))),
    };
    if (partner && relation === 'couple') {
      narrator.addSentence(
        sentences.fillTemplate(
          narrator.selectTense('children.couple', person.id, partner.id, ...childIds),
          values,
        ),
      );
      narrator.setTopic();
    } else {
      narrator.addSentenceAbout(
        person,
        narrator.selectTense(`children.${relation}`, person.id, ...childIds),
        values,
      );
    }
  }
}

/** Tells of one union: the marriage, its other events, the children, and a partner who has no entry. */
export function narrateUnion(
  narrator: Narrator,
  person: Person,
  node: FamilyNode,
  options: UnionOptions,
): void {
  const { records } = narrator.context;
  const family = records.families.get(node.id);
  if (!family) return;
  const partner = records.getPerson(getOtherPartnerId(family, person.id));
  narratePartnership(narrator, person, partner, family, options);
  if (options.narratedFamilyIds.has(family.id)) return;
  options.narratedFamilyIds.add(family.id);

  if (partner && !options.getEntryNumber(partner.id)) {
    narrateOrigin(narrator, partner, {});
    narrateDeath(narrator, partner);
  }
  // A pronoun after the partner's name could mean either of the two.
  if (partner?.sex === person.sex) narrator.setTopic();
  const marriage = getPreferredEvent(family, 'marriage');
  const events = sortBy(
    family.events.filter((event) => event !== marriage),
    ({ date }) => getSortDay(date),
  );
  narrateUnionEvents(
    narrator,
    events.filter(({ type }) => OPENING_TYPES.has(type)),
  );
  narrateChildren(narrator, person, partner, node, options);
  narrateUnionEvents(
    narrator,
    events.filter(({ type }) => CLOSING_TYPES.has(type)),
  );
  narrateOtherEvents(
    narrator,
    events.filter(({ type }) => !OPENING_TYPES.has(type) && !CLOSING_TYPES.has(type)),
  );
}
