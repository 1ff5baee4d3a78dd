import { isTown, type Region, type Town } from '@kinbough/core/places/gazetteer';
import { getLocationNames } from '@kinbough/core/places/locate-places';
import type { ReactElement, ReactNode } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { IconDisc } from '@/components/ui/Icon';
import { Column } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';

interface CandidateSheetProps {
  placeName?: string;
  /** The sheet is open while this is set. */
  candidates?: (Town | Region)[];
  footer?: ReactNode;
  onPick: (location: Region) => void;
  onClose: () => void;
}

/** Asks which gazetteer entry a place name means. */
export function CandidateSheet({
  placeName,
  candidates,
  footer,
  onPick,
  onClose,
}: CandidateSheetProps): ReactElement {
  const { t, language } = useLocale();
  const pickLocation = (location: Region): void => {
    onClose();
    onPick(location);
  };
  return (
    <Sheet
      title={t('places:lookup.choose')}
      isOpen={candidates !== undefined}
      footer={footer}
      onClose={onClose}
    >
      <Text color="secondary">{placeName}</Text>
      <Column $gap="sm">
        {candidates?.map((location, index) => {
          const [title, ...regionNames] = getLocationNames(location, language);
          const size = isTown(location)
            ? t('places:lookup.population', { count: location.population })
            : t('places:lookup.regionCenter');
          const hasSize = !isTown(location) || location.population > 0;
          return (
            <ListRow
              key={index}
              leading={
                <IconDisc name={isTown(location) ? 'location-outline' : 'map-outline'} size={40} />
              }
              title={title}
              detail={[regionNames.join(', '), hasSize && size].filter(Boolean).join('\n')}
              trailing={null}
              onPress={() => pickLocation(location)}
            />
          );
        })}
      </Column>
      <Text variant="caption" color="muted">
        {t('places:lookup.credit')}
      </Text>
    </Sheet>
  );
}
