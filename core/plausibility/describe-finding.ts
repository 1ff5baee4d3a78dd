import { formatAge, getAge } from '../dates/age';
import { formatDate } from '../dates/format-date';
import type { Locale } from '../i18n/locale';
import { getDisplayName } from '../model/names';
import type { Person } from '../model/person';
import type { TreeReader } from '../store/tree-reader';
import type { Finding } from './finding';
import { THRESHOLDS } from './rules';

export interface DescribedFinding extends Finding {
  /** The rule's name: "Born after death". */
  title: string;
  severityLabel: string;
  /** One sentence that names the people. */
  message: string;
  /** One line for each of `events`: "Birth of Ana Test: 1950". */
  values: string[];
  /** The names of `personIds`. */
  names: string[];
}

export function describeFinding(
  finding: Finding,
  persons: ReadonlyMap<string, Person>,
  locale: Locale,
  getPersonName = (person: Person): string => getDisplayName(person, locale.t),
): DescribedFinding {
  const { t } = locale;
  const { rule, events, personIds } = finding;
  const getName = (id: string): string => {
    const person = persons.get(id);
    return person ? getPersonName(person) : t('model:unnamed');
  };
  const values = events.map(({ ownerId, type, date }) => {
    const needsName = personIds.length > 1 && personIds.includes(ownerId);
    return t(needsName ? 'plausibility:namedValue' : 'plausibility:value', {
      event: t(`model:eventType.${type}`),
      name: getName(ownerId),
      date: formatDate(date, locale),
    });
  });
  const message = t(`plausibility:rules.${rule}.message`, {
    ...THRESHOLDS,
    name: getName(personIds[0]),
    otherName: getName(personIds[1]),
    age: formatAge(getAge(events[0]?.date, events[1]?.date), t),
  });
  return {
    ...finding,
    title: t(`plausibility:rules.${rule}.title`, THRESHOLDS),
    severityLabel: t(`plausibility:severity.${finding.severity}`),
    message,
    values,
    names: personIds.map(getName),
  };
}

/** Words `findings`, reading the names from `reader` or, where given, from `unsavedPersons`. */
export async function describeFindings(
  reader: TreeReader,
  findings: Finding[],
  locale: Locale,
  unsavedPersons: Person[] = [],
): Promise<DescribedFinding[]> {
  const personIds = findings.flatMap((finding) => finding.personIds);
  const persons = await reader.getRecords('person', personIds);
  for (const person of unsavedPersons) persons.set(person.id, person);
  return findings.map((finding) => describeFinding(finding, persons, locale));
}
