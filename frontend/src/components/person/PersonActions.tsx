import { createEditLabel } from '@kinbough/core/editing/edit-labels';
import { updateRecord } from '@kinbough/core/store/changes';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MergePicker } from '@/components/duplicates/MergePicker';
import { openResearchTab } from '@/components/research/open-research-tab';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useTreeSettings } from '@/hooks/use-record';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { showPersonInTree, useAppNavigation } from '@/navigation/routes';
import { useDeletePerson } from './use-delete-person';
import type { ProfileProps } from './use-person-profile';

export function MainPersonActions({ profile: { person } }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const canEdit = useCanEdit();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="git-network-outline"
        label={t('person:showInTree')}
        onPress={() => showPersonInTree(navigation, treeId, person.id)}
      />
      {canEdit && (
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('person:addRelative')}
          onPress={() => navigation.navigate('AddRelative', { treeId, personId: person.id })}
        />
      )}
    </ButtonRow>
  );
}

export function MorePersonActions({ profile: { person } }: ProfileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const canEdit = useCanEdit();
  const settings = useTreeSettings().data;
  const commitEdit = useCommitEdit();
  const deletePerson = useDeletePerson(person);
  const [isMerging, setIsMerging] = useState(false);
  return (
    <Section title={t('person:sections.actions')}>
      {canEdit && settings && settings.homePersonId !== person.id && (
        <ListRow
          icon="home-outline"
          title={t('person:makeHomePerson')}
          trailing={null}
          onPress={() =>
            commitEdit({
              label: createEditLabel('homePersonSet', [person]),
              changes: [updateRecord(settings, { ...settings, homePersonId: person.id })],
            })
          }
        />
      )}
      <ListRow
        icon="search-outline"
        title={t('records:researchPerson')}
        onPress={() => openResearchTab(navigation, treeId, person.id)}
      />
      <ListRow
        icon="document-text-outline"
        title={t('reports:type.person.name')}
        onPress={() => navigation.push('Report', { treeId, type: 'person', personId: person.id })}
      />
      <ListRow
        icon="time-outline"
        title={t('person:history')}
        onPress={() => navigation.push('History', { treeId, recordId: person.id })}
      />
      {canEdit && (
        <ListRow
          icon="git-merge-outline"
          title={t('duplicates:mergeWith.person')}
          onPress={() => setIsMerging(true)}
        />
      )}
      {canEdit && (
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('person:delete.action')}
          trailing={null}
          onPress={deletePerson}
        />
      )}
      <MergePicker
        kind="person"
        id={person.id}
        isOpen={isMerging}
        onClose={() => setIsMerging(false)}
      />
    </Section>
  );
}
