import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LeaderboardSwitch } from '@/components/leaderboard/LeaderboardSwitch';
import { UnitsPicker } from '@/components/profile/UnitsPicker';
import { BlockedRemindersBanner } from '@/components/schedule/BlockedRemindersBanner';
import { REMINDER_LEAD_HOURS } from '@/components/schedule/reminderPlan';
import { GroupLabel, ListGroup, requestConfirmation, showErrorToast, SwitchRow } from '@/components/ui';
import { formatCount } from '@/format';
import { useServices } from '@/services/services';
import { updateProfile } from '@/store/actions/profile';
import { usePlayerStore, useProfile } from '@/store/hooks';
import { SPACING } from '@/theme';

const REMINDER_TIMES_TEXT = `${formatCount(REMINDER_LEAD_HOURS.game, 'hour')} before games, ${formatCount(REMINDER_LEAD_HOURS.practice, 'hour')} before practices`;

export function PreferencesGroup(): ReactElement {
  const store = usePlayerStore();
  const profile = useProfile();
  const { notifier, openSystemSettings } = useServices();

  async function setRemindersEnabled(remindersEnabled: boolean): Promise<void> {
    await updateProfile(store, { remindersEnabled });
    if (!remindersEnabled || (await notifier.requestPermission())) return;
    const isConfirmed = await requestConfirmation({
      title: 'Notifications are off',
      message: 'Allow notifications for Hoopfed in your phone’s Settings to get reminders.',
      confirmTitle: 'Open Settings',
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
          subtitle={REMINDER_TIMES_TEXT}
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
