import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/Text';
import type { OpenDialog } from '@/state/overlays';
import { DialogFrame } from './DialogFrame';

export function Dialog({ dialog }: { dialog: OpenDialog }): ReactElement {
  const { t } = useTranslation();
  const { title, message, actions, cancelLabel } = dialog;
  const cancelDialog = (): void => dialog.close();
  return (
    <DialogFrame title={title} onCancel={cancelDialog} onPressOutside={cancelDialog}>
      {message ? (
        <Text color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      <Column $gap="sm">
        {actions.map(({ label, value, isDestructive }, index) => {
          const safeVariant = index === 0 ? 'primary' : 'secondary';
          return (
            <Button
              key={label}
              label={label}
              variant={isDestructive ? 'destructive' : safeVariant}
              onPress={() => dialog.close(value)}
            />
          );
        })}
        <Button
          variant="neutral"
          label={cancelLabel ?? t(actions.length > 0 ? 'common:cancel' : 'common:ok')}
          onPress={cancelDialog}
        />
      </Column>
    </DialogFrame>
  );
}
