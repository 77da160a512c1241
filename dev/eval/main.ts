import { mapValues, medianBy } from 'es-toolkit';

import { loadFoodTable } from '../../server/src/foods/foodTable';
import { createBuiltInReader } from '../../server/src/reader/builtInReader';
import { scanPhotoFile } from '../try/scan';
import { measureResults, type ScanResult } from './measures';
import { type LabelledPhoto, listPhotos, PHOTO_SET_NAMES } from './photoSets';

const PROGRESS_INTERVAL = 250;

type TimedScanResult = ScanResult & { durationMs: number };

async function scanPhotos(photos: LabelledPhoto[]): Promise<TimedScanResult[]> {
  const reader = createBuiltInReader({ foods: loadFoodTable(), workerCount: 1 });
  const results: TimedScanResult[] = [];
  for (const photo of photos) {
    results.push({ ...photo, ...(await scanPhotoFile(reader, photo.path)) });
    if (results.length % PROGRESS_INTERVAL === 0) console.error(`Scanned ${results.length} of ${photos.length} photos`);
  }
  await reader.close();
  return results;
}

function formatPercent(fraction: number): string {
  return Number.isNaN(fraction) ? '-' : `${(100 * fraction).toFixed(1)}%`;
}

function printReport(results: TimedScanResult[]): void {
  const holdoutMeasurements = measureResults(results.filter((result) => result.isHoldout));
  console.table(
    mapValues(measureResults(results), ({ value, constantGuessValue, sampleCount }, title) => ({
      samples: sampleCount,
      reader: formatPercent(value),
      'holdout half': formatPercent(holdoutMeasurements[title].value),
      'constant guess': formatPercent(constantGuessValue),
    })),
  );
  console.log(`Median time from file bytes to items: ${medianBy(results, (result) => result.durationMs)} ms`);
  console.log(`Peak resident memory: ${Math.round(process.resourceUsage().maxRSS / 1024)} MB`);
}

async function evaluateReader(platesDirectory: string | undefined): Promise<void> {
  if (!platesDirectory) {
    console.error('Usage: npm run eval:scan -- <directory that holds measure/ and train/>');
    process.exitCode = 2;
    return;
  }
  printReport(await scanPhotos(PHOTO_SET_NAMES.flatMap((setName) => listPhotos(platesDirectory, setName))));
}

void evaluateReader(process.argv[2]);
