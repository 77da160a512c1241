import type { MealItemInput } from '@hoopfed/core';

export interface PlateReading {
  /** Ordered by prominence. Empty when the photo shows no food. */
  items: MealItemInput[];
  /** An unchecked tip from a model server. The caller applies the restriction and diet checks. */
  suggestedTip?: string;
}

export interface PlateReader {
  /**
   * Reads an upright JPEG produced by `normalizePhoto`. Rejects with a `DomainError` whose code is
   * `unavailable` when the reader is down or its queue is full.
   */
  readPlate(photo: Buffer): Promise<PlateReading>;
  close(): Promise<void>;
}
