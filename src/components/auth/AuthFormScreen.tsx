import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, CoverPanel, Icon, type IconName, Row, Screen, Text } from '@/components/ui';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { SPACING } from '@/theme';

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
      cover={
        <CoverPanel>
          <Row gap={SPACING.gutter}>
            <View style={styles.text}>
              <Text role="heading" aria-level={2} variant="title" color="onFill">
                {heading}
              </Text>
              <Text color="onFill" style={styles.message}>
                {message}
              </Text>
            </View>
            <Icon name={icon} color="brandArt" size={48} />
          </Row>
        </CoverPanel>
      }
      footer={
        <>
          {form.errorMessage ? <Banner tone="error" icon="alert-circle-outline" message={form.errorMessage} /> : null}
          <Button title={submitTitle} isLoading={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      {banner}
      <Card style={styles.fields}>{children}</Card>
      {secondaryActions}
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { opacity: 0.82 },
  fields: { gap: SPACING.gutter },
  text: { flex: 1 },
});
