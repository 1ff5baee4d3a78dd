import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showDialog } from '@/state/overlays';

interface DiscardGuardOptions {
  /** Ignores requests to close, because a save that has started cannot be discarded. */
  isSaving?: boolean;
  onDiscard?: () => Promise<void>;
}

/** Asks before the screen closes with unsaved changes, whether by cross, gesture or back button. */
export function useDiscardGuard(
  hasChanges: boolean,
  { isSaving, onDiscard }: DiscardGuardOptions = {},
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaving) return;
    const shouldDiscard = await showDialog({
      title: t('common:discard.title'),
      message: t('common:discard.message'),
      actions: [{ value: true, label: t('common:discard.confirm'), isDestructive: true }],
      cancelLabel: t('common:discard.cancel'),
    });
    if (!shouldDiscard) return;
    await onDiscard?.();
    navigation.dispatch(data.action);
  });
}
