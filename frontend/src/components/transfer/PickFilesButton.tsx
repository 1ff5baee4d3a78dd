import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import type { PickedFile } from '@/platform/platform';
import { useServices } from '@/services/app-services';
import { showError } from '@/services/errors';

interface PickFilesButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  multiple?: boolean;
  /** Receives at least one file. */
  onPick: (files: PickedFile[]) => Promise<void>;
}

/** Offers files of every type, because phones know no MIME type for GEDCOM or for backups. */
export function PickFilesButton({
  multiple,
  onPick,
  ...props
}: PickFilesButtonProps): ReactElement {
  const { platform } = useServices();
  const pickFiles = async (): Promise<void> => {
    const files = await platform.files.pickFiles({ multiple });
    if (files.length > 0) await onPick(files);
  };
  return <Button {...props} onPress={() => pickFiles().catch(showError)} />;
}
