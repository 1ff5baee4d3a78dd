import { layOutFirstPage } from '@kinbough/core/pages/report-pages';
import { getPageSize } from '@kinbough/core/paper/page-sizes';
import type { ReportDocument } from '@kinbough/core/reports/document';
import type { ReportStyle } from '@kinbough/core/reports/styles';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { SceneView } from '@/components/canvas/SceneView';
import { useTreeQuery } from '@/hooks/use-tree-query';

interface PagePreviewProps {
  document: ReportDocument;
  pageStyle: ReportStyle;
  /** The length of the page's longer side. */
  size: number;
  label?: string;
}

/** The first page of `document` as it prints. */
export function PagePreview({ document, pageStyle, size, label }: PagePreviewProps): ReactElement {
  const { colors } = useTheme();
  const page = useTreeQuery(
    ['pagePreview', useId(), document.title, pageStyle],
    (_tree, job) => layOutFirstPage(document, pageStyle, job),
    { keepPrevious: true },
  ).data;
  const { width, height } = getPageSize(pageStyle);
  const scale = size / Math.max(width, height);
  return (
    <View style={{ alignSelf: 'center', borderWidth: 1, borderColor: colors.border }}>
      <View style={{ width: width * scale, height: height * scale, overflow: 'hidden' }}>
        {page && <SceneView scene={page} width={width * scale} label={label} />}
      </View>
    </View>
  );
}
