import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/state/overlays';

interface RemoveButtonProps {
  label: string;
  /** A blank item is removed without a question. */
  isBlank: boolean;
  onRemove: () => void;
}

/** Removes an item from a form. */
export function RemoveButton({ label, isBlank, onRemove }: RemoveButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirmRemoval = async (): Promise<void> => {
    const question = {
      title: t('person:removal.question'),
      message: t('person:removal.message'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    };
    if (isBlank || (await confirmAction(question))) onRemove();
  };
  return <Button variant="danger" icon="trash-outline" label={label} onPress={confirmRemoval} />;
}
