import { LIST_PAGE_SIZE } from '@kinbough/core/store/record-queries';
import { useId, type ReactElement } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { PersonRow } from '@/components/people/PersonRow';
import { PagedList } from '@/components/screen/PagedList';
import { useTree } from '@/hooks/use-tree';
import { useTreePages } from '@/hooks/use-tree-query';
import { useAppNavigation } from '@/navigation/routes';

interface PersonListSheetProps {
  title: string;
  personIds: string[];
  onClose: () => void;
}

/** Lists the persons behind a figure, and opens the one that is tapped. */
export function PersonListSheet({ title, personIds, onClose }: PersonListSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const persons = useTreePages(['personList', useId()], async (tree, offset) => [
    ...(await tree.getRecords('person', personIds.slice(offset, offset + LIST_PAGE_SIZE))).values(),
  ]);
  const openPerson = (personId: string): void => {
    onClose();
    navigation.navigate('Person', { treeId, personId });
  };
  return (
    <Sheet isOpen hasList title={title} onClose={onClose}>
      <PagedList
        query={persons}
        renderItem={({ item }) => <PersonRow person={item} onPress={() => openPerson(item.id)} />}
      />
    </Sheet>
  );
}
