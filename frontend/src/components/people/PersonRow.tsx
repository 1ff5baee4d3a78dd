import { formatLifeYears } from '@kinbough/core/dates/format-years';
import { getDisplayName } from '@kinbough/core/model/names';
import type { Person } from '@kinbough/core/model/person';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import { Avatar } from './Avatar';

interface PersonRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  person: Person;
}

/** A person's avatar, name and life years. `detail`, such as a relationship, comes before the years. */
export function PersonRow({ person, detail, ...props }: PersonRowProps): ReactElement {
  const locale = useLocale();
  return (
    <ListRow
      {...props}
      leading={<Avatar person={person} />}
      title={getDisplayName(person, locale.t)}
      detail={[detail, formatLifeYears(person, locale)].filter(Boolean).join(' · ')}
    />
  );
}
