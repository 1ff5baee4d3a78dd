import type { HandoffOffer } from '@kinbough/core/sync/handoff';
import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useTreeList } from '@/hooks/use-tree';
import { useAppNavigation, type AppNavigation } from '@/navigation/routes';
import { useCloud } from '@/state/cloud';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/theme';

const Frame = styled.View`
  flex-direction: row;
  align-items: center;
  align-self: center;
  width: 100%;
  max-width: ${MAX_CONTENT_WIDTH}px;
  padding: ${SPACING.md}px ${SPACING.md}px ${SPACING.xs}px ${SPACING.gutter}px;
`;

function openPosition(navigation: AppNavigation, { treeId, screen, params }: HandoffOffer): void {
  const stack = navigation.getParent<AppNavigation | undefined>() ?? navigation;
  const isStackScreen = stack.getState().routeNames.some((name) => name === screen);
  const routes = isStackScreen
    ? [
        { name: 'TreeTabs', params: { treeId } },
        { name: screen, params: { ...params, treeId } },
      ]
    : [{ name: 'TreeTabs', params: { treeId, screen, params } }];
  stack.dispatch(
    CommonActions.reset({ index: routes.length, routes: [{ name: 'Trees' }, ...routes] }),
  );
}

function dismissOffer(): void {
  useCloud.setState({ handoffOffer: undefined });
}

/** Offers to continue where another of the user's devices left off. */
export function HandoffBanner({ offer }: { offer: HandoffOffer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const treeName = useTreeList().data?.find(({ id }) => id === offer.treeId)?.name;
  if (treeName === undefined) return null;
  return (
    <Frame>
      <ListRow
        icon="swap-horizontal-outline"
        title={t('account:handoff.offer', { tree: treeName, screen: offer.screenTitle })}
        detail={t('account:handoff.source', { device: offer.deviceName })}
        style={{ flex: 1 }}
        onPress={() => {
          dismissOffer();
          openPosition(navigation, offer);
        }}
      />
      <IconButton
        icon="close"
        color="secondary"
        label={t('account:handoff.dismiss')}
        onPress={dismissOffer}
      />
    </Frame>
  );
}
