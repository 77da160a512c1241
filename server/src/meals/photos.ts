import type { PhotoSize } from '@hoopfed/core';

import { queryFirstRow, queryRows } from '../database/pool';
import type { PlayerScope } from '../sync/playerTransaction';

export interface MealImages {
  photo: Buffer;
  thumbnail: Buffer;
}

export async function insertMealPhoto(
  { database, profileId }: PlayerScope,
  mealId: string,
  { photo, thumbnail }: MealImages,
): Promise<void> {
  await queryRows(database, 'INSERT INTO meal_photos (profile_id, meal_id, photo, thumbnail) VALUES ($1, $2, $3, $4)', [
    profileId,
    mealId,
    photo,
    thumbnail,
  ]);
}

export async function findMealPhoto(
  { database, profileId }: PlayerScope,
  mealId: string,
  size: PhotoSize,
): Promise<Buffer<ArrayBuffer> | undefined> {
  const column = size === 'thumbnail' ? 'thumbnail' : 'photo';
  const row = await queryFirstRow<{ image: Buffer<ArrayBuffer> }>(
    database,
    `SELECT ${column} AS image FROM meal_photos WHERE profile_id = $1 AND meal_id = $2`,
    [profileId, mealId],
  );
  return row?.image;
}
