import { formatLifeYears } from '@kinbough/core/dates/format-years';
import { getDisplayName } from '@kinbough/core/model/names';
import type { Person } from '@kinbough/core/model/person';
import type { PropsWithChildren, ReactElement } from 'react';
import { Avatar } from '@/components/people/Avatar';
import { FigureRow } from '@/components/ui/FigureRow';
import { Card, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { SPACING } from '@/theme/theme';

interface MemberCardProps extends PropsWithChildren {
  person?: Person;
  detail?: string;
}

/** A family member, with `children` as the buttons at the end of the row. */
export function MemberCard({ person, detail, children }: MemberCardProps): ReactElement {
  const locale = useLocale();
  const summary = [person && formatLifeYears(person, locale), detail].filter(Boolean).join(' · ');
  return (
    <Card style={{ padding: SPACING.sm, paddingLeft: SPACING.md }}>
      <FigureRow
        leading={person && <Avatar person={person} size={40} />}
        trailing={<Row $gap="none">{children}</Row>}
      >
        <Text variant="strong">{person ? getDisplayName(person, locale.t) : '…'}</Text>
        {summary ? (
          <Text variant="detail" color="muted">
            {summary}
          </Text>
        ) : null}
      </FigureRow>
    </Card>
  );
}
