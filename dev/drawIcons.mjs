import { Buffer } from 'node:buffer';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const CANVAS_SIZE = 1024;
const ACCENT_COLOR = '#0B7A53';

const ICONS = [
  { fileName: 'icon.png', barWidth: 520, backgroundColor: ACCENT_COLOR },
  // Android masks an adaptive icon to the central two thirds of its canvas.
  { fileName: 'adaptive-icon.png', barWidth: 350, backgroundColor: null },
  { fileName: 'splash-icon.png', barWidth: 520, backgroundColor: null },
];

function drawEqualsSign(barWidth) {
  const barHeight = barWidth * 0.22;
  const gap = barWidth * 0.2;
  const center = CANVAS_SIZE / 2;
  const bars = [center - gap / 2 - barHeight, center + gap / 2].map(
    (top) =>
      `<rect x="${center - barWidth / 2}" y="${top}" width="${barWidth}" height="${barHeight}" rx="${barHeight / 2}" fill="#FFFFFF"/>`,
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${bars.join('')}</svg>`;
}

for (const { fileName, barWidth, backgroundColor } of ICONS) {
  await sharp(Buffer.from(drawEqualsSign(barWidth)))
    // The App Store rejects an icon that has an alpha channel.
    .flatten(backgroundColor === null ? false : { background: backgroundColor })
    .toFile(fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url)));
}
