import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BodyFields } from '@/components/profile/BodyFields';
import { useAccountActions } from '@/components/settings/useAccountActions';
import { Button, Row, Text } from '@/components/ui';

/** Also offers sign-out and deletion, because Settings is unreachable without a profile. */
export function BodyStep(): ReactElement {
  const { confirmSignOut, confirmDeletion, isDeleting } = useAccountActions();
  return (
    <>
      <BodyFields />
      <Text variant="caption" color="muted" align="center">
        Other players never see your age, height or weight.
      </Text>
      <Row isSpread style={styles.accountActions}>
        <Button variant="text" title="Sign out" onPress={confirmSignOut} />
        <Button variant="text" title="Delete account" isLoading={isDeleting} onPress={confirmDeletion} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  accountActions: { marginTop: 'auto' },
});
