import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';

import { BodyFields } from '@/components/profile/BodyFields';
import { confirmAge } from '@/components/profile/confirmAge';
import { LevelField } from '@/components/profile/LevelField';
import { PositionField } from '@/components/profile/PositionField';
import {
  buildProfileFormSchema,
  buildProfileFormValues,
  type ProfileFormValues,
  selectChangedFields,
} from '@/components/profile/profileForm';
import { RoutineFields } from '@/components/profile/RoutineFields';
import { Button, GroupLabel, Screen, showErrorToast, showToast } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { navigateBack } from '@/navigation';
import { updateProfile } from '@/store/actions/profile';
import { usePlayerStore } from '@/store/hooks';

export default function EditProfileRoute(): ReactElement {
  const store = usePlayerStore();
  const today = useToday();
  const scrollRef = useRef<ScrollView>(null);
  const [initialValues] = useState(() => buildProfileFormValues(store.getProfile()));
  const form = useForm({
    resolver: zodResolver(buildProfileFormSchema(today, initialValues.birthDate)),
    defaultValues: initialValues,
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);

  async function saveProfile(values: ProfileFormValues): Promise<void> {
    const update = selectChangedFields(initialValues, values);
    if (Object.keys(update).length > 0) await updateProfile(store, update);
    showToast('Profile saved.');
    disableDiscardGuard();
    navigateBack();
  }

  async function submitForm(): Promise<void> {
    if (!(await form.trigger())) {
      // Only the body fields at the top can be invalid.
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    const birthDate = form.getValues('birthDate');
    if (birthDate !== initialValues.birthDate && !(await confirmAge(birthDate, today))) return;
    await form.handleSubmit(saveProfile)().catch(showErrorToast);
  }

  return (
    <FormProvider {...form}>
      <Screen
        title="Edit profile"
        scrollRef={scrollRef}
        footer={<Button title="Save profile" isLoading={isSubmitting || isSubmitSuccessful} onPress={submitForm} />}
      >
        <GroupLabel text="About you" />
        <BodyFields />
        <GroupLabel text="Position" />
        <PositionField />
        <GroupLabel text="Level" />
        <LevelField />
        <RoutineFields />
      </Screen>
    </FormProvider>
  );
}
