import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { ROOT_DIRECTORY } from '../runner/processes.js';

/** Resolves to the Chromium arguments for a camera that is pointed at a QR code of `content`. */
export async function createCameraArguments(content, name) {
  mkdirSync(join(ROOT_DIRECTORY, '.local'), { recursive: true });
  const videoPath = join(ROOT_DIRECTORY, '.local', `${name}.mjpeg`);
  await sharp(await QRCode.toBuffer(content, { width: 260 }))
    .extend({ top: 110, bottom: 110, left: 190, right: 190, background: '#b9b2a6' })
    .jpeg()
    .toFile(videoPath);
  return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`];
}
