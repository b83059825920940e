// Renders every icon from assets/mark.svg. The results are committed: run it when the mark changes.
import { mkdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { inRoot } from './lib/project.js';

const ink = '#1C1C1E';
const clear = '#00000000';
const mark = readFileSync(inRoot('assets/mark.svg'), 'utf8');

// `share` is the mark's part of the width: Android may mask all but a circle of 61%.
const icons = [
  { file: 'assets/icon.png', size: 1024, share: 0.66, background: ink },
  { file: 'assets/adaptive-icon.png', size: 1024, share: 0.5, background: clear },
  { file: 'assets/splash-icon.png', size: 512, share: 0.8, background: clear },
  { file: 'assets/notification-icon.png', size: 96, share: 0.9, background: clear, white: true },
  { file: 'public/icons/icon-192.png', size: 192, share: 0.66, background: ink },
  { file: 'public/icons/icon-512.png', size: 512, share: 0.66, background: ink },
];

mkdirSync(inRoot('public/icons'), { recursive: true });
for (const { file, size, share, background, white } of icons) {
  const svg = Buffer.from(white ? mark.replace(/#[\dA-F]{6}/g, '#FFFFFF') : mark);
  const input = await sharp(svg, { density: 720 })
    .resize(Math.round(size * share))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background } })
    .composite([{ input }])
    .png({ palette: true })
    .toFile(inRoot(file));
}
