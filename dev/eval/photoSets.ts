import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';

import { z } from 'zod';

/** Must match VALIDATION_MODULUS in server/training/photos.py. */
const VALIDATION_MODULUS = 8;

export const PHOTO_SET_NAMES = [
  'measure/myfoodrepo',
  'measure/food101',
  'measure/uec-food100',
  'measure/foodseg103',
  'measure/nutritionverse',
  'measure/not-food',
  'measure/empty-plates',
  'train/nutrition5k',
] as const;
export type PhotoSetName = (typeof PHOTO_SET_NAMES)[number];

const labelRowSchema = z.object({
  file: z.string(),
  /** Empty when the photo shows no food. */
  foods: z.array(z.string()),
  /** Each label's share of the food pixels. */
  share: z.record(z.string(), z.number()).default({}),
  kcal: z.number().default(0),
  /** Photos of one physical plate share a group. */
  group: z.string().optional(),
});

export interface LabelledPhoto {
  setName: PhotoSetName;
  path: string;
  labels: string[];
  shareByLabel: Record<string, number>;
  kcal: number;
  /** False for the half of each `measure` set that may inform design choices, and for validation photos. */
  isHoldout: boolean;
}

/** Lists the photos of one set. Of a `train` set, lists only the validation split, which trains no weights. */
export function listPhotos(platesDirectory: string, setName: PhotoSetName): LabelledPhoto[] {
  const lines = readFileSync(join(platesDirectory, setName, 'labels.jsonl'), 'utf8')
    .trim()
    .split('\n');
  return lines.flatMap((line) => {
    const { file, foods, share, kcal, group } = labelRowSchema.parse(JSON.parse(line));
    const splitHash = crc32(group ?? file);
    if (setName.startsWith('train/') && splitHash % VALIDATION_MODULUS !== 0) return [];
    const path = join(platesDirectory, setName, file);
    return { setName, path, labels: foods, shareByLabel: share, kcal, isHoldout: splitHash % 2 === 1 };
  });
}
