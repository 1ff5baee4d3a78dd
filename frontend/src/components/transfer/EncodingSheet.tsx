import type { GedcomEncoding } from '@kinbough/core/gedcom/encodings';
import type { EncodingPreview } from '@kinbough/core/gedcom/preview-encodings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, type SheetControl } from '@/components/overlays/Sheet';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

interface EncodingSheetProps extends SheetControl {
  previews: EncodingPreview[];
  onSelect: (encoding: GedcomEncoding) => void;
}

/** Lets the user choose a file's encoding by how its names read. */
export function EncodingSheet({
  previews,
  onSelect,
  ...control
}: EncodingSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('transfer:encoding.title')} {...control}>
      <Text color="secondary">{t('transfer:encoding.message')}</Text>
      <Column $gap="sm">
        {previews.map(({ encoding, names }) => {
          const encodingName = t(`gedcom:encodings.${encoding}`);
          return (
            <ListRow
              key={encoding}
              title={names.join(' · ') || encodingName}
              detail={names.length > 0 ? encodingName : undefined}
              onPress={() => onSelect(encoding)}
            />
          );
        })}
      </Column>
    </Sheet>
  );
}
