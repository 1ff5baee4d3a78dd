import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TreeHome } from '@/components/home/TreeHome';
import { PersonPicker } from '@/components/people/PersonPicker';
import { CONTENT_COLUMN_STYLE } from '@/components/screen/content-style';
import { Screen } from '@/components/screen/Screen';
import { TreeExplorer } from '@/components/tree/TreeExplorer';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SampleBanner } from '@/components/welcome/SampleBanner';
import { useTreeSummary } from '@/hooks/use-tree';
import { useAppNavigation, type TabProps } from '@/navigation/routes';
import { SPACING } from '@/theme/theme';

const VIEWS = [
  { value: 'home', icon: 'grid-outline', helpKey: 'home:help' },
  { value: 'tree', icon: 'git-network-outline', helpKey: 'treeView:help' },
  { value: '3d', icon: 'cube-outline', helpKey: 'treeView:help3d' },
] as const;

/** The Tree tab: the tree's home, the interactive tree and the 3D view. */
export function TreeScreen({ route, navigation }: TabProps<'Tree'>): ReactElement {
  const { t } = useTranslation();
  const stackNavigation = useAppNavigation();
  const name = useTreeSummary('name');
  const count = useTreeSummary('personCount') ?? 0;
  const [isFinding, setIsFinding] = useState(false);
  const { value: view, helpKey } =
    VIEWS.find(({ value }) => value === route.params?.view) ?? VIEWS[0];
  const setFocusId = useCallback(
    (focusId: string | undefined) => navigation.setParams({ focusId }),
    [navigation],
  );

  return (
    <Screen
      title={name ?? ''}
      subtitle={t('people:count', { count })}
      helpKey={helpKey}
      leading={
        <IconButton
          icon="leaf-outline"
          label={t('trees:title')}
          onPress={() => stackNavigation.popTo('Trees')}
        />
      }
      actions={
        count > 0 && (
          <IconButton
            icon="search-outline"
            label={t('treeView:find')}
            onPress={() => setIsFinding(true)}
          />
        )
      }
    >
      <SampleBanner />
      <View style={[CONTENT_COLUMN_STYLE, { paddingTop: SPACING.sm, paddingBottom: SPACING.xs }]}>
        <SegmentedControl
          label={t('treeView:view')}
          value={view}
          onChange={(value) => navigation.setParams({ view: value })}
          choices={VIEWS.map(({ value, icon }) => ({
            value,
            icon,
            label: t(`treeView:views.${value}`),
          }))}
        />
      </View>
      {view === 'home' ? (
        <TreeHome />
      ) : (
        <TreeExplorer is3d={view === '3d'} focusId={route.params?.focusId} onFocus={setFocusId} />
      )}
      <PersonPicker
        title={t('treeView:find')}
        isOpen={isFinding}
        onClose={() => setIsFinding(false)}
        onPick={({ id }) =>
          navigation.setParams({ focusId: id, view: view === '3d' ? '3d' : 'tree' })
        }
      />
    </Screen>
  );
}
