import type { MergeableRecord } from '@kinbough/core/merging/merge-edit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordPicker } from '@/components/overlays/RecordPicker';
import type { SheetControl } from '@/components/overlays/Sheet';
import { PersonRow } from '@/components/people/PersonRow';
import { PlaceRow } from '@/components/places/PlaceRow';
import { SourceRow } from '@/components/sources/SourceRow';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';

/** Picks a second person, place or source, and opens the comparison of the two. */
export function MergePicker({
  kind,
  id,
  isOpen,
  onClose,
}: Pick<MergeableRecord, 'kind' | 'id'> & SheetControl): ReactElement {
  const { t } = useTranslation();
  const treeId = useTree().id;
  const navigation = useAppNavigation();

  const renderRow = (other: MergeableRecord): ReactElement | null => {
    if (other.id === id) return null;
    const openComparison = (): void => {
      onClose();
      navigation.push('Merge', { treeId, kind, leftId: id, rightId: other.id });
    };
    if (other.kind === 'person') return <PersonRow person={other} onPress={openComparison} />;
    if (other.kind === 'place') return <PlaceRow place={other} onPress={openComparison} />;
    return <SourceRow source={other} onPress={openComparison} />;
  };

  return (
    <RecordPicker
      kind={kind}
      title={t(`duplicates:mergeWith.${kind}`)}
      isOpen={isOpen}
      onClose={onClose}
      renderRow={renderRow}
    />
  );
}
