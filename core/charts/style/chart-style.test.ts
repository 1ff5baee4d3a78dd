import { expect, test } from 'vitest';
import { createChartDoc } from '../catalogue';
import { getChartSettings } from '../settings';
import { createChartStyle } from './chart-style';
import { getContrast } from './colors';
import { COLOR_SWATCHES } from './palettes';
import { CHART_TEMPLATES } from './templates';

test.each(CHART_TEMPLATES)(
  '$id keeps text readable in every box on every background',
  (template) => {
    const settings = getChartSettings(
      createChartDoc('fan', { id: 'chart', templateId: template.id }),
    );
    const contrasts = [undefined, ...Object.values(COLOR_SWATCHES)].flatMap((backgroundColor) => {
      const style = createChartStyle(template, { ...settings, backgroundColor });
      return style.palette
        .map((color) => style.getBoxColors(color))
        .map(({ mutedText, fill }) => getContrast(mutedText, fill));
    });
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  },
);
