import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { CONTENT_COLUMN_STYLE, useBottomInset } from '@/components/screen/content-style';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBarFontScale } from '@/hooks/use-bar-font-scale';
import { SPACING } from '@/theme/theme';

interface BarAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: SPACING.sm,
  },
});

/** A row of labelled icons at the foot of a screen. False entries of `actions` are skipped. */
export function ActionBar({ actions }: { actions: (BarAction | false)[] }): ReactElement {
  const { colors } = useTheme();
  const barFontScale = useBarFontScale();
  return (
    <View
      style={{
        backgroundColor: colors.card,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        paddingBottom: useBottomInset(),
      }}
    >
      <View style={[CONTENT_COLUMN_STYLE, styles.actions]}>
        {actions
          .filter((action) => action !== false)
          .map(({ label, icon, onPress }) => (
            <Touchable key={label} aria-label={label} style={styles.action} onPress={onPress}>
              <Icon name={icon} color="accent" />
              <Text variant="caption" align="center" maxFontSizeMultiplier={barFontScale}>
                {label}
              </Text>
            </Touchable>
          ))}
      </View>
    </View>
  );
}
