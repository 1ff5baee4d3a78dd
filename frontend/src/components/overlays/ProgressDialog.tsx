import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import type { ProgressState } from '@/state/overlays';
import { DialogFrame } from './DialogFrame';

export function ProgressDialog({ progress }: { progress: ProgressState }): ReactElement {
  const { t } = useTranslation();
  return (
    <DialogFrame title={progress.title} onCancel={progress.cancel}>
      <ProgressBar label={progress.title} fraction={progress.fraction} />
      <Button variant="neutral" label={t('common:cancel')} onPress={progress.cancel} />
    </DialogFrame>
  );
}
