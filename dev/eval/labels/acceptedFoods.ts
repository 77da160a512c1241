import { kebabCase } from 'es-toolkit';

import type { LabelMapping } from './foodGroups';

/** A label that `mapping` omits accepts only the food of the same name, such as `sweet-potato` for "sweet potato". */
export function listAcceptedFoodIds(labels: readonly string[], mapping: LabelMapping): string[] {
  return labels.flatMap((label) => {
    const entry = mapping.find(([entryLabels]) => entryLabels.includes(label));
    return entry ? entry[1] : [kebabCase(label)];
  });
}
