import type { ReactElement } from 'react';
import { SPACING } from '@/theme/theme';
import { Card } from './layout';
import { Text } from './Text';

/** Looks like a `ListRow`, for an entry that leads nowhere. */
export function TextCard({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <Card $gap="none" style={{ paddingVertical: SPACING.md }}>
      <Text selectable>{title}</Text>
      {detail ? (
        <Text variant="detail" color="muted">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}
