import type { GedcomEncoding } from '@kinbough/core/gedcom/encodings';
import type { EncodingPreview } from '@kinbough/core/gedcom/preview-encodings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, type SheetControl } from '@/components/overlays/Sheet';
import { Badge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

interface EncodingSheetProps extends SheetControl {
  previews: EncodingPreview[];
  /** The encoding in which the file has been read. Absent when the declared one did not fit. */
  currentEncoding?: GedcomEncoding;
  onSelect: (encoding: GedcomEncoding) => void;
}

/** Lets the user choose a file's encoding by how its names read. */
export function EncodingSheet({
  previews,
  currentEncoding,
  onSelect,
  ...control
}: EncodingSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('transfer:encoding.title')} {...control}>
      <Text color="secondary">
        {t(currentEncoding ? 'transfer:encoding.chooseRow' : 'transfer:encoding.message')}
      </Text>
      <Column $gap="sm">
        {previews.map(({ encoding, names }) => {
          const encodingName = t(`gedcom:encodings.${encoding}`);
          const isCurrent = encoding === currentEncoding;
          return (
            <ListRow
              key={encoding}
              title={names.join(' · ') || encodingName}
              detail={names.length > 0 ? encodingName : undefined}
              trailing={
                isCurrent ? (
                  <Badge label={t('transfer:encoding.current')} color="muted" />
                ) : undefined
              }
              onPress={isCurrent ? control.onClose : () => onSelect(encoding)}
            />
          );
        })}
      </Column>
    </Sheet>
  );
}
