import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useBarFontScale } from '@/hooks/use-bar-font-scale';

const PANEL_ICONS = {
  content: 'options-outline',
  template: 'albums-outline',
  colors: 'color-palette-outline',
  text: 'text-outline',
  insert: 'add-circle-outline',
  page: 'grid-outline',
} satisfies Record<string, IconName>;

export type PanelName = keyof typeof PANEL_ICONS;

/** Opens one of the editor's panels. Tapping the open one closes it. */
export function Toolbar({
  openPanel,
  onChange,
}: {
  openPanel: PanelName | undefined;
  onChange: (panel: PanelName | undefined) => void;
}): ReactElement {
  const { t } = useTranslation();
  const barFontScale = useBarFontScale();
  return (
    <Row $gap="none">
      {(Object.keys(PANEL_ICONS) as PanelName[]).map((name) => {
        const isOpen = name === openPanel;
        const color = isOpen ? 'accent' : 'muted';
        const label = t(`chartEditor:panels.${name}`);
        return (
          <Touchable
            key={name}
            aria-label={label}
            aria-expanded={isOpen}
            style={styles.tool}
            onPress={() => onChange(isOpen ? undefined : name)}
          >
            <Icon name={PANEL_ICONS[name]} color={color} />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={barFontScale}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
