import type { LocalDate, ShoppingItem } from '@hoopfed/core';
import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, showErrorToast, showToast } from '@/components/ui';
import { formatCount } from '@/format';
import type { Reminders } from '@/services/reminders';
import { useServices } from '@/services/services';
import { useProfile } from '@/store/hooks';
import { SPACING } from '@/theme';

import { exportToReminders, formatListText, formatListTitle, type ReminderExportResult } from './shoppingExport';

const PERMISSION_DENIED_MESSAGE =
  'Reminders access is off, so your list stays here. You can allow it for Hoopfed in your phone’s Settings.';

function formatExportResult({ createdCount, updatedCount }: ReminderExportResult): string {
  const sentences = compact([
    createdCount > 0 && `Added ${formatCount(createdCount, 'item')} to Reminders.`,
    updatedCount > 0 && `Updated ${formatCount(updatedCount, 'amount')}.`,
  ]);
  return sentences.length > 0 ? sentences.join(' ') : 'It’s all in Reminders already.';
}

/** The buttons that export `items` to Reminders or the share sheet. */
export function ShoppingActions({ weekStart, items }: { weekStart: LocalDate; items: ShoppingItem[] }): ReactElement {
  const { reminders, sharing } = useServices();
  const { units } = useProfile();
  const reminderExport = useMutation({
    // Mutations with one scope run serially, so a double tap cannot create duplicates.
    scope: { id: 'reminderExport' },
    mutationFn: async (service: Reminders) =>
      (await service.requestPermission()) ? exportToReminders(service, items, units) : null,
    onSuccess: (result) => showToast(result ? formatExportResult(result) : PERMISSION_DENIED_MESSAGE),
    onError: showErrorToast,
  });

  function shareList(): void {
    sharing.shareText(formatListText(weekStart, items, units), formatListTitle(weekStart)).catch(showErrorToast);
  }

  return (
    <View style={styles.buttons}>
      {reminders && (
        <Button
          title="Send to Reminders"
          isLoading={reminderExport.isPending}
          onPress={() => reminderExport.mutate(reminders)}
          style={styles.button}
        />
      )}
      <Button title="Share list" variant="secondary" onPress={shareList} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  button: { flexGrow: 1, maxWidth: '100%' },
});
