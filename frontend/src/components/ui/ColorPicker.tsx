import { isHexColor } from '@kinbough/core/charts/style/colors';
import { COLOR_SWATCHES } from '@kinbough/core/charts/style/palettes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { MIN_TOUCH_SIZE } from '@/theme/theme';
import { Button } from './Button';
import { CheckedField } from './CheckedField';
import { Column, Row } from './layout';
import { Touchable } from './Touchable';

interface ColorPickerProps {
  /** Read by screen readers. */
  label: string;
  /** `#RRGGBB`, or undefined for the template's colour. */
  value: string | undefined;
  onChange: (color: string | undefined) => void;
}

/** Picks a colour for paper from named swatches, or by its code. */
export function ColorPicker({ label, value, onChange }: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column>
      <Row $wrap $gap="sm" role="radiogroup" aria-label={label}>
        {Object.entries(COLOR_SWATCHES).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`chartEditor:colors.names.${name}`)}
            aria-checked={value === color}
            onPress={() => onChange(color)}
            style={[styles.ring, { borderColor: value === color ? colors.accent : colors.page }]}
          >
            <View
              style={[styles.swatch, { backgroundColor: color, borderColor: colors.connector }]}
            />
          </Touchable>
        ))}
      </Row>
      <CheckedField
        label={t('chartEditor:colors.code')}
        placeholder="#RRGGBB"
        autoCapitalize="characters"
        autoCorrect={false}
        value={value ?? ''}
        error={t('chartEditor:colors.invalidCode')}
        isValid={(text) => text === '' || isHexColor(text)}
        onValidText={(text) => onChange(text.toUpperCase() || undefined)}
      />
      {value ? (
        <Button
          variant="secondary"
          label={t('chartEditor:colors.reset')}
          onPress={() => onChange(undefined)}
        />
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: 2,
    borderWidth: 3,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  swatch: { flex: 1, borderWidth: 1, borderRadius: MIN_TOUCH_SIZE / 2 },
});
