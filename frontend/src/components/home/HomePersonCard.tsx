import { formatLifeYears } from '@kinbough/core/dates/format-years';
import { createEditLabel } from '@kinbough/core/editing/edit-labels';
import { getDisplayName } from '@kinbough/core/model/names';
import type { Person } from '@kinbough/core/model/person';
import { TREE_SETTINGS_ID } from '@kinbough/core/model/tree-settings';
import { useState, type ReactElement } from 'react';
import { Avatar } from '@/components/people/Avatar';
import { PersonPicker } from '@/components/people/PersonPicker';
import { Button } from '@/components/ui/Button';
import { FigureRow } from '@/components/ui/FigureRow';
import { IconButton } from '@/components/ui/IconButton';
import { Card, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCommitEdit } from '@/hooks/use-commit-edit';
import { useLocale } from '@/hooks/use-locale';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { showPersonInTree, useAppNavigation } from '@/navigation/routes';

export function HomePersonCard({ person }: { person: Person }): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const canEdit = useCanEdit();
  const commitEdit = useCommitEdit();
  const [isPicking, setIsPicking] = useState(false);
  const lifeYears = formatLifeYears(person, locale);
  const setHomePerson = (homePerson: Person): void => {
    void commitEdit({
      label: createEditLabel('homePersonSet', [homePerson]),
      changes: [
        { kind: 'settings', id: TREE_SETTINGS_ID, fields: { homePersonId: homePerson.id } },
      ],
    });
  };

  return (
    <Card $gap="lg">
      <Row $gap="xs">
        <Touchable
          style={{ flex: 1 }}
          onPress={() => navigation.navigate('Person', { treeId, personId: person.id })}
        >
          <FigureRow leading={<Avatar person={person} size={72} />}>
            <Text variant="strongLabel" color="accent">
              {t('kinship:homePerson')}
            </Text>
            <Text variant="title">{getDisplayName(person, t)}</Text>
            {lifeYears ? (
              <Text variant="label" color="muted">
                {lifeYears}
              </Text>
            ) : null}
          </FigureRow>
        </Touchable>
        {canEdit && (
          <IconButton
            icon="swap-horizontal-outline"
            label={t('home:changeHomePerson')}
            onPress={() => setIsPicking(true)}
          />
        )}
      </Row>
      <Button
        icon="git-network-outline"
        label={t('home:exploreTree')}
        onPress={() => showPersonInTree(navigation, treeId, person.id)}
      />
      <PersonPicker
        title={t('home:changeHomePerson')}
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={setHomePerson}
      />
    </Card>
  );
}
