import type { Macros } from '@hoopfed/core';
import type { ReactElement } from 'react';

import { ValueColumns } from '@/components/ui';
import { formatInteger } from '@/format';

/** Rounds to whole numbers, so pass unrounded totals where they are available. */
export function MacroColumns({ macros }: { macros: Macros }): ReactElement {
  return (
    <ValueColumns
      columns={[
        { label: 'kcal', value: formatInteger(macros.kcal) },
        { label: 'Protein', value: `${formatInteger(macros.proteinG)} g` },
        { label: 'Carbs', value: `${formatInteger(macros.carbsG)} g` },
        { label: 'Fat', value: `${formatInteger(macros.fatG)} g` },
      ]}
    />
  );
}
