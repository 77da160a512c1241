import { zodResolver } from '@hookform/resolvers/zod';
import {
  BOX_SCORE_FIELDS,
  buildGameFormValues,
  createGameFormSchema,
  type GameDraft,
  type GameFormResult,
  getSeason,
  XP_POINTS,
} from '@hoopfed/core';
import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/sync/SyncBanners';
import {
  Button,
  Card,
  DateTimeField,
  FormTextField,
  requestConfirmation,
  Screen,
  showErrorToast,
  showToast,
  Text,
} from '@/components/ui';
import { playSuccessHaptic } from '@/haptics';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { navigateBack } from '@/navigation';
import { deleteGame, saveGame } from '@/store/actions/games';
import { usePlayerStore } from '@/store/hooks';

import { BoxScoreFields } from './BoxScoreFields';
import { BoxScoreWarningBanner } from './BoxScoreWarningBanner';

interface GameFormProps {
  mode: 'create' | 'edit';
  draft: GameDraft;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function GameForm({ mode, draft, children }: GameFormProps): ReactElement {
  const store = usePlayerStore();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(createGameFormSchema(today)),
    defaultValues: buildGameFormValues(draft),
    mode: 'onBlur',
  });
  const { isDirty, isSubmitting } = form.formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);
  const isKeyboardVisible = useIsKeyboardVisible();
  // A second tap can arrive before `isSubmitting` has disabled the button.
  const hasSaveStarted = useRef(false);
  const isNew = mode === 'create';

  async function submitGame(fields: GameFormResult): Promise<void> {
    if (BOX_SCORE_FIELDS.every((name) => form.getValues(name) === '')) {
      form.setError('pts', { message: 'Add your numbers first. Blank boxes count as 0.' }, { shouldFocus: true });
      return;
    }
    if (hasSaveStarted.current) return;
    hasSaveStarted.current = true;
    try {
      await saveGame(store, { ...fields, id: draft.id, eventId: draft.eventId });
    } catch (error) {
      hasSaveStarted.current = false;
      showErrorToast(error);
      return;
    }
    Keyboard.dismiss();
    playSuccessHaptic();
    showToast(isNew ? `Game saved. +${XP_POINTS.game} XP` : 'Box score updated.');
    disableDiscardGuard();
    router.dismissTo({ pathname: '/stats', params: { season: getSeason(fields.playedOn) } });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this game?',
      message: `It comes off your Stat Card, and you give back its ${XP_POINTS.game} XP.`,
      confirmTitle: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaves first, so that the route does not show its missing-game state.
    disableDiscardGuard();
    navigateBack();
    await deleteGame(store, draft.id).then(() => showToast('Game deleted.'), showErrorToast);
  }

  return (
    <FormProvider {...form}>
      <Screen
        title="Game Log"
        actions={isNew ? [] : [{ icon: 'trash-can-outline', label: 'Delete game', onPress: confirmDeletion }]}
        footer={
          <>
            {/* Above an open keyboard the banner would leave no room for the fields. */}
            {!isKeyboardVisible && <BoxScoreWarningBanner />}
            <Button
              title={isNew ? `Save game · +${XP_POINTS.game} XP` : 'Save changes'}
              isLoading={isSubmitting}
              onPress={() => form.handleSubmit(submitGame)()}
            />
          </>
        }
      >
        <OfflineBanner message="This game is saved here and syncs later." />
        {children}
        <BoxScoreFields />
        {isKeyboardVisible && <BoxScoreWarningBanner />}
        <Card style={styles.details}>
          <Controller
            control={form.control}
            name="playedOn"
            render={({ field, fieldState }) => (
              <DateTimeField
                label="Game date"
                mode="date"
                value={field.value}
                onChange={field.onChange}
                maximumDate={today}
                error={fieldState.error?.message}
                style={styles.detailField}
              />
            )}
          />
          <FormTextField
            control={form.control}
            name="opponent"
            label="Opponent"
            placeholder="Optional"
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            style={styles.detailField}
          />
        </Card>
        <Text variant="caption" color="muted" align="center">
          Stats are self-reported.
        </Text>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap' },
  detailField: { flexGrow: 1, flexBasis: 160 },
});
