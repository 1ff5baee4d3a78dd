import type { ReactElement } from 'react';
import { RADII, type ColorName } from '@/theme/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  size = 24,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[{ alignItems: 'center', borderRadius: RADII.pill }, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
