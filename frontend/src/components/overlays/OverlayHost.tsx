import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useOverlays } from '@/state/overlays';
import { Dialog } from './Dialog';
import { ProgressDialog } from './ProgressDialog';
import { Toast, useToastTimeout } from './Toast';

/** Draws the toast and dialogs over `children`. The app and each sheet have a host; the topmost is active. */
export function OverlayHost({
  sheetId,
  children,
}: PropsWithChildren<{ sheetId?: string }>): ReactElement {
  const { toast, dialogs, progress, sheetIds } = useOverlays();
  useToastTimeout(sheetId === undefined ? toast : undefined);
  const isActive = sheetIds.at(-1) === sheetId;
  const dialog = dialogs.at(0);
  const isCovered = isActive && Boolean(dialog ?? progress);
  return (
    <>
      <View
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={{ flex: 1 }}
      >
        {children}
      </View>
      {isActive && toast && <Toast toast={toast} isInSheet={sheetId !== undefined} />}
      {isActive && progress && !dialog && <ProgressDialog progress={progress} />}
      {isActive && dialog && <Dialog dialog={dialog} />}
    </>
  );
}
