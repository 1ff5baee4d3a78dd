import {
  formatRowName,
  isBlankRow,
  listRowDetails,
  type HouseholdRow,
} from '@kinbough/core/household/household-form';
import { describeLink, getRowLink, listLinkOptions } from '@kinbough/core/household/row-links';
import type { TreeMatch } from '@kinbough/core/matching/find-matches';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { NestedFields } from '@/components/form/Disclosure';
import { RemoveButton } from '@/components/form/RemoveButton';
import { useItemList } from '@/components/form/use-item-list';
import { PersonPicker } from '@/components/people/PersonPicker';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/use-locale';
import { RowMatches } from './RowMatches';

interface HouseholdRowViewProps extends PropsWithChildren {
  row: HouseholdRow;
  matches: TreeMatch[];
  isOpen: boolean;
  onToggle: () => void;
}

/** One person's summary, their fields while it is open, and their matches at all times. */
export function HouseholdRowView({
  row,
  matches,
  isOpen,
  onToggle,
  children,
}: HouseholdRowViewProps): ReactElement {
  const { t } = useLocale();
  const { items: rows, updateItem, removeItem } = useItemList<HouseholdRow>('rows');
  const [isSearching, setIsSearching] = useState(false);
  const link = getRowLink(row, rows);
  const lines = [listRowDetails(row, t).join(' · ')];
  if (listLinkOptions(row, rows).length > 0)
    lines.push(link ? describeLink(link, t) : t('household:row.noLink'));
  const matchPerson = (personId?: string): void => updateItem(row.id, { personId });
  return (
    <Column>
      <ListRow
        title={formatRowName(row) || t('model:kind.person')}
        detail={lines.join('\n')}
        aria-expanded={isOpen}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} color="muted" />}
        onPress={onToggle}
      />
      {(isOpen || matches.length > 0 || row.personId !== undefined) && (
        <NestedFields>
          {isOpen && children}
          <RowMatches row={row} matches={matches} onMatch={matchPerson} />
          {isOpen && (
            <ButtonRow>
              <Button
                variant="secondary"
                icon="search-outline"
                label={t('household:match.search')}
                onPress={() => setIsSearching(true)}
              />
              <RemoveButton
                label={t('common:remove')}
                isBlank={isBlankRow(row)}
                onRemove={() => removeItem(row.id)}
              />
            </ButtonRow>
          )}
        </NestedFields>
      )}
      <PersonPicker
        title={t('household:match.search')}
        excludedIds={rows.flatMap(({ personId }) => personId ?? [])}
        isOpen={isSearching}
        onClose={() => setIsSearching(false)}
        onPick={({ id }) => matchPerson(id)}
      />
    </Column>
  );
}
