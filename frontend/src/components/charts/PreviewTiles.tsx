import { drawChartPreview, PREVIEW_BOUNDS } from '@kinbough/core/charts/preview/chart-preview';
import { createJob, type Job } from '@kinbough/core/jobs/job';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { SceneView } from '@/components/canvas/SceneView';
import { useGeoData } from '@/components/places/use-geo-data';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { TouchableCard } from '@/components/ui/Touchable';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { useLocale } from '@/hooks/use-locale';
import { SPACING } from '@/theme/theme';

interface Tile {
  type: string;
  templateId: string;
  title: string;
  detail?: string;
  /** Makes the tile a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

const BORDER_WIDTH = 2;

function PreviewTile({ tile, width, job }: { tile: Tile; width: number; job: Job }): ReactElement {
  const { type, templateId, title, detail, isSelected, onPress } = tile;
  const { colors } = useTheme();
  const locale = useLocale();
  const geoData = useGeoData();
  // The tiles show first, so that their render and the previews' layout are separate tasks.
  const hasRendered = useDeferredValue(true, false);
  const scene = useQuery({
    queryKey: ['chartPreview', type, templateId],
    queryFn: () => drawChartPreview({ type, templateId }, { locale, geoData, job }),
    structuralSharing: false,
    enabled: hasRendered,
  }).data;
  const previewWidth = width - 2 * BORDER_WIDTH;
  return (
    <TouchableCard
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={[styles.tile, { width, borderColor: isSelected ? colors.accent : colors.border }]}
    >
      <View style={{ height: (previewWidth * PREVIEW_BOUNDS.height) / PREVIEW_BOUNDS.width }}>
        {scene && <SceneView scene={scene} width={previewWidth} />}
      </View>
      <View style={{ padding: detail ? SPACING.md : SPACING.xs }}>
        <Text
          variant={detail ? 'strongLabel' : 'caption'}
          align={detail ? 'left' : 'center'}
          color={isSelected ? 'accent' : 'text'}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </TouchableCard>
  );
}

/** A grid of tiles, each with a miniature of a chart type in a template. */
export function PreviewTiles({
  tiles,
  minTileWidth,
  groupLabel,
}: {
  tiles: Tile[];
  minTileWidth: number;
  groupLabel?: string;
}): ReactElement {
  const [width, setWidth] = useState(2 * minTileWidth);
  // One job for all previews makes them share a time slice.
  const [job] = useState(createJob);
  const regularCount = Math.max(2, Math.floor((width + SPACING.md) / (minTileWidth + SPACING.md)));
  const columnCount = useIsTextLarge() ? Math.ceil(regularCount / 2) : regularCount;
  const tileWidth = Math.floor((width + SPACING.md) / columnCount - SPACING.md);
  return (
    <Row
      $wrap
      $align="stretch"
      role={groupLabel ? 'radiogroup' : undefined}
      aria-label={groupLabel}
      // A screen lower in the browser's stack reports a width of zero.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {tiles.map((tile) => (
        <PreviewTile
          key={`${tile.type} ${tile.templateId}`}
          tile={tile}
          width={tileWidth}
          job={job}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    paddingHorizontal: 0,
    paddingVertical: 0,
    justifyContent: 'flex-start',
    borderWidth: BORDER_WIDTH,
    overflow: 'hidden',
  },
});
