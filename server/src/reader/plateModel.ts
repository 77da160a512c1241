import { readFile } from 'node:fs/promises';

import { chunk, mean, meanBy } from 'es-toolkit';
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import sharp from 'sharp';

const MODEL_URL = new URL('../../data/reader/plate.onnx', import.meta.url);

// These three values must match server/training/encoder.py.
const ENCODER_WEIGHTS_PATH = 'encoder.bin';
const INPUT_SIZE_PX = 320;
const GRID_SIZE = 10;

/** One cell of the grid that covers the photo. */
export interface CellPrediction {
  /** The cell's center, as fractions of the photo's width and height. */
  x: number;
  y: number;
  grams: number;
  /** In the order of classNames.json. Index 0 is the background. */
  probabilities: number[];
}

export interface PlatePrediction {
  /** The probability that the photo shows food. */
  foodProbability: number;
  cells: CellPrediction[];
}

/** The model file holds the trained heads, and refers to the encoder's weights by offset into the nsfwjs shards. */
export async function loadPlateModel(): Promise<InferenceSession> {
  const shards = await Promise.all(MobileNetV2MidModel.weightBundles.map((loadShard) => loadShard()));
  const encoderWeights = Buffer.concat(shards.map((shard) => Buffer.from(shard.default, 'base64')));
  return InferenceSession.create(await readFile(MODEL_URL), {
    externalData: [{ path: ENCODER_WEIGHTS_PATH, data: encoderWeights }],
    intraOpNumThreads: 1,
  });
}

function readValues(tensor: Tensor): number[] {
  return Array.from(tensor.data as Float32Array);
}

/** Returns the cells in the row-major order of the unmirrored photo. */
async function predictView(
  session: InferenceSession,
  photo: Uint8Array,
  isMirrored: boolean,
): Promise<PlatePrediction> {
  const pixels = await sharp(photo)
    .resize(INPUT_SIZE_PX, INPUT_SIZE_PX, { fit: 'fill', kernel: 'cubic' })
    .flop(isMirrored)
    .raw()
    .toBuffer();
  const outputs = await session.run({ pixels: new Tensor('uint8', pixels, [1, INPUT_SIZE_PX, INPUT_SIZE_PX, 3]) });
  const cellGrams = readValues(outputs.cell_grams);
  const cellProbabilities = chunk(readValues(outputs.class_probabilities), outputs.class_probabilities.dims[2]);
  const cells = cellGrams.map((_, index) => {
    const row = Math.floor(index / GRID_SIZE);
    const column = index % GRID_SIZE;
    const outputIndex = isMirrored ? row * GRID_SIZE + (GRID_SIZE - 1 - column) : index;
    return {
      x: (column + 0.5) / GRID_SIZE,
      y: (row + 0.5) / GRID_SIZE,
      grams: cellGrams[outputIndex],
      probabilities: cellProbabilities[outputIndex],
    };
  });
  return { foodProbability: readValues(outputs.food_probability)[0], cells };
}

/** Averages the predictions for the photo and for its mirror image. */
export async function predictPlate(session: InferenceSession, photo: Uint8Array): Promise<PlatePrediction> {
  const views = [await predictView(session, photo, false), await predictView(session, photo, true)];
  const cells = views[0].cells.map((cell, cellIndex) => {
    const viewCells = views.map((view) => view.cells[cellIndex]);
    return {
      ...cell,
      grams: meanBy(viewCells, ({ grams }) => grams),
      probabilities: cell.probabilities.map((_, index) =>
        meanBy(viewCells, ({ probabilities }) => probabilities[index]),
      ),
    };
  });
  return { foodProbability: mean(views.map((view) => view.foodProbability)), cells };
}
