import type { DescribedAnniversary } from '@kinbough/core/anniversaries/describe-anniversaries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { TouchableCard } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/theme/theme';
import { ANNIVERSARY_ICONS } from './AnniversaryRow';

interface CelebrationCardProps {
  anniversary: DescribedAnniversary;
  onPress: () => void;
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.gutter,
    borderWidth: 2,
    borderRadius: RADII.dialog,
  },
});

const SPARKLES = <Icon name="sparkles-outline" size={18} color="accent" />;

/** A birthday or wedding anniversary that falls today. */
export function CelebrationCard({ anniversary, onPress }: CelebrationCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <TouchableCard onPress={onPress} style={[styles.card, { borderColor: colors.gold }]}>
      <Row style={{ marginBottom: SPACING.xs }}>
        {SPARKLES}
        <IconDisc name={ANNIVERSARY_ICONS[anniversary.type].name} size={56} />
        {SPARKLES}
      </Row>
      <Text variant="section" color="accent" align="center">
        {t(`home:celebration.${anniversary.type}`)}
      </Text>
      <Text variant="title" align="center">
        {anniversary.names}
      </Text>
      <Text color="secondary" align="center">
        {anniversary.occasion}
      </Text>
    </TouchableCard>
  );
}
