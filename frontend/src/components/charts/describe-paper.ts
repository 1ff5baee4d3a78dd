import type { Chart } from '@kinbough/core/charts/chart';
import type { Translate } from '@kinbough/core/i18n/locale';
import { POINTS_PER_MM, type PageSize } from '@kinbough/core/paper/page-sizes';

export function describeSize(size: PageSize, t: Translate): string {
  const [width, height] = [size.width, size.height].map((side) =>
    Math.round(side / POINTS_PER_MM / 10),
  );
  return t('chartEditor:sizeInCm', { width, height });
}

/** Returns a summary such as "A3 · 1 sheet". */
export function describePaper({ paper: { setup, size }, sheets }: Chart, t: Translate): string {
  const sizeName =
    setup.pageSize === 'custom' ? describeSize(size, t) : t(`paper:pageSize.${setup.pageSize}`);
  return `${sizeName} · ${t('chartEditor:sheetCount', { count: sheets.length })}`;
}
