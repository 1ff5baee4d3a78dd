import { moveItem } from '@kinbough/core/editing/move-item';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type ViewStyle } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { CONTENT_COLUMN_STYLE, useBottomInset } from '@/components/screen/content-style';
import { PRESSED_OPACITY, SPACING } from '@/theme/theme';
import { IconButton } from './IconButton';

/** What a row needs to reorder itself. Offer the moves in its menu too, for users who cannot drag. */
export interface ReorderControls {
  index: number;
  /** The drag handle. It must not be placed inside another tappable. */
  handle: ReactElement;
  /** Absent on the first row. */
  moveUp?: () => void;
  /** Absent on the last row. */
  moveDown?: () => void;
}

interface ReorderableListProps<Item> {
  items: Item[];
  /** Names the row in the handle's screen reader label. */
  getLabel: (item: Item) => string;
  renderItem: (item: Item, controls: ReorderControls) => ReactNode;
  onReorder: (items: Item[]) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

// A browser scrolls the page under a finger unless the handle opts out.
const HANDLE_STYLE = Platform.select({ web: { touchAction: 'none' } as ViewStyle });

/** The scrolling body of a screen, with rows that the user reorders by a drag handle. */
export function ReorderableList<Item extends { id: string }>({
  items,
  getLabel,
  renderItem,
  onReorder,
  header,
  footer,
}: ReorderableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [headerHeight, setHeaderHeight] = useState(0);

  const createMove = (fromIndex: number, toIndex: number): (() => void) | undefined => {
    if (toIndex < 0 || toIndex >= items.length) return undefined;
    return () => onReorder(moveItem(items, fromIndex, toIndex));
  };

  return (
    <DraggableFlatList
      data={items}
      // Rows measure their offset on mounting, so a new header height has to remount them.
      keyExtractor={({ id }) => `${id}@${headerHeight}`}
      activationDistance={10}
      initialNumToRender={items.length || 1}
      keyboardShouldPersistTaps="handled"
      containerStyle={{ flex: 1 }}
      contentContainerStyle={CONTENT_COLUMN_STYLE}
      onDragEnd={({ data, from, to }) => from !== to && onReorder(data)}
      ListHeaderComponent={
        <View
          style={{ gap: SPACING.section, paddingTop: SPACING.lg, paddingBottom: SPACING.md }}
          onLayout={({ nativeEvent }) => setHeaderHeight(Math.round(nativeEvent.layout.height))}
        >
          {header}
        </View>
      }
      ListFooterComponent={
        <View
          style={{
            gap: SPACING.section,
            paddingTop: SPACING.xs,
            paddingBottom: SPACING.xl + bottomInset,
          }}
        >
          {footer}
        </View>
      }
      renderItem={({ item, drag, isActive }) => {
        const index = items.indexOf(item);
        const moveUp = createMove(index, index - 1);
        const moveDown = createMove(index, index + 1);
        const handle = (
          <IconButton
            icon="reorder-three-outline"
            size={28}
            color={isActive ? 'accent' : 'muted'}
            label={t('family:dragToReorder', { name: getLabel(item) })}
            style={HANDLE_STYLE}
            onPressIn={drag}
            accessibilityActions={[
              ...(moveUp ? [{ name: 'moveUp', label: t('common:moveUp') }] : []),
              ...(moveDown ? [{ name: 'moveDown', label: t('common:moveDown') }] : []),
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              (nativeEvent.actionName === 'moveUp' ? moveUp : moveDown)?.()
            }
          />
        );
        return (
          <View style={{ paddingBottom: SPACING.sm, opacity: isActive ? PRESSED_OPACITY : 1 }}>
            {renderItem(item, { index, handle, moveUp, moveDown })}
          </View>
        );
      }}
    />
  );
}
