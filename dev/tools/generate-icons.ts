// Renders the logo mark, two classmates standing together, in every size that the app needs.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

const MARK_COLOR = '#0b4a33';

function drawMark(color: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="${color}">
    <circle cx="36" cy="31" r="9"/><circle cx="64" cy="31" r="9"/>
    <path d="M16 74v-4a21 21 0 0 1 42 0v4M42 74v-4a21 21 0 0 1 42 0v4"
      fill="none" stroke="${color}" stroke-width="7.5" stroke-linecap="round"/>
  </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<linearGradient id="mint" x2="0.6" y2="1"><stop stop-color="#b7f8d1"/><stop offset="1" stop-color="#5fe383"/></linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#mint)"/>`;
}

const icons = [
  { fileName: 'icon.png', size: 1024, content: drawBackground(0) + drawMark(MARK_COLOR, 0.85) },
  { fileName: 'logo.png', size: 384, content: drawBackground(26) + drawMark(MARK_COLOR, 0.85) },
  { fileName: 'adaptive-icon.png', size: 1024, content: drawMark(MARK_COLOR, 0.58) },
  { fileName: 'notification-icon.png', size: 96, content: drawMark('#ffffff', 1.15) },
];

for (const { fileName, size, content } of icons) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${size}" height="${size}">${content}</svg>`;
  await sharp(Buffer.from(svg)).toFile(
    fileURLToPath(new URL(`../../frontend/assets/${fileName}`, import.meta.url)),
  );
}
