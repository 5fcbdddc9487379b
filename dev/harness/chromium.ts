import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import which from 'which';

import { drawDish } from '../sample/dishes';

// Playing a feed keeps a core busy, so most tests take the small one.
const FEEDS = { small: { width: 360, height: 640 }, large: { width: 1920, height: 1440 } };

const feedPath = (name: string) => path.resolve(__dirname, `../../.cache/${name}-feed.mjpeg`);

/** Chromium plays one JPEG with this ending as a webcam. */
export async function writeCameraFeeds() {
  // Grain makes a drawing cost what a photo costs to encode and store.
  const noise = { type: 'gaussian', mean: 128, sigma: 10 } as const;
  for (const [name, size] of Object.entries(FEEDS)) {
    const grain = { create: { ...size, channels: 3, background: 'grey', noise } } as const;
    await mkdir(path.dirname(feedPath(name)), { recursive: true });
    await sharp(Buffer.from(drawDish(1, size.width, size.height)))
      .composite([{ input: grain, blend: 'overlay' }])
      .jpeg({ quality: 92 })
      .toFile(feedPath(name));
  }
}

function findChromium(): string {
  const found = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser']
    .map((name) => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!found) throw new Error('Chromium was not found: put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

/** A Chromium that can reach nothing but this machine. */
export const launchOptions = (webcam: keyof typeof FEEDS | null = 'small') => ({
  executablePath: findChromium(),
  args: [
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    '--disable-gpu',
    '--disable-quic',
    ...(webcam
      ? [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${feedPath(webcam)}`,
        ]
      : ['--use-fake-device-for-media-stream=device-count=0']),
  ],
});
