import {
  DIETARY_NEED_LABELS,
  DIETARY_NEEDS,
  type DietaryNeed,
  type MealPlanFormValues,
  type MealPlanSetup,
} from '@hoopfed/core';
import { difference } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Card, MultiChoiceChips, requestConfirmation, Text } from '@/components/ui';
import { useProfile } from '@/store/hooks';

interface DietaryNeedsFieldProps {
  control: Control<MealPlanFormValues, unknown, MealPlanSetup>;
}

/** Asks for confirmation before it deselects a need that the profile holds. */
export function DietaryNeedsField({ control }: DietaryNeedsFieldProps): ReactElement {
  const { dietaryNeeds: profileNeeds } = useProfile();
  const { field } = useController({ control, name: 'dietary' });

  async function selectNeeds(needs: DietaryNeed[]): Promise<void> {
    const removedProfileNeed = difference(field.value, needs).find((need) => profileNeeds.includes(need));
    const isConfirmed =
      removedProfileNeed === undefined ||
      (await requestConfirmation({
        title: `Turn off “${DIETARY_NEED_LABELS[removedProfileNeed]}”?`,
        message: 'Building this week also takes it off your profile. Your meals and tips will stop following it.',
        confirmTitle: 'Turn it off',
        cancelTitle: 'Keep it',
        isDestructive: true,
      }));
    if (isConfirmed) field.onChange(needs);
  }

  return (
    <Card>
      <MultiChoiceChips
        label="Dietary needs"
        options={DIETARY_NEEDS}
        getTitle={(need) => DIETARY_NEED_LABELS[need]}
        value={field.value}
        onChange={selectNeeds}
      />
      <Text variant="caption" color="muted">
        These always come before your favorites, and they’re saved to your profile. Brands differ, so still check
        labels.
      </Text>
    </Card>
  );
}
