import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { ListRow, type ListRowProps } from './ListRow';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'iconColor' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

const Track = styled.View<{ $isOn: boolean }>`
  width: 48px;
  padding: 3px;
  border-radius: 14px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.gold : theme.colors.connector)};
`;

const Thumb = styled.View<{ $isOn: boolean }>`
  width: 22px;
  height: 22px;
  border-radius: 11px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.onGold : theme.colors.onDestructive)};
`;

/** The whole row is the switch, which gives it one large target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <Track $isOn={value}>
          <Thumb $isOn={value} />
        </Track>
      }
    />
  );
}
