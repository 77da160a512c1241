import { AccessibilityInfo, Keyboard } from 'react-native';
import { create } from 'zustand';

import { formatError } from '@/format';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
}

export interface PendingConfirmation extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
}

export interface ToastMessage {
  message: string;
  isError: boolean;
}

interface OverlayState {
  /** The mounted `OverlayHost`s in mount order: the root, then any open sheets. Only the last one renders. */
  hostIds: string[];
  confirmation: PendingConfirmation | null;
  toast: ToastMessage | null;
}

export const useOverlayStore = create<OverlayState>(() => ({ hostIds: [], confirmation: null, toast: null }));

/** Shows a dialog and resolves with whether the player confirmed it. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  Keyboard.dismiss();
  useOverlayStore.getState().confirmation?.resolve(false);
  return new Promise((resolve) => {
    function closeDialog(isConfirmed: boolean): void {
      useOverlayStore.setState({ confirmation: null });
      resolve(isConfirmed);
    }
    useOverlayStore.setState({ confirmation: { ...options, resolve: closeDialog } });
  });
}

function publishToast(toast: ToastMessage): void {
  AccessibilityInfo.announceForAccessibility(toast.message);
  useOverlayStore.setState({ toast });
}

export function showToast(message: string): void {
  publishToast({ message, isError: false });
}

export function showErrorToast(error: unknown): void {
  publishToast({ message: formatError(error), isError: true });
}
