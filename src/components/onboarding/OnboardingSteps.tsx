import { zodResolver } from '@hookform/resolvers/zod';
import type { LocalDate } from '@hoopfed/core';
import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { type ReactElement, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, type ScrollView, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { confirmAge } from '@/components/profile/confirmAge';
import { getDefaultUnits } from '@/components/profile/measurementText';
import { buildProfileFormSchema } from '@/components/profile/profileForm';
import { Banner, Button, FieldError, Screen } from '@/components/ui';
import { formatError } from '@/format';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useToday } from '@/hooks/useClock';
import { createProfile, type OnboardingAnswers } from '@/store/actions/profile';
import { usePlayerStore } from '@/store/hooks';
import { SPACING } from '@/theme';

import { DisclaimerCheckbox } from './DisclaimerStep';
import { StepHeader } from './StepHeader';
import { ONBOARDING_STEPS } from './steps';

const EMPTY_VALUES = {
  birthDate: '',
  heightCm: NaN,
  weightKg: NaN,
  trainingDays: [],
  goals: [],
  dietaryNeeds: [],
  disclaimerAccepted: false,
};

export function OnboardingSteps(): ReactElement {
  const store = usePlayerStore();
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const [stepIndex, setStepIndex] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [confirmedBirthDate, setConfirmedBirthDate] = useState<LocalDate | null>(null);
  const form = useForm({
    resolver: zodResolver(buildProfileFormSchema(today)),
    defaultValues: { ...EMPTY_VALUES, units: getDefaultUnits(getLocales()[0].regionCode) },
  });
  const { errors } = form.formState;
  const creation = useMutation({ mutationFn: (answers: OnboardingAnswers) => createProfile(store, answers) });

  const step = ONBOARDING_STEPS[stepIndex];
  const isLastStep = stepIndex === ONBOARDING_STEPS.length - 1;
  const openPreviousStep = stepIndex > 0 ? () => openStep(stepIndex - 1) : undefined;
  useAndroidBack(openPreviousStep);

  function openStep(index: number): void {
    setStepIndex(index);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(ONBOARDING_STEPS[index].title);
  }

  async function completeStep(): Promise<void> {
    Keyboard.dismiss();
    if (!(await form.trigger(step.fieldNames))) {
      if (step.hasInlineErrors) scrollRef.current?.scrollTo({ y: headerHeight });
      else scrollRef.current?.scrollToEnd();
      return;
    }

    const birthDate = form.getValues('birthDate');
    if (birthDate !== confirmedBirthDate && !(await confirmAge(birthDate, today))) return;
    setConfirmedBirthDate(birthDate);

    if (isLastStep) await form.handleSubmit((answers) => creation.mutate(answers))();
    else openStep(stepIndex + 1);
  }

  return (
    <FormProvider {...form}>
      <Screen
        title="Build your player"
        onBack={openPreviousStep ?? null}
        scrollRef={scrollRef}
        cover={<StepHeader stepIndex={stepIndex} onHeightChange={setHeaderHeight} />}
        footer={
          <>
            {isLastStep && creation.isError && (
              <Banner tone="error" icon="alert-circle-outline" message={formatError(creation.error)} />
            )}
            {isLastStep && <DisclaimerCheckbox />}
            {!step.hasInlineErrors && <FieldError message={errors[step.fieldNames[0]]?.message} />}
            <Button
              title={isLastStep ? 'Reveal my card' : 'Continue'}
              isLoading={creation.isPending}
              onPress={completeStep}
            />
          </>
        }
      >
        <Animated.View key={stepIndex} entering={FadeIn} style={styles.step}>
          <step.Content />
        </Animated.View>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: SPACING.gap },
});
