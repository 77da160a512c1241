// Node starts a worker thread without a TypeScript loader, so this entry point is JavaScript.
import { once } from 'es-toolkit';
import { tsImport } from 'tsx/esm/api';

// Loading happens inside the first task, because Piscina leaves later tasks pending when a worker throws on import.
const loadPredictor = once(async () => {
  const { loadPlateModel, predictPlate } = await tsImport('./plateModel.ts', import.meta.url);
  const session = await loadPlateModel();
  return (photo) => predictPlate(session, photo);
});

export default async function predictPhoto(photo) {
  const predictPlate = await loadPredictor();
  return predictPlate(photo);
}
