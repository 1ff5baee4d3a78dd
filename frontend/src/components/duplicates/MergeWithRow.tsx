import type { MergeableRecord } from '@kinbough/core/merging/merge-edit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordPicker } from '@/components/overlays/RecordPicker';
import { PersonRow } from '@/components/people/PersonRow';
import { PlaceRow } from '@/components/places/PlaceRow';
import { SourceRow } from '@/components/sources/SourceRow';
import { ListRow } from '@/components/ui/ListRow';
import { useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';

/** Picks a second person, place or source, and opens the comparison of the two. */
export function MergeWithRow({ kind, id }: Pick<MergeableRecord, 'kind' | 'id'>): ReactElement {
  const { t } = useTranslation();
  const treeId = useTree().id;
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`duplicates:mergeWith.${kind}`);

  const renderRow = (other: MergeableRecord): ReactElement | null => {
    if (other.id === id) return null;
    const openComparison = (): void => {
      setIsOpen(false);
      navigation.push('Merge', { treeId, kind, leftId: id, rightId: other.id });
    };
    if (other.kind === 'person') return <PersonRow person={other} onPress={openComparison} />;
    if (other.kind === 'place') return <PlaceRow place={other} onPress={openComparison} />;
    return <SourceRow source={other} onPress={openComparison} />;
  };

  return (
    <>
      <ListRow icon="git-merge-outline" title={title} onPress={() => setIsOpen(true)} />
      <RecordPicker
        kind={kind}
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        renderRow={renderRow}
      />
    </>
  );
}
