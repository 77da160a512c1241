import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const CANVAS_PX = 1024;
const TRANSPARENT = '#00000000';

// Android crops an adaptive icon to its central 66%, so that logo is the smallest.
const ICONS = [
  { fileName: 'icon.png', logoPx: 740, background: '#F2591F' },
  { fileName: 'adaptive-icon.png', logoPx: 520, background: TRANSPARENT },
  { fileName: 'logo.png', logoPx: CANVAS_PX, background: TRANSPARENT },
];

function getAssetPath(fileName: string): string {
  return fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url));
}

for (const { fileName, logoPx, background } of ICONS) {
  const logo = await sharp(getAssetPath('logo.svg')).resize(logoPx).png().toBuffer();
  await sharp({ create: { width: CANVAS_PX, height: CANVAS_PX, channels: 4, background } })
    .composite([{ input: logo }])
    .png()
    .toFile(getAssetPath(fileName));
}
