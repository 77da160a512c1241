import sharp from 'sharp';

const PLATE_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 400 300">
  <rect width="400" height="300" fill="#B98A5A"/>
  <path d="M0 60h400M0 150h400M0 240h400" stroke="#A87949" stroke-width="2"/>
  <circle cx="204" cy="156" r="136" fill="#00000026"/>
  <circle cx="200" cy="150" r="136" fill="#FFFFFF"/>
  <circle cx="200" cy="150" r="112" fill="#E9EDF0"/>
  <path d="M105 170c-4-32 24-50 52-44 32 2 52 26 46 58-4 30-34 46-62 38-22-8-34-28-36-52z" fill="#FFFBEA"/>
  <path d="m128 160 9 4m14-18 9-2m12 18 7 6m-34 12 9-3m18 18 9 1m-42 2 7 6" stroke="#E4DCBC" stroke-width="4" stroke-linecap="round"/>
  <path d="M236 122c30-14 62 6 60 42-2 34-26 62-48 58-26-6-38-84-12-100z" fill="#D99A4E"/>
  <path d="m238 152 44-12m-42 36 46-12m-40 34 30-8" stroke="#8C5522" stroke-width="5" stroke-linecap="round"/>
  <g fill="#3F8F3A"><circle cx="172" cy="88" r="20"/><circle cx="200" cy="72" r="22"/><circle cx="228" cy="88" r="19"/></g>
  <g fill="#5DAE4C"><circle cx="186" cy="98" r="15"/><circle cx="212" cy="98" r="14"/></g>
</svg>`;

/** Returns a JPEG drawing of chicken, rice and broccoli. */
export function drawPlatePhoto(): Promise<Buffer> {
  return sharp(Buffer.from(PLATE_SVG)).jpeg().toBuffer();
}
