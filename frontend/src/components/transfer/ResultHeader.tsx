import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING, type ColorName } from '@/theme/theme';

interface ResultHeaderProps {
  title: string;
  detail: string;
  icon?: IconName;
  color?: ColorName;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.sm },
  disc: { alignItems: 'center', paddingBottom: SPACING.xs },
});

/** States the outcome of an import, export or backup. */
export function ResultHeader({
  title,
  detail,
  icon = 'checkmark',
  color = 'success',
}: ResultHeaderProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.header}>
      <View style={styles.disc}>
        <IconDisc name={icon} size={72} color={color} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text variant="label" color="muted" align="center">
        {detail}
      </Text>
    </View>
  );
}
