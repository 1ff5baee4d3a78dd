import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { SPACING } from '@/theme/theme';
import { useContentStyle } from './content-style';
import { QueryContent } from './QueryContent';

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
  const loadNextPage = (): void => {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };
  return (
    <QueryContent query={query}>
      {(items) => (
        <FlatList
          data={items}
          onEndReached={loadNextPage}
          onEndReachedThreshold={3}
          initialNumToRender={12}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[contentStyle, { gap: SPACING.sm }, contentContainerStyle]}
          {...props}
        />
      )}
    </QueryContent>
  );
}
