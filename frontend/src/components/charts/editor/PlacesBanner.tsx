import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';

/** Says how many places lack coordinates, and leads to where they can be added. */
export function PlacesBanner({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const routeName = useCanEdit() ? 'PlaceLookup' : 'Places';
  return (
    <View style={{ backgroundColor: colors.page }}>
      <Banner
        isFullWidth
        icon="location-outline"
        message={t('chartEditor:unlocatedPlaces', { count })}
        action={
          <Button
            isPill
            variant="link"
            label={t('chartEditor:openPlaces')}
            onPress={() => navigation.navigate(routeName, { treeId })}
          />
        }
      />
    </View>
  );
}
