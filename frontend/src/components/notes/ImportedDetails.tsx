import type { UnreadNode } from '@kinbough/core/model/entry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Card, Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

const INDENT = '\u2003';

function formatNodes(nodes: UnreadNode[], depth = 0): string[] {
  return nodes.flatMap(({ tag, value, children = [] }) => [
    INDENT.repeat(depth) + (value ? `${tag}: ${value}` : tag),
    ...formatNodes(children, depth + 1),
  ]);
}

/** The GEDCOM structures that the model has no field for, folded. Renders nothing without any. */
export function ImportedDetails({ unread }: { unread?: UnreadNode[] }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!unread?.length) return null;
  return (
    <Column $gap="sm">
      <ListRow
        icon="archive-outline"
        iconColor="muted"
        title={t('library:notes.imported')}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="muted" />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Card>
          <Text variant="detail" color="muted">
            {t('library:notes.importedHint')}
          </Text>
          <Text selectable variant="label">
            {formatNodes(unread).join('\n')}
          </Text>
        </Card>
      )}
    </Column>
  );
}
