import { parseDate } from '../dates/parse-date';
import { buildEmptyFamily } from '../editing/family-members';
import { compactItem } from '../editing/form-values';
import type { Family } from '../model/family';
import type { Person, Sex } from '../model/person';
import { splitFullName } from './cell-values';
import { splitNameAndYear, type Relative } from './relative-finder';
import { getNextItemId } from './sheet-context';

/** Keeps one family for each couple. A name without a row is one person only beside the same partner. */
export class FamilyTable {
  readonly familiesByKey = new Map<string, Family>();
  readonly namedPersons = new Map<string, Person>();
  private readonly unionsByPersonId = new Map<string, Set<Family>>();

  constructor(private readonly createId: () => string) {}

  /** `sexes` are what the columns imply, and apply to partners whose sex is unknown. */
  getFamily(relatives: (Relative | undefined)[], sexes: Sex[] = ['u', 'u']): Family {
    const key = relatives
      .map((relative) => relative?.key)
      .sort()
      .join('|');
    const family = this.familiesByKey.get(key) ?? buildEmptyFamily(this.createId());
    this.familiesByKey.set(key, family);
    const partners = relatives.map((relative, index) => {
      if (!relative) return undefined;
      // A father and a mother who are both given as "Smith" are still two persons.
      const isRepeated = index > 0 && relative.key === relatives[0]?.key;
      const person =
        relative.person ??
        this.getNamedPerson([key, relative.key, isRepeated].join(), relative.text);
      if (person.sex === 'u') person.sex = sexes[index];
      this.unionsByPersonId.set(
        person.id,
        (this.unionsByPersonId.get(person.id) ?? new Set<Family>()).add(family),
      );
      return person;
    });
    if (partners[0]?.sex === 'f' || partners[1]?.sex === 'm') partners.reverse();
    [family.partner1Id, family.partner2Id] = partners.map((partner) => partner?.id);
    return family;
  }

  getOnlyUnion({ id }: Person): Family | undefined {
    const unions = this.unionsByPersonId.get(id);
    return unions?.size === 1 ? [...unions][0] : undefined;
  }

  private getNamedPerson(key: string, text: string): Person {
    const { name, year } = splitNameAndYear(text);
    const person: Person = this.namedPersons.get(key) ?? {
      kind: 'person',
      id: this.createId(),
      sex: 'u',
      names: [compactItem({ id: getNextItemId(), ...splitFullName(name) })],
      events: year ? [{ id: getNextItemId(), type: 'birth', date: parseDate(year) }] : [],
    };
    this.namedPersons.set(key, person);
    return person;
  }
}
