import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createInferencePool } from './inferencePool';

const PHOTO = Buffer.from('photo');
const EMPTY_PHOTO = Buffer.alloc(0);
const PREDICTION = { foodProbability: 0, cells: [] };

const EXIT_ON_EMPTY_PHOTO_WORKER = `export default (photo) => photo.length === 0 ? process.exit(1) : (${JSON.stringify(PREDICTION)});`;
const MISSING_MODEL_WORKER = `export default () => { throw new Error('plate.onnx is missing'); };`;

async function startPool(workerSource) {
  const directory = await mkdtemp(join(tmpdir(), 'inference-pool-'));
  const workerPath = join(directory, 'worker.mjs');
  await writeFile(workerPath, workerSource);
  const onFailure = vi.fn();
  const pool = createInferencePool({ workerUrl: pathToFileURL(workerPath), workerCount: 1, onFailure });
  onTestFinished(async () => {
    await pool.close();
    await rm(directory, { recursive: true });
  });
  return { pool, onFailure };
}

function sendBurst(pool, scanCount) {
  return Promise.allSettled(range(scanCount).map(() => pool.predictPlate(PHOTO)));
}

describe('createInferencePool', () => {
  it('accepts 16 scans of a burst', async () => {
    const { pool } = await startPool(EXIT_ON_EMPTY_PHOTO_WORKER);
    const results = await sendBurst(pool, 20);
    expect(results.filter((result) => result.status === 'fulfilled')).toHaveLength(16);
  });

  it('rejects a scan past the queue limit with a retry delay', async () => {
    const { pool } = await startPool(EXIT_ON_EMPTY_PHOTO_WORKER);
    const results = await sendBurst(pool, 17);
    expect(results[16].reason).toMatchObject({ code: 'unavailable', details: { retryAfterSeconds: 5 } });
  });

  it('accepts scans again after a burst', async () => {
    const { pool } = await startPool(EXIT_ON_EMPTY_PHOTO_WORKER);
    await sendBurst(pool, 20);
    await expect(pool.predictPlate(PHOTO)).resolves.toEqual(PREDICTION);
  });

  it('replaces a crashed worker', async () => {
    const { pool } = await startPool(EXIT_ON_EMPTY_PHOTO_WORKER);
    await expect(pool.predictPlate(EMPTY_PHOTO)).rejects.toMatchObject({ code: 'unavailable' });
    await expect(pool.predictPlate(PHOTO)).resolves.toEqual(PREDICTION);
  });

  it('rejects a scan as unavailable when the model cannot load', async () => {
    const { pool } = await startPool(MISSING_MODEL_WORKER);
    await expect(pool.predictPlate(PHOTO)).rejects.toMatchObject({ code: 'unavailable' });
  });

  it('reports the cause of a failure', async () => {
    const { pool, onFailure } = await startPool(MISSING_MODEL_WORKER);
    await sendBurst(pool, 1);
    expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ message: 'plate.onnx is missing' }));
  });
});
