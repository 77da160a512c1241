import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useProfileField } from '@/components/profile/useProfileField';
import { DISCLAIMERS } from '@/components/settings/disclaimers';
import { Icon, Text, TopicList, Touchable } from '@/components/ui';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme';

const ACCEPTANCE_TEXT = 'I understand this isn’t medical advice.';

export function DisclaimerStep(): ReactElement {
  return <TopicList topics={DISCLAIMERS} />;
}

export function DisclaimerCheckbox(): ReactElement {
  const { value: isAccepted, onChange } = useProfileField('disclaimerAccepted');
  return (
    <Touchable
      role="checkbox"
      aria-label={ACCEPTANCE_TEXT}
      aria-checked={isAccepted}
      onPress={() => onChange(!isAccepted)}
      style={styles.checkbox}
    >
      <Icon
        name={isAccepted ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isAccepted ? 'brandFill' : 'muted'}
        size={28}
      />
      <Text variant="strong" style={styles.label}>
        {ACCEPTANCE_TEXT}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  label: { flex: 1 },
});
