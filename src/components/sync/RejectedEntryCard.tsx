import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, requestConfirmation, Row, showErrorToast, Text } from '@/components/ui';
import { usePlayerStore, useProfile } from '@/store/hooks';
import { type OutboxEntry, requiresPro } from '@/store/outbox';

/** A write that the server refused, with the way to fix it and the option to discard it. */
export function RejectedEntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const store = usePlayerStore();
  const { isPro } = useProfile();

  function getFixAction(): { title: string; onPress(): void } {
    const { fixPath } = entry;
    if (requiresPro(entry) && !isPro) return { title: 'Upgrade', onPress: () => router.push('/paywall') };
    if (fixPath && !requiresPro(entry)) return { title: 'Fix', onPress: () => router.navigate(fixPath) };
    return { title: 'Try again', onPress: () => store.retryEntry(entry) };
  }

  async function discardEntry(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this?',
      message: 'It isn’t saved to your account, so it will be gone for good.',
      confirmTitle: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await store.discardRejectedEntry(entry).catch(showErrorToast);
  }

  return (
    <Card>
      <Text variant="strong">{entry.label}</Text>
      <Text color="muted">{entry.rejection?.message}</Text>
      <Row>
        {entry.rejection?.code !== 'corrupt' && <Button {...getFixAction()} variant="tinted" style={styles.button} />}
        <Button title="Discard" variant="neutral" onPress={discardEntry} style={styles.button} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
