import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getPlatePhoto } from '../../support/player';
import { clickButton } from './controls';
import { test as baseTest } from './fixtures';

/** Runs in a Chromium whose camera is permitted and shows the drawn plate. */
export const test = baseTest.extend({
  permissions: [['camera'], { scope: 'test' }],
  launchOptions: [
    async ({ launchOptions }, provide) => {
      const directory = await mkdtemp(join(tmpdir(), 'hoopfed-camera-'));
      const videoPath = join(directory, 'plate.mjpeg');
      await writeFile(videoPath, await getPlatePhoto());
      await provide({
        ...launchOptions,
        args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`],
      });
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

export async function takePhoto(page) {
  // On the web, expo-camera reports readiness before the first video frame.
  await page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
  await clickButton(page, 'Take photo');
}

/** `photo` is a file path or the bytes of a JPEG. */
export async function pickPhoto(page, photo) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, /gallery/i);
  const file = Buffer.isBuffer(photo) ? { name: 'meal.jpg', mimeType: 'image/jpeg', buffer: photo } : photo;
  await (await fileChooser).setFiles(file);
}
