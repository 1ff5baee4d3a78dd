import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { tintColor, type ColorName } from '@/theme/theme';
import { FigureRow } from './FigureRow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TouchableCard, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** An avatar or thumbnail in place of `icon`. It makes the title bold. */
  leading?: ReactNode;
  /** Replaces the chevron. It must not be tappable itself, since the whole row is one control. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

const styles = StyleSheet.create({
  row: { minHeight: 54 },
});

const CHEVRON = <Icon name="chevron-forward" size={20} color="muted" />;

export function ListRow({
  title,
  detail,
  icon,
  iconColor = 'accent',
  leading,
  trailing = CHEVRON,
  isDestructive,
  style,
  ...props
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchableCard
      {...props}
      style={[styles.row, isDestructive && { borderColor: tintColor(colors.danger, 0.4) }, style]}
    >
      <FigureRow
        leading={
          leading ?? (icon && <Icon name={icon} color={isDestructive ? 'danger' : iconColor} />)
        }
        trailing={trailing}
      >
        <Text variant={leading ? 'heading' : 'body'} color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </FigureRow>
    </TouchableCard>
  );
}
