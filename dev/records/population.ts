/** `date` is a GEDCOM X formal date. */
export type StandInFact = [typeName: string, date?: string, place?: string, value?: string];

export interface StandInPerson {
  id: string;
  given: string;
  surname: string;
  gender: 'Male' | 'Female';
  facts: StandInFact[];
  fatherId?: string;
  motherId?: string;
  /** The type of the link to both parents, such as "AdoptiveParent". */
  parentFactName?: string;
  sources?: { title: string; citation: string }[];
  hintTitles?: string[];
}

export interface StandInCouple {
  husbandId: string;
  wifeId: string;
  facts: StandInFact[];
}

/** The invented contents of a stand-in. Tests may change them while it runs. */
export class Population {
  readonly persons = new Map<string, StandInPerson>();
  readonly couples: StandInCouple[] = [];
  /** The survivor's id for each id that was merged away. */
  readonly survivorIds = new Map<string, string>();
  readonly deletedIds = new Set<string>();

  constructor(persons: StandInPerson[] = []) {
    for (const person of persons) this.addPerson(person);
  }

  addPerson(person: StandInPerson): StandInPerson {
    this.persons.set(person.id, person);
    return person;
  }

  getPersons(ids: (string | undefined)[]): StandInPerson[] {
    return ids.flatMap((id) => (id && this.persons.get(id)) || []);
  }

  getCouples(personId: string): StandInCouple[] {
    return this.couples.filter(({ husbandId, wifeId }) => [husbandId, wifeId].includes(personId));
  }

  getSpouses(personId: string): StandInPerson[] {
    return this.getPersons(
      this.getCouples(personId).map(({ husbandId, wifeId }) =>
        husbandId === personId ? wifeId : husbandId,
      ),
    );
  }
}

export function getFactYear({ facts }: StandInPerson, typeName: string): number | undefined {
  const [, date = ''] = facts.find(([name]) => name === typeName) ?? [];
  return Number(/\d{4}/.exec(date)?.[0]) || undefined;
}
