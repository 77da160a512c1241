import { z } from 'zod';

import { parseDecimal } from '../common';
import { convertFluidOuncesToMl, unitsSchema } from '../profile';
import { hydrationInputSchema } from './schema';

/** Parses an amount typed in milliliters (`metric`) or US fluid ounces (`imperial`) to whole milliliters. */
export const waterAmountFormSchema = z
  .object({ amount: z.string(), units: unitsSchema })
  .transform(({ amount, units }, context) => {
    const value = parseDecimal(amount) ?? 0;
    const ml = units === 'metric' ? Math.round(value) : convertFluidOuncesToMl(value);
    const message =
      ml === 0 ? 'Enter a number above 0.' : hydrationInputSchema.shape.ml.safeParse(ml).error?.issues[0].message;
    if (message) context.addIssue({ code: 'custom', path: ['amount'], message });
    return { ml };
  });
