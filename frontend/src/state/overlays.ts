import { create } from 'zustand';

export interface ToastRequest {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface DialogAction<Value> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<Value = unknown> {
  title: string;
  message?: string;
  actions: DialogAction<Value>[];
  /** Replaces "Cancel", or "OK" in a dialog without actions. */
  cancelLabel?: string;
}

export interface OpenDialog extends DialogRequest {
  close(value?: unknown): void;
}

export interface ProgressState {
  title: string;
  fraction: number;
  cancel(): void;
}

interface OverlayState {
  toast?: ToastRequest;
  dialogs: OpenDialog[];
  progress?: ProgressState;
  /** The open sheets, bottom first. Overlays render inside the last one, as nothing can cover a native modal. */
  sheetIds: string[];
}

export const useOverlays = create<OverlayState>(() => ({ dialogs: [], sheetIds: [] }));

export function showToast(toast: ToastRequest): void {
  useOverlays.setState({ toast });
}

export function hideToast(): void {
  useOverlays.setState({ toast: undefined });
}

/** Resolves to the chosen action's value, or to undefined when the user cancels. */
export function showDialog<Value>(request: DialogRequest<Value>): Promise<Value | undefined> {
  return new Promise((resolve) => {
    const dialog: OpenDialog = {
      ...request,
      close(value) {
        useOverlays.setState(({ dialogs }) => ({
          dialogs: dialogs.filter((other) => other !== dialog),
        }));
        resolve(value as Value | undefined);
      },
    };
    useOverlays.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

/** Cancels the dialogs that have actions. Notices and errors stay open. */
export function cancelConfirmations(): void {
  for (const dialog of useOverlays.getState().dialogs)
    if (dialog.actions.length > 0) dialog.close();
}

export async function confirmAction({
  title,
  message,
  confirmLabel,
  isDestructive,
}: {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}): Promise<boolean> {
  const answer = await showDialog({
    title,
    message,
    actions: [{ value: true, label: confirmLabel, isDestructive }],
  });
  return answer === true;
}
