import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

/** Dims what lies behind a sheet or dialog. It takes taps but never the keyboard focus. */
export function Scrim({ onPress }: { onPress?: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
