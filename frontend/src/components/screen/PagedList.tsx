import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { SPACING } from '@/theme/theme';
import { useContentStyle } from './content-style';
import { QueryContent } from './QueryContent';

/** The screen heights of rows that are rendered above and below the view. */
const OVERSCAN_SCREENS = 3;

/**
 * It must exceed the overscan, so that the list reports its end when it first renders the last row.
 * Otherwise a fast scroll can arrive at the end without a report.
 */
const END_THRESHOLD_SCREENS = OVERSCAN_SCREENS + 1;

interface PagedListProps<Item> extends Omit<FlatListProps<Item>, 'data'> {
  query: UseInfiniteQueryResult<Item[]>;
}

/** Shows the pages of `useTreePages` as one scrolling list. */
export function PagedList<Item>({
  query,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>): ReactElement {
  const contentStyle = useContentStyle();
  // Reading it while rendering subscribes the screen to its changes.
  const { isRefetching } = query;
  const loadNextPage = async (): Promise<void> => {
    // A refetch in progress would absorb the request, and the list reports each end only once.
    if (isRefetching) await query.refetch({ cancelRefetch: false });
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false });
  };
  return (
    <QueryContent query={query}>
      {(items) => (
        <FlatList
          data={items}
          onEndReached={loadNextPage}
          onEndReachedThreshold={END_THRESHOLD_SCREENS}
          initialNumToRender={12}
          windowSize={2 * OVERSCAN_SCREENS + 1}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, { gap: SPACING.sm }, contentContainerStyle]}
          {...props}
        />
      )}
    </QueryContent>
  );
}
