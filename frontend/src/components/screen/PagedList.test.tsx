import { expect, it, jest } from '@jest/globals';
import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import '@/i18n';
import { AppThemeProvider } from '@/theme/AppThemeProvider';
import { PagedList } from './PagedList';

const VIEW_HEIGHT = 600;

function RowList({ queryClient, loadPage }) {
  const query = useInfiniteQuery(
    {
      queryKey: ['rows'],
      queryFn: ({ pageParam }) => loadPage(pageParam),
      initialPageParam: 0,
      getNextPageParam: (_page, pages) => pages.length,
      select: ({ pages }) => pages,
    },
    queryClient,
  );
  return (
    <PagedList
      testID="list"
      query={query}
      renderItem={({ item }) => <Text>{item}</Text>}
      ListHeaderComponent={<Text>{query.fetchStatus}</Text>}
    />
  );
}

async function renderList() {
  const queryClient = new QueryClient();
  const loadPage = jest.fn(async (pageIndex) => `Row ${pageIndex}`);
  render(<RowList queryClient={queryClient} loadPage={loadPage} />, { wrapper: AppThemeProvider });
  return { queryClient, loadPage, list: await screen.findByTestId('list') };
}

it('loads the next page when the last row renders just beyond the overscan', async () => {
  const { loadPage, list } = await renderList();

  fireEvent(list, 'contentSizeChange', 390, 4.3 * VIEW_HEIGHT);
  fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: VIEW_HEIGHT } } });

  await waitFor(() => expect(loadPage).toHaveBeenCalledWith(1));
});

it('loads the next page when the end is reached during a refetch', async () => {
  const { queryClient, loadPage, list } = await renderList();
  let finishRefetch;
  loadPage.mockReturnValueOnce(new Promise((resolve) => (finishRefetch = resolve)));
  void queryClient.invalidateQueries();
  await screen.findByText('fetching');

  fireEvent(list, 'endReached');
  finishRefetch('Row 0');

  await waitFor(() => expect(loadPage).toHaveBeenCalledWith(1));
});
