import { findChartDefinition } from '@kinbough/core/charts/catalogue';
import { listCharts, removeDraft, type OpenChart } from '@kinbough/core/charts/chart-storage';
import { getChartTitle } from '@kinbough/core/charts/chart-title';
import { deleteRecord } from '@kinbough/core/store/changes';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useLocale } from '@/hooks/use-locale';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { useAppNavigation } from '@/navigation/routes';
import { showError } from '@/services/errors';
import { confirmAction } from '@/state/overlays';
import { CHART_LIST_KEY, useRefreshChartList } from '../use-refresh-chart-list';

function SavedChartRow({ doc, base, status, title }: OpenChart & { title: string }): ReactElement {
  const { t } = useLocale();
  const tree = useTree();
  const navigation = useAppNavigation();
  const canEdit = useCanEdit();
  const commitEdit = useCommitEdit();
  const refreshList = useRefreshChartList();
  const details = [
    findChartDefinition(doc.type) && t(`charts:type.${doc.type}`),
    status === 'draft'
      ? t('chartEditor:gallery.onThisDevice')
      : t('chartEditor:sheetCount', { count: doc.pages }),
  ];

  const deleteChart = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('chartEditor:gallery.confirmDelete'),
      message: title,
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeDraft(tree, doc.id);
    if (base && canEdit)
      await commitEdit({
        label: { textKey: 'charts:edits.deleted', params: { title } },
        changes: [deleteRecord(doc)],
      });
    await refreshList();
  };

  return (
    <Row $gap="xs">
      <Column $fill>
        <ListRow
          icon="easel-outline"
          title={title}
          detail={details.filter(Boolean).join(' · ')}
          onPress={() => navigation.navigate('ChartEditor', { treeId: tree.id, chartId: doc.id })}
        />
      </Column>
      {(canEdit || status === 'draft') && (
        <IconButton
          icon="trash-outline"
          color="muted"
          label={t('chartEditor:gallery.delete', { title })}
          onPress={() => deleteChart().catch(showError)}
        />
      )}
    </Row>
  );
}

export function SavedCharts(): ReactElement | null {
  const locale = useLocale();
  const charts = useTreeQuery([CHART_LIST_KEY, locale.language], async (tree) => {
    const titledCharts = (await listCharts(tree)).map(async (chart) => ({
      ...chart,
      title: await getChartTitle(tree, chart.doc, locale),
    }));
    return sortBy(await Promise.all(titledCharts), 'title');
  }).data;
  if (!charts?.length) return null;
  return (
    <Section title={locale.t('chartEditor:gallery.saved')}>
      {charts.map((chart) => (
        <SavedChartRow key={chart.doc.id} {...chart} />
      ))}
    </Section>
  );
}
