import { formatYearNumber } from '@kinbough/core/charts/data/years';
import type { YearRange } from '@kinbough/core/model/chart-doc';
import Slider from '@react-native-community/slider';
import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { Column } from '@/components/ui/layout';
import { Stepper } from '@/components/ui/Stepper';
import { useLocale } from '@/hooks/use-locale';
import { MIN_TOUCH_SIZE } from '@/theme/theme';
import { useChartForm } from './setting-fields';

/** Two sliders for the first and last year. The whole range is no filter, so undated records count too. */
export function PeriodField({ yearRange }: { yearRange: YearRange }): ReactElement {
  const locale = useLocale();
  const { colors } = useTheme();
  const { settings, setSettings } = useChartForm();
  const [min, max] = yearRange;
  const [from, to] = settings.period ?? yearRange;
  const setPeriod = (period: YearRange): void =>
    setSettings({ period: isEqual(period, yearRange) ? undefined : period }, 'period');
  const ends = [
    {
      label: locale.t('chartEditor:settings.fromYear'),
      value: from,
      onChange: (year: number) => setPeriod([year, Math.max(year, to)]),
    },
    {
      label: locale.t('chartEditor:settings.toYear'),
      value: to,
      onChange: (year: number) => setPeriod([Math.min(year, from), year]),
    },
  ];
  return (
    <>
      {ends.map(({ label, value, onChange }) => (
        <Column key={label} $gap="none">
          <Stepper label={label} min={min} max={max} value={value} onChange={onChange} />
          <Slider
            aria-label={label}
            aria-valuenow={value}
            aria-valuetext={formatYearNumber(value, locale)}
            minimumValue={min}
            maximumValue={max}
            step={1}
            value={value}
            onValueChange={onChange}
            thumbTintColor={colors.gold}
            minimumTrackTintColor={colors.connector}
            maximumTrackTintColor={colors.connector}
            style={{ height: MIN_TOUCH_SIZE }}
          />
        </Column>
      ))}
    </>
  );
}
