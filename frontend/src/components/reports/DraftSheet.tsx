import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, type SheetControl } from '@/components/overlays/Sheet';
import { Button } from '@/components/ui/Button';

interface DraftSheetProps<Value> extends SheetControl {
  title: string;
  value: Value;
  /** Also receives the value that the changes started from. */
  onApply: (value: Value, initialValue: Value) => void;
  children: (draft: Value, setDraft: (draft: Value) => void) => ReactNode;
}

/** Collects changes to `value` and applies them together when it closes, however it is closed. */
export function DraftSheet<Value>({
  title,
  value,
  onApply,
  isOpen,
  onClose,
  children,
}: DraftSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<{ draft: Value; initialValue: Value }>();

  const applyAndClose = (): void => {
    onClose();
    if (changes) onApply(changes.draft, changes.initialValue);
    setChanges(undefined);
  };

  return (
    <Sheet
      title={title}
      isOpen={isOpen}
      onClose={applyAndClose}
      footer={<Button label={t('common:done')} onPress={applyAndClose} />}
    >
      {children(changes?.draft ?? value, (draft) =>
        setChanges({ draft, initialValue: changes?.initialValue ?? value }),
      )}
    </Sheet>
  );
}
