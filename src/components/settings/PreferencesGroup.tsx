import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LeaderboardSwitch } from '@/components/leaderboard/LeaderboardSwitch';
import { UnitsPicker } from '@/components/profile/UnitsPicker';
import { BlockedRemindersBanner } from '@/components/schedule/BlockedRemindersBanner';
import { GroupLabel, ListGroup, requestConfirmation, showErrorToast, SwitchRow } from '@/components/ui';
import { useServices } from '@/services/services';
import { updateProfile } from '@/store/actions/profile';
import { usePlayerStore, useProfile } from '@/store/hooks';
import { SPACING } from '@/theme';

export function PreferencesGroup(): ReactElement {
  const store = usePlayerStore();
  const profile = useProfile();
  const { notifier, openSystemSettings } = useServices();

  async function setRemindersEnabled(remindersEnabled: boolean): Promise<void> {
    await updateProfile(store, { remindersEnabled });
    if (!remindersEnabled || (await notifier.requestPermission())) return;
    const isConfirmed = await requestConfirmation({
      title: 'Notifications are off',
      message: 'Allow notifications for Hoopfed in your phone’s settings to get reminders.',
      confirmTitle: 'Open settings',
      cancelTitle: 'Not now',
    });
    if (isConfirmed) await openSystemSettings();
  }

  return (
    <>
      <GroupLabel text="Preferences" />
      <ListGroup>
        <View style={styles.units}>
          <UnitsPicker
            value={profile.units}
            onChange={(units) => updateProfile(store, { units }).catch(showErrorToast)}
          />
        </View>
        <SwitchRow
          title="Fueling reminders"
          subtitle="3 hours before games, 1 hour before practices"
          value={profile.remindersEnabled}
          onChange={(isEnabled) => setRemindersEnabled(isEnabled).catch(showErrorToast)}
        />
        <LeaderboardSwitch />
      </ListGroup>
      <BlockedRemindersBanner />
    </>
  );
}

const styles = StyleSheet.create({
  units: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.gap },
});
