import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/screen/Screen';
import { ScrollContent } from '@/components/screen/ScrollContent';
import { Grid } from '@/components/ui/Grid';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCanEdit, useIsOwner, useTree, useTreeSummary } from '@/hooks/use-tree';
import { MENU_GROUPS, useAppNavigation } from '@/navigation/routes';
import { FEATURES } from '../features';

const MENU_ITEMS = FEATURES.flatMap(({ menuItems }) => menuItems ?? []);

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tree = useTree();
  const treeName = useTreeSummary('name');
  const hasRole = { editor: useCanEdit(), owner: useIsOwner() };
  const allowedItems = MENU_ITEMS.filter(({ minimumRole }) => !minimumRole || hasRole[minimumRole]);
  return (
    <Screen
      variant="root"
      title={t('common:tabs.More')}
      subtitle={treeName}
      helpKey="common:more.help"
    >
      <ScrollContent>
        {MENU_GROUPS.map((group) => {
          const items = allowedItems.filter((item) => item.group === group);
          if (items.length === 0) return null;
          return (
            <Section key={group} title={t(`common:more.groups.${group}`)}>
              <Grid>
                {items.map((item) => (
                  <ListRow
                    key={item.titleKey}
                    title={t(item.titleKey)}
                    icon={item.icon}
                    iconColor={item.color}
                    style={{ flexGrow: 1 }}
                    onPress={() => item.openScreen(navigation, tree.id)}
                  />
                ))}
              </Grid>
            </Section>
          );
        })}
      </ScrollContent>
    </Screen>
  );
}
