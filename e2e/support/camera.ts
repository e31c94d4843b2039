import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { TEST_CHROMIUM } from './chromium';

const [WIDTH, HEIGHT] = [640, 480];
const NO_COLOR = 128;

/** A Chromium whose camera looks at this picture, played from a one-frame video. */
export async function launchWithCamera(picture, videoPath) {
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await writeFile(
    videoPath,
    Buffer.concat([header, brightness, Buffer.alloc(brightness.length / 2, NO_COLOR)]),
  );
  const camera = [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${videoPath}`,
  ];
  return chromium.launch({ ...TEST_CHROMIUM, args: [...TEST_CHROMIUM.args, ...camera] });
}
