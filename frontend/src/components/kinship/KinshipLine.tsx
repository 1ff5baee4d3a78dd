import { describeHomeKinship } from '@kinbough/core/kinship/describe-home-kinship';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { TEXT_STYLES } from '@/theme/theme';

/** Says what a person is to the home person. It reserves its line while the graph loads. */
export function KinshipLine({ personId }: { personId: string }): ReactElement {
  const locale = useLocale();
  const { data: [closest, second] = [] } = useTreeQuery(
    ['homeKinship', personId, locale.language],
    (tree, job) => describeHomeKinship(tree, personId, locale, job),
  );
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
