import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { GroupLabel, IconTile, ListGroup, ListRow, showErrorToast } from '@/components/ui';
import { useServices } from '@/services/services';
import { exportAccountData } from '@/store/actions/account';
import { usePlayerStore } from '@/store/hooks';
import { useColors } from '@/theme';

import { useAccountActions } from './useAccountActions';

export function AccountGroup(): ReactElement {
  const store = usePlayerStore();
  const colors = useColors();
  const { sharing } = useServices();
  const { confirmSignOut, confirmDeletion, isDeleting } = useAccountActions();
  const { mutate: startExport, isPending: isExporting } = useMutation({
    mutationFn: () => exportAccountData(store, sharing),
    onError: showErrorToast,
  });
  const spinner = <ActivityIndicator accessibilityLabel="Working" color={colors.brandFill} />;

  return (
    <>
      <GroupLabel text="Account" />
      <ListGroup>
        <ListRow
          title="Export my data"
          subtitle={isExporting ? 'Packing your season. Keep Hoopfed open.' : 'Every record and photo, in one zip file'}
          leading={<IconTile name="tray-arrow-down" tone="water" />}
          trailing={isExporting && spinner}
          onPress={isExporting ? undefined : startExport}
        />
        <ListRow
          title="Sign out"
          subtitle={store.session.email ?? 'Signed in with Apple'}
          leading={<IconTile name="logout" tone="muted" />}
          onPress={confirmSignOut}
        />
        <ListRow
          title="Delete account"
          titleColor="error"
          subtitle="Erases every record and photo"
          leading={<IconTile name="trash-can-outline" tone="error" />}
          trailing={isDeleting && spinner}
          onPress={isDeleting ? undefined : confirmDeletion}
        />
      </ListGroup>
    </>
  );
}
