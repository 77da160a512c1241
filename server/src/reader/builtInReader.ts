import { range } from 'es-toolkit';
import sharp from 'sharp';

import type { FoodTable } from '../foods/foodTable';
import { createInferencePool } from './inferencePool';
import { buildPlateItems } from './plateItems';
import type { PlateReader } from './plateReader';

const WORKER_URL = new URL('./inferenceWorker.mjs', import.meta.url);

interface BuiltInReaderOptions {
  foods: FoodTable;
  /** Each worker occupies one core while it reads a photo. */
  workerCount: number;
  /** Receives the cause of each model load or worker failure. */
  onFailure?: (error: unknown) => void;
}

/** Reads plates with the bundled model. The workers load it in the background, and early scans wait in the queue. */
export function createBuiltInReader({
  foods,
  workerCount,
  onFailure = console.error,
}: BuiltInReaderOptions): PlateReader {
  const pool = createInferencePool({ workerUrl: WORKER_URL, workerCount, onFailure });

  async function warmUpWorkers(): Promise<void> {
    const blankPhoto = await sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer();
    await Promise.allSettled(range(workerCount).map(() => pool.predictPlate(blankPhoto)));
  }
  const warmUp = warmUpWorkers();

  return {
    async readPlate(photo) {
      return { items: buildPlateItems(await pool.predictPlate(photo), foods) };
    },
    async close() {
      await warmUp;
      await pool.close();
    },
  };
}
