import { listPlaceEvents } from '@kinbough/core/records/record-uses';
import type { ReactElement } from 'react';
import { PlaceDetails } from '@/components/places/PlaceDetails';
import { RecordPage } from '@/components/records/RecordPage';
import { useTreeQuery } from '@/hooks/use-tree-query';
import type { ScreenProps } from '@/navigation/routes';

export function PlaceScreen({ navigation, route }: ScreenProps<'Place'>): ReactElement {
  const { treeId, placeId } = route.params;
  const events = useTreeQuery(['placeEvents', placeId], (tree, job) =>
    listPlaceEvents(tree, placeId, job),
  );
  const editPlace = (): void => navigation.navigate('PlaceEditor', { treeId, placeId });
  return (
    <RecordPage
      kind="place"
      id={placeId}
      referrers={events}
      getName={({ name }) => name}
      renderDetails={(place) => <PlaceDetails place={place} onEdit={editPlace} />}
      onEdit={editPlace}
    />
  );
}
