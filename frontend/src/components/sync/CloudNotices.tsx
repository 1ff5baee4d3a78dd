import type { JsonObject } from '@kinbough/core/model/json';
import { useIsFocused, useRoute } from '@react-navigation/native';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TreeContext, useTree, useTreeSummary } from '@/hooks/use-tree';
import { useServices } from '@/services/app-services';
import { useCloud } from '@/state/cloud';
import { HandoffBanner } from './HandoffBanner';
import { SyncBanner } from './SyncBanner';

/** Screens that the user only passes through are not saved as a position. */
const POSITION_DELAY_MS = 1000;

function useHandoffPosition(treeId: string, title: string): void {
  const { t, i18n } = useTranslation();
  const { cloud } = useServices();
  const { name: screen, params } = useRoute();
  const screenTitle = i18n.exists(`common:tabs.${screen}`) ? t(`common:tabs.${screen}`) : title;

  // Opening a screen of a tree declines the offer.
  useEffect(() => useCloud.setState({ handoffOffer: undefined }), []);

  useEffect(() => {
    const position = { treeId, screen, screenTitle, params: { ...params } as JsonObject };
    const timer = setTimeout(() => cloud.session?.savePosition(position), POSITION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [cloud, treeId, screen, screenTitle, params]);
}

function CloudTreeNotices({ title }: { title: string }): ReactElement {
  const tree = useTree();
  useHandoffPosition(tree.id, title);
  return <SyncBanner treeId={tree.id} />;
}

function TreeNotices({ title }: { title: string }): ReactNode {
  return useTreeSummary('storageMode') === 'cloud' && <CloudTreeNotices title={title} />;
}

function AccountNotices({ title, isEditor }: { title: string; isEditor: boolean }): ReactNode {
  const hasTree = use(TreeContext) !== undefined;
  const offer = useCloud((state) => state.handoffOffer);
  const isTreeList = useRoute().name === 'Trees';
  const canOffer = isTreeList || (hasTree && !isEditor);
  if (!useIsFocused()) return null;
  return (
    <>
      {hasTree && <TreeNotices title={title} />}
      {offer && canOffer && <HandoffBanner offer={offer} />}
    </>
  );
}

/** Sits under every screen's header. It shows sync trouble and handoff offers, and saves the handoff position. */
export function CloudNotices(props: { title: string; isEditor: boolean }): ReactNode {
  return useCloud((state) => state.email !== undefined) && <AccountNotices {...props} />;
}
