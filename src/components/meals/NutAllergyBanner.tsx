import { formatInlineFoodName, type MealItem } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useProfile } from '@/store/hooks';

import { useFoodCatalog } from '../foods/useFoodCatalog';

/** A scan without a flagged item also gets a notice, so that the lack of a warning is never read as "safe". */
export function NutAllergyBanner({ items, hasPhoto }: { items: MealItem[]; hasPhoto: boolean }): ReactElement | null {
  const { dietaryNeeds } = useProfile();
  const catalog = useFoodCatalog();
  if (!dietaryNeeds.includes('nut_allergy')) return null;

  const nutItem = items.find(({ foodId }) => catalog?.findFood(foodId)?.dietTags?.includes('nuts'));
  if (nutItem) {
    return (
      <Banner
        icon="alert"
        message={`Nut allergy alert: this meal lists ${formatInlineFoodName(nutItem.name)}. Check the label or ask before you eat.`}
      />
    );
  }
  if (!hasPhoto) return null;
  return <Banner tone="muted" message="A photo can’t rule out nuts. Check the label or ask before you eat." />;
}
