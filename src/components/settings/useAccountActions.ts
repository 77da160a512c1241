import { useMutation } from '@tanstack/react-query';

import { type ConfirmationOptions, requestConfirmation, showErrorToast, showToast } from '@/components/ui';
import { formatCount } from '@/format';
import { countUnsentRecords, deleteAccount } from '@/store/actions/account';
import { usePlayerStore, useSessionStore } from '@/store/hooks';

const DELETION_CONFIRMATION: ConfirmationOptions = {
  title: 'Delete your account?',
  message:
    'Your profile, meals, photos, games, plans and rank are erased for good.\n\nThis doesn’t cancel a Pro subscription. Cancel it separately in your app store, or it keeps renewing.',
  confirmTitle: 'Delete everything',
  cancelTitle: 'Keep my account',
  isDestructive: true,
};

interface AccountActions {
  confirmSignOut(): Promise<void>;
  confirmDeletion(): Promise<void>;
  isDeleting: boolean;
}

function buildSignOutConfirmation(unsentCount: number): ConfirmationOptions {
  if (unsentCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Everything you’ve saved stays on your account and comes back when you sign in.',
      confirmTitle: 'Yes, sign out',
      cancelTitle: 'Stay signed in',
    };
  }
  return {
    title: `${formatCount(unsentCount, 'change')} not backed up`,
    message:
      'Signing out clears this phone, and anything that hasn’t synced is lost. To keep it, stay signed in until it syncs.',
    confirmTitle: 'Sign out anyway',
    cancelTitle: 'Stay signed in',
    isDestructive: true,
  };
}

/** Works with and without a profile. */
export function useAccountActions(): AccountActions {
  const store = usePlayerStore();
  const sessionStore = useSessionStore();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(store, sessionStore),
    onSuccess: () => showToast('Your account is deleted.'),
    onError: showErrorToast,
  });

  return {
    isDeleting: deletion.isPending,
    async confirmSignOut() {
      const isConfirmed = await requestConfirmation(buildSignOutConfirmation(countUnsentRecords(store)));
      if (isConfirmed) await sessionStore.signOut().catch(showErrorToast);
    },
    async confirmDeletion() {
      if (await requestConfirmation(DELETION_CONFIRMATION)) deletion.mutate();
    },
  };
}
