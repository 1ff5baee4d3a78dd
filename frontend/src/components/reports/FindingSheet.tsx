import { describeFinding } from '@kinbough/core/plausibility/describe-finding';
import { createDismissEdit } from '@kinbough/core/plausibility/dismissals';
import type { Finding } from '@kinbough/core/plausibility/finding';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { PersonRow } from '@/components/people/PersonRow';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useLocale } from '@/hooks/use-locale';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useTreeQuery } from '@/hooks/use-tree-query';
import { useAppNavigation } from '@/navigation/routes';

interface FindingSheetProps {
  finding: Finding;
  onOpenPerson: (personId: string) => void;
  onClose: () => void;
}

/** Explains one warning of the plausibility report, and offers to fix it or to mark it as checked. */
export function FindingSheet({
  finding,
  onOpenPerson,
  onClose,
}: FindingSheetProps): ReactElement | null {
  const locale = useLocale();
  const treeId = useTree().id;
  const canEdit = useCanEdit();
  const commitEdit = useCommitEdit();
  const navigation = useAppNavigation();
  const { ownerId, personIds } = finding;
  const persons = useTreeQuery(['findingPersons', personIds], (tree) =>
    tree.getRecords('person', personIds),
  ).data;
  if (!persons) return null;
  const { title, message, names } = describeFinding(finding, persons, locale);

  const openEditor = (): void => {
    onClose();
    const eventOwnerId = finding.events[0]?.ownerId ?? ownerId;
    if (persons.has(eventOwnerId))
      navigation.navigate('PersonEditor', { treeId, personId: eventOwnerId });
    else navigation.navigate('FamilyEditor', { treeId, familyId: eventOwnerId });
  };
  const markAsChecked = (): void => {
    onClose();
    void commitEdit(createDismissEdit(finding, names[0] ?? ''));
  };

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <Text>{message}</Text>
      {Array.from(persons.values(), (person) => (
        <PersonRow key={person.id} person={person} onPress={() => onOpenPerson(person.id)} />
      ))}
      {canEdit && (
        <>
          <Button
            icon="create-outline"
            label={locale.t('reportViewer:fixFinding')}
            onPress={openEditor}
          />
          <Button
            variant="secondary"
            icon="checkmark"
            label={locale.t('reportViewer:dismissFinding')}
            onPress={markAsChecked}
          />
        </>
      )}
    </Sheet>
  );
}
