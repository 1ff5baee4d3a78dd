import { convertDayToGregorian } from '../dates/day-range';
import { DATE_VOCABULARIES } from '../dates/vocabulary';
import type { Locale } from '../i18n/locale';
import { getDisplayName } from '../model/names';
import { isPersonLiving } from '../privacy/living';
import type { TreeReader } from '../store/tree-reader';
import type { UpcomingAnniversary } from './upcoming';

export interface DescribedAnniversary extends UpcomingAnniversary {
  /** The person or the couple. */
  names: string;
  /** "Turns 80", "Married 50 years ago". */
  occasion: string;
  dayOfMonth: number;
  monthName: string;
  /** 0 means today. */
  daysUntil: number;
}

/** `today` is a Julian day number. */
export async function describeAnniversaries(
  reader: TreeReader,
  anniversaries: UpcomingAnniversary[],
  today: number,
  { t, language }: Locale,
): Promise<DescribedAnniversary[]> {
  const personsById = await reader.getRecords(
    'person',
    anniversaries.flatMap(({ personIds }) => personIds),
  );
  return Promise.all(
    anniversaries.map(async (anniversary) => {
      const { type, personIds, day, yearsElapsed } = anniversary;
      const persons = personIds.flatMap((id) => personsById.get(id) ?? []);
      const [name = t('model:unnamed'), otherName] = persons.map((person) =>
        getDisplayName(person, t),
      );
      const isBirthday =
        type === 'birth' && persons.length > 0 && (await isPersonLiving(reader, persons[0], today));
      const { m, d } = convertDayToGregorian(day);
      return {
        ...anniversary,
        names: otherName ? t('kinship:couple', { name, otherName }) : name,
        occasion: t(`kinship:anniversary.${isBirthday ? 'birthday' : type}`, {
          count: yearsElapsed,
        }),
        dayOfMonth: d,
        monthName: DATE_VOCABULARIES[language].shortMonths[m - 1],
        daysUntil: day - today,
      };
    }),
  );
}
