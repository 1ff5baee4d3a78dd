import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TEXT_STYLES } from '@/theme/theme';
import { useHomeKinship } from './use-home-kinship';

/** Says what a person is to the home person. It reserves its line while the kinship loads. */
export function KinshipLine({ personId }: { personId: string }): ReactElement {
  const [closest, second] = useHomeKinship(personId) ?? [];
  return (
    <View style={{ minHeight: TEXT_STYLES.strong.lineHeight }}>
      {closest ? (
        <Text testID="kinship" variant="strong" color="accent" align="center">
          {closest}
        </Text>
      ) : null}
      {second ? (
        <Text variant="detail" color="muted" align="center">
          {second}
        </Text>
      ) : null}
    </View>
  );
}
