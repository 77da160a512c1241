import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button, ListRow, requestConfirmation, showErrorToast, showToast } from '@/components/ui';
import { regenerateHandle } from '@/store/actions/rank';
import { usePlayerStore, useProfile } from '@/store/hooks';

export function HandleRow(): ReactElement {
  const store = usePlayerStore();
  const { handle } = useProfile();
  const mutation = useMutation({
    mutationFn: () => regenerateHandle(store),
    onSuccess: (profile) => showToast(`You’re now ${profile.handle}.`),
    onError: showErrorToast,
  });

  async function confirmRegeneration(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Get a new handle?',
      message: `We pick one at random, and you can’t go back to ${handle}. Your XP and tier stay.`,
      confirmTitle: 'Get a new handle',
      cancelTitle: 'Keep this one',
    });
    if (isConfirmed) mutation.mutate();
  }

  return (
    <ListRow
      title={handle}
      subtitle="Your handle"
      action={
        <Button
          title="New"
          label="New handle"
          icon="dice-multiple"
          variant="tinted"
          isLoading={mutation.isPending}
          onPress={confirmRegeneration}
        />
      }
    />
  );
}
