import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, HeroCard, type IconName, IconTile, Row, Screen, Text } from '@/components/ui';
import { SPACING } from '@/theme';

import { useAndroidBack } from './useAndroidBack';
import type { FormSubmission } from './useAuthForm';

interface AuthFormScreenProps {
  title: string;
  icon: IconName;
  heading: string;
  message: string;
  submitTitle: string;
  form: FormSubmission;
  /** The form's fields. */
  children: ReactNode;
  banner?: ReactNode;
  secondaryActions?: ReactNode;
  /** Replaces leaving the route, for the header button and for Android's back button. */
  onBack?(): void;
}

export function AuthFormScreen({
  title,
  icon,
  heading,
  message,
  submitTitle,
  form,
  children,
  banner,
  secondaryActions,
  onBack,
}: AuthFormScreenProps): ReactElement {
  useAndroidBack(onBack);
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <>
          {form.errorMessage ? <Banner tone="error" icon="alert-circle-outline" message={form.errorMessage} /> : null}
          <Button title={submitTitle} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      {banner}
      <HeroCard>
        <Row gap={SPACING.gutter} style={styles.introduction}>
          <IconTile name={icon} />
          <View style={styles.text}>
            <Text role="heading" aria-level={2} variant="heading">
              {heading}
            </Text>
            <Text variant="caption" color="muted">
              {message}
            </Text>
          </View>
        </Row>
        {children}
      </HeroCard>
      {secondaryActions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'flex-start', marginBottom: 4 },
  text: { flex: 1 },
});
