import type { Citation } from '@kinbough/core/model/entry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NestedFields } from '@/components/form/Disclosure';
import { useItemList } from '@/components/form/use-item-list';
import { useFormRecord } from '@/components/form/use-new-records';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ItemCheckbox } from '@/components/ui/ItemCheckbox';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { PickerField } from '@/components/ui/PickerField';
import { useLocale } from '@/hooks/use-locale';
import { confirmAction } from '@/state/overlays';
import { CitationForm, NewSourceFields } from './CitationForm';
import { getCitationDetail, getCitationTitle } from './source-texts';
import { SourcePicker } from './SourcePicker';

interface CitationItemProps {
  name: string;
  citation: Citation;
  isExpanded: boolean;
  onToggle: () => void;
  onChange: (changes: Partial<Citation>) => void;
  onRemove: () => void;
}

function CitationItem({
  name,
  citation,
  isExpanded,
  onToggle,
  onChange,
  onRemove,
}: CitationItemProps): ReactElement {
  const { t } = useLocale();
  const { record: source, isNew } = useFormRecord('source', citation.sourceId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = getCitationTitle(citation, source, t);

  const removeCitation = async (): Promise<void> => {
    const question = {
      title: t('library:citations.removeQuestion'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    };
    if (!(citation.page || citation.transcription) || (await confirmAction(question))) onRemove();
  };

  return (
    <Column $gap="sm">
      <ListRow
        icon="book-outline"
        title={title}
        detail={getCitationDetail(citation, t)}
        aria-expanded={isExpanded}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="muted" />
        }
        onPress={onToggle}
      />
      {isExpanded && (
        <NestedFields>
          {source && isNew ? (
            <NewSourceFields source={source} />
          ) : (
            <PickerField
              label={t('model:kind.source')}
              valueText={title}
              placeholder={t('common:choose')}
              onPress={() => setIsPickerOpen(true)}
            />
          )}
          <CitationForm name={name} citation={citation} onChange={onChange} />
          <Row>
            <ItemCheckbox
              label={t('library:hideFromExports')}
              value={citation.hiddenFromExport}
              onChange={(isHidden) => onChange({ hiddenFromExport: isHidden || undefined })}
            />
            <IconButton
              icon="trash-outline"
              size={20}
              color="danger"
              label={t('library:citations.remove')}
              onPress={removeCitation}
            />
          </Row>
          <SourcePicker
            isOpen={isPickerOpen}
            onClose={() => setIsPickerOpen(false)}
            onPick={(sourceId) => onChange({ sourceId })}
          />
        </NestedFields>
      )}
    </Column>
  );
}

/** Edits the `Citation[]` in the Formik field `name`. New sources wait in the form's `newRecords`. */
export function CitationsField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { items, addItems, updateItem, removeItem } = useItemList<Citation>(name);
  const [expandedId, setExpandedId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Column $gap="sm">
      {items.map((citation, index) => (
        <CitationItem
          key={citation.id}
          name={`${name}.${index}`}
          citation={citation}
          isExpanded={citation.id === expandedId}
          onToggle={() => setExpandedId(citation.id === expandedId ? undefined : citation.id)}
          onChange={(changes) => updateItem(citation.id, changes)}
          onRemove={() => removeItem(citation.id)}
        />
      ))}
      <Button
        variant="secondary"
        icon="book-outline"
        label={t('library:citations.add')}
        onPress={() => setIsPickerOpen(true)}
      />
      <SourcePicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onPick={(sourceId) => setExpandedId(addItems([{ sourceId }])[0].id)}
      />
    </Column>
  );
}
