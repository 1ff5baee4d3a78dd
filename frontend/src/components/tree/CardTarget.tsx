import { formatLifeYears } from '@kinbough/core/dates/format-years';
import type { Neighborhood } from '@kinbough/core/explorer/neighborhood';
import type { Locale } from '@kinbough/core/i18n/locale';
import { findKinships } from '@kinbough/core/kinship/find-kinships';
import { formatKinship } from '@kinbough/core/kinship/format-kinship';
import { getDisplayName } from '@kinbough/core/model/names';
import type { Person } from '@kinbough/core/model/person';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/use-locale';
import { RADII } from '@/theme/theme';

interface CardTargetProps extends Pick<TouchableProps, 'style' | 'onFocus'> {
  person: Person;
  neighborhood: Neighborhood;
  onActivate: () => void;
}

const styles = StyleSheet.create({
  target: { position: 'absolute', borderRadius: RADII.md, pointerEvents: 'none' },
});

function describeCard(person: Person, { graph, focusId }: Neighborhood, locale: Locale): string {
  const [kinship] = person.id === focusId ? [] : findKinships(graph, focusId, person.id);
  return [
    getDisplayName(person, locale.t),
    kinship && formatKinship(kinship, locale.language),
    formatLifeYears(person, locale),
  ]
    .filter(Boolean)
    .join(', ');
}

/** An invisible button over a tree card, for keyboards and screen readers. The canvas handles touches. */
export function CardTarget({
  person,
  neighborhood,
  style,
  onFocus,
  onActivate,
}: CardTargetProps): ReactElement {
  const locale = useLocale();
  return (
    <Touchable
      aria-label={describeCard(person, neighborhood, locale)}
      // The offset separates the keyboard's focus outline from a blue card outline.
      style={[styles.target, { outlineOffset: 6 }, style]}
      onFocus={onFocus}
      onPress={onActivate}
      // Without this handler VoiceOver simulates a touch, which misses a card outside the view.
      onAccessibilityTap={onActivate}
    />
  );
}
