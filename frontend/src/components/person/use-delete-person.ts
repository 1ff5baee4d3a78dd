import { formatDate } from '@kinbough/core/dates/format-date';
import {
  deletePerson,
  getDeletionImpact,
  type DeletionImpact,
} from '@kinbough/core/editing/delete-person';
import { createEditLabel } from '@kinbough/core/editing/edit-labels';
import { WorkingSet } from '@kinbough/core/editing/working-set';
import type { Locale } from '@kinbough/core/i18n/locale';
import { getEventLabel } from '@kinbough/core/model/event-label';
import { getDisplayName } from '@kinbough/core/model/names';
import type { Person } from '@kinbough/core/model/person';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useLocale } from '@/hooks/use-locale';
import { useTree } from '@/hooks/use-tree';
import { useGoBack } from '@/navigation/use-go-back';
import { showError } from '@/services/errors';
import { confirmAction, showDialog } from '@/state/overlays';

/** Resolves to undefined when the user cancels. */
async function askDeletionOptions(
  person: Person,
  { ownEvents, orphanedEvents }: DeletionImpact,
  locale: Locale,
): Promise<{ deleteOrphanedEvents: boolean } | undefined> {
  const { t } = locale;
  const name = getDisplayName(person, t);
  const isConfirmed = await confirmAction({
    title: t('person:delete.question', { name }),
    message: t('person:delete.message', { count: ownEvents.length }),
    confirmLabel: t('common:delete'),
    isDestructive: true,
  });
  if (!isConfirmed) return undefined;
  if (orphanedEvents.length === 0) return { deleteOrphanedEvents: false };
  const count = orphanedEvents.length;
  const events = orphanedEvents
    .map((event) => `${getEventLabel(event, t)} ${formatDate(event.date, locale)}`.trim())
    .join(', ');
  return showDialog({
    title: t('person:delete.orphans.question', { count }),
    message: t('person:delete.orphans.message', { name, events, count }),
    actions: [
      { value: { deleteOrphanedEvents: false }, label: t('person:delete.orphans.keep', { count }) },
      {
        value: { deleteOrphanedEvents: true },
        label: t('person:delete.orphans.delete', { count }),
        isDestructive: true,
      },
    ],
  });
}

/** Returns a function that asks, deletes `person` in one edit and leaves their page. */
export function useDeletePerson(person: Person): () => Promise<void> {
  const tree = useTree();
  const locale = useLocale();
  const commitEdit = useCommitEdit();
  const goBack = useGoBack();
  return async () => {
    try {
      const records = new WorkingSet(tree);
      const options = await askDeletionOptions(
        person,
        await getDeletionImpact(records, person.id),
        locale,
      );
      if (!options) return;
      await deletePerson(records, person.id, options);
      const label = createEditLabel('personDeleted', [person]);
      if (await commitEdit({ label, changes: records.getChanges() })) goBack();
    } catch (error) {
      showError(error);
    }
  };
}
