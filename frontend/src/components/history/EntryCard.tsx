import type { DescribedEntry, DescribedField } from '@kinbough/core/history/describe-entries';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Card, Column, Divider, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { RECORD_ICONS } from './record-icons';

const COLLAPSED_FIELD_COUNT = 12;

function FieldValues({ field }: { field: DescribedField }): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const commitEdit = useCommitEdit();
  return (
    <Column $gap="xs">
      <Text variant="strongLabel" color="secondary">
        {field.label}
      </Text>
      {field.values.map(({ role, text, restoration }) => (
        <Row key={role} $gap="sm">
          <Column $fill $gap="none">
            {(role !== 'after' || field.values.length > 1) && (
              <Text variant="caption" color={role === 'superseded' ? 'warning' : 'muted'}>
                {t(`history:value.${role}`)}
              </Text>
            )}
            <Text selectable color={role === 'before' ? 'secondary' : 'text'}>
              {text}
            </Text>
          </Column>
          {canEdit && restoration && (
            <Button
              isPill
              variant="neutral"
              label={t('history:useValue')}
              aria-label={t('history:useValueFor', { value: text, field: field.label })}
              onPress={() => void commitEdit(restoration)}
            />
          )}
        </Row>
      ))}
    </Column>
  );
}

/** One record of an edit, with its old and new values. */
export function EntryCard({ entry }: { entry: DescribedEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tree = useTree();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownFields = isExpanded ? entry.fields : entry.fields.slice(0, COLLAPSED_FIELD_COUNT);
  const hiddenCount = entry.fields.length - shownFields.length;
  return (
    <Card>
      <Row>
        <IconDisc
          name={RECORD_ICONS[entry.kind]}
          color={entry.action === 'deleted' ? 'danger' : 'accent'}
        />
        <Column $fill $gap="none">
          <Text role="heading" variant="heading">
            {entry.title}
          </Text>
          <Text variant="detail" color="muted">
            {`${t(`model:kind.${entry.kind}`)} · ${t(`changes:action.${entry.action}`)}`}
          </Text>
        </Column>
        {entry.kind === 'person' && entry.exists && (
          <IconButton
            icon="chevron-forward"
            size={20}
            color="muted"
            label={t('history:openPerson', { name: entry.title })}
            onPress={() => navigation.push('Person', { treeId: tree.id, personId: entry.id })}
          />
        )}
      </Row>
      {shownFields.length > 0 && <Divider />}
      {shownFields.map((field) => (
        <FieldValues key={field.path} field={field} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('history:showMoreFields', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
