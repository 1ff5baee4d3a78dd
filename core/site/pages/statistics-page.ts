import maxBy from 'lodash/maxBy';
import type { Translate } from '../../i18n/locale';
import { SINGLETON_ID } from '../site-format';
import type { SiteRecordOf } from '../site-records';
import { html, type Html } from './html';
import type { RenderPage } from './page';
import { renderHeading, renderSection } from './parts';

/** Bars are SVG, because the content security policy forbids style attributes. */
function renderBarChart(
  { topic, bars }: SiteRecordOf<'statistics'>['charts'][number],
  t: Translate,
): Html | undefined {
  const maxCount = maxBy(bars, 'count')?.count || 1;
  const rows = bars.map(
    ({ label, count }) =>
      html`<tr>
        <th scope="row">${label}</th>
        <td>
          <svg aria-hidden="true">
            <rect width="${((100 * count) / maxCount).toFixed(1)}%" height="100%" rx="4" />
          </svg>
        </td>
        <td>${t('site:statistics.value', { value: count })}</td>
      </tr>`,
  );
  return renderSection(
    t(`site:statistics.${topic}`),
    html`<div class="card">
      <table class="bars">
        ${rows}
      </table>
    </div>`,
  );
}

export const renderStatisticsPage: RenderPage = async ({ reader, t }) => {
  const [statistics] = await reader.getRecords('statistics', [SINGLETON_ID]);
  if (!statistics) return undefined;
  const title = t('site:statistics.title');
  return {
    title,
    menuPage: 'statistics',
    content: html`${renderHeading(title, t('site:statistics.scope'))}
      <div class="columns">${statistics.charts.map((chart) => renderBarChart(chart, t))}</div>`,
  };
};
