import { formatLifeYears } from '@kinbough/core/dates/format-years';
import type { Point3d } from '@kinbough/core/explorer/layout-layers';
import { getDisplayName } from '@kinbough/core/model/names';
import type { Person } from '@kinbough/core/model/person';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/use-locale';
import { RADII, SEX_COLORS, SPACING } from '@/theme/theme';
import { NODE_SIZE, projectPoint, type Framing, type Orbit } from './orbit';

interface OrbitNodeProps extends PropsWithChildren {
  person: Person;
  point: Point3d;
  isFocus: boolean;
  orbit: SharedValue<Orbit>;
  framing: Framing;
}

const styles = StyleSheet.create({
  node: {
    ...NODE_SIZE,
    position: 'absolute',
    left: -NODE_SIZE.width / 2,
    top: -NODE_SIZE.height / 2,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.md,
    borderWidth: 2,
    pointerEvents: 'none',
  },
});

/** A person in the 3D tree. The card faces the viewer, and nearer cards are larger and cover farther ones. */
export function OrbitNode({
  person,
  point,
  isFocus,
  orbit,
  framing,
  children,
}: OrbitNodeProps): ReactElement {
  const locale = useLocale();
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => {
    const { x, y, depth, scale } = projectPoint(point, orbit.get(), framing);
    return {
      zIndex: Math.round(framing.eyeDistance + depth),
      transform: [{ translateX: x }, { translateY: y }, { scale }],
    };
  });
  const colorStyle = {
    backgroundColor: isFocus ? colors.gold : colors.card,
    borderColor: colors[isFocus ? 'gold' : SEX_COLORS[person.sex]],
  };
  return (
    <Animated.View style={[styles.node, colorStyle, positionStyle]}>
      <Text
        aria-hidden
        variant="caption"
        color={isFocus ? 'onGold' : 'text'}
        align="center"
        numberOfLines={2}
        allowFontScaling={false}
        style={{ fontWeight: '700' }}
      >
        {getDisplayName(person, locale.t)}
      </Text>
      <Text
        aria-hidden
        variant="caption"
        color={isFocus ? 'onGold' : 'secondary'}
        align="center"
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: 10 }}
      >
        {formatLifeYears(person, locale)}
      </Text>
      {children}
    </Animated.View>
  );
}
