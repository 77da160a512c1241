import { countShotPoints, type GameFormValues, listBoxScoreWarnings, typedBoxScoreSchema } from '@hoopfed/core';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui';

/** Shows the first inconsistency in the typed box score. Renders nothing while the box score is invalid. */
export function BoxScoreWarningBanner(): ReactElement | null {
  const { setValue } = useFormContext<GameFormValues>();
  const { data: boxScore } = typedBoxScoreSchema.safeParse(useWatch<GameFormValues>());
  if (!boxScore) return null;
  const warning = listBoxScoreWarnings(boxScore).at(0);
  if (!warning) return null;

  const shotPoints = countShotPoints(boxScore);
  const pointsAction = {
    title: `Use ${shotPoints}`,
    onPress: () => setValue('pts', String(shotPoints), { shouldDirty: true, shouldValidate: true }),
  };
  return (
    <Banner
      icon="alert-outline"
      message={`${warning.message} You can still save.`}
      action={warning.type === 'points' && shotPoints > 0 ? pointsAction : undefined}
    />
  );
}
