import type { ReactElement } from 'react';
import { RecordList, RecordListScreen } from '@/components/records/RecordList';
import { SourceRow } from '@/components/sources/SourceRow';
import type { ScreenProps } from '@/navigation/routes';

export function SourcesScreen({ navigation, route }: ScreenProps<'Sources'>): ReactElement {
  const { treeId } = route.params;
  return (
    <RecordListScreen kind="source">
      <RecordList
        kind="source"
        emptyIcon="library-outline"
        renderItem={({ item }) => (
          <SourceRow
            source={item}
            onPress={() => navigation.navigate('Source', { treeId, sourceId: item.id })}
          />
        )}
        onAdd={() => navigation.navigate('SourceEditor', { treeId })}
      />
    </RecordListScreen>
  );
}
