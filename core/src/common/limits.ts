const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Every size, length and count limit of the API. */
export const LIMITS = {
  jsonBodyBytes: 128 * KILOBYTE,
  photoBytes: 8 * MEGABYTE,
  photoPixelCount: 25_000_000,
  photoEdgePx: 1280,
  textLength: 80,
  emailLength: 254,
  passwordLength: { min: 8, max: 128 },
  tipLength: 140,
  mealItemCount: 40,
  itemGrams: 5000,
  waterEntryMl: 5000,
  eventsPerRequest: 160,
  boxScoreValue: 200,
  storeCount: 3,
  likedFoodCount: 30,
  weeklyBudget: 10_000,
  heightCm: { min: 120, max: 250 },
  weightKg: { min: 30, max: 200 },
} as const;

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;

/** Requests allowed per window. Per-address limits fit a whole team behind one router. */
export const RATE_LIMITS = {
  authPerAddress: { requestCount: 600, windowSeconds: 15 * MINUTE_SECONDS },
  loginPerEmail: { requestCount: 10, windowSeconds: 15 * MINUTE_SECONDS },
  codePerEmail: { requestCount: 5, windowSeconds: HOUR_SECONDS },
  scanPerPlayer: { requestCount: 240, windowSeconds: HOUR_SECONDS },
  planPerPlayer: { requestCount: 240, windowSeconds: HOUR_SECONDS },
  exportPerPlayer: { requestCount: 10, windowSeconds: HOUR_SECONDS },
} as const;

export type RateLimitName = keyof typeof RATE_LIMITS;
