import { getDisplayName } from '@kinbough/core/model/names';
import { memo, type ReactElement } from 'react';
import { CONTENT_COLUMN_STYLE } from '@/components/screen/content-style';
import { NoPeopleState } from '@/components/people/NoPeopleState';
import { QueryContent } from '@/components/screen/QueryContent';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import { useBarFontScale } from '@/hooks/use-bar-font-scale';
import { useIsTextLarge } from '@/hooks/use-is-text-large';
import { useLocale } from '@/hooks/use-locale';
import { useCanEdit, useTree } from '@/hooks/use-tree';
import { useAppNavigation } from '@/navigation/routes';
import { SPACING } from '@/theme/theme';
import { FlatTree } from './FlatTree';
import { OrbitTree } from './OrbitTree';
import { useNeighborhood, type PicturedNeighborhood } from './use-neighborhood';

interface TreeExplorerProps {
  is3d: boolean;
  /** Undefined stands for the home person, here and in `onFocus`. */
  focusId: string | undefined;
  onFocus: (personId: string | undefined) => void;
}

interface LoadedExplorerProps extends Omit<TreeExplorerProps, 'focusId'> {
  neighborhood: PicturedNeighborhood;
}

const LoadedExplorer = memo(function LoadedExplorer({
  is3d,
  neighborhood,
  onFocus,
}: LoadedExplorerProps): ReactElement {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const treeId = useTree().id;
  const canEdit = useCanEdit();
  const isTextLarge = useIsTextLarge();
  const barFontScale = useBarFontScale();
  const focusPerson = neighborhood.persons.get(neighborhood.focusId);
  const label = t(is3d ? 'treeView:label3d' : 'treeView:label', {
    name: focusPerson && getDisplayName(focusPerson, t),
  });
  const openPerson = (personId: string): void =>
    navigation.navigate('Person', { treeId, personId });
  const addRelative = (): void =>
    navigation.navigate('AddRelative', { treeId, personId: neighborhood.focusId });
  const treeProps = { label, neighborhood, onFocus, onOpen: openPerson };

  return (
    <>
      {is3d ? (
        <OrbitTree {...treeProps} />
      ) : (
        <FlatTree {...treeProps} onAddRelative={canEdit ? addRelative : undefined} />
      )}
      <Column $gap="sm" style={[CONTENT_COLUMN_STYLE, { paddingVertical: SPACING.sm }]}>
        <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={barFontScale}>
          {t(is3d ? 'treeView:hint3d' : 'treeView:hint')}
        </Text>
        <Row $gap="sm" $align="stretch">
          <Button
            label={t('treeView:open')}
            style={{ flexGrow: 1 }}
            onPress={() => openPerson(neighborhood.focusId)}
          />
          {canEdit && isTextLarge && (
            <IconButton
              icon="person-add-outline"
              label={t('treeView:addRelative')}
              onPress={addRelative}
            />
          )}
          {canEdit && !isTextLarge && (
            <Button
              variant="secondary"
              icon="person-add-outline"
              label={t('treeView:addRelative')}
              style={{ flexGrow: 1, flexShrink: 1 }}
              onPress={addRelative}
            />
          )}
          <IconButton
            icon="home-outline"
            label={t('treeView:goHome')}
            onPress={() => onFocus(undefined)}
          />
        </Row>
      </Column>
    </>
  );
});

/** The interactive tree, flat or in 3D, with the actions for its focus person. */
export function TreeExplorer({ focusId, ...props }: TreeExplorerProps): ReactElement {
  const query = useNeighborhood(focusId);
  if (query.data === null) return <NoPeopleState />;
  return (
    <QueryContent query={query}>
      {(neighborhood) => <LoadedExplorer {...props} neighborhood={neighborhood} />}
    </QueryContent>
  );
}
