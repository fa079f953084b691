// Draws the app's icon, splash and notification artwork into app/assets.
import sharp from 'sharp';

const PIN =
  'M512 250c-116 0-210 92-210 206 0 142 168 290 194 312a25 25 0 0 0 32 0c26-22 194-170 194-312 0-114-94-206-210-206z';
const HOUSE = 'M512 346l112 96h-30v104h-54v-70h-56v70h-54V442h-30z';
const WAVES = 'M232 330a308 308 0 0 0 0 252M792 330a308 308 0 0 1 0 252';

const mark = (scale: number) => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <path d="${PIN}${HOUSE}" fill="#fff" fill-rule="evenodd"/>
    <path d="${WAVES}" fill="none" stroke="#fff" stroke-opacity=".7" stroke-width="36" stroke-linecap="round"/>
  </g>`;

const ground = (cornerRadius: number) =>
  `<rect width="1024" height="1024" rx="${cornerRadius}" fill="#9333EA"/>`;

const pictures: [name: string, pixels: number, content: string][] = [
  ['icon', 1024, ground(0) + mark(1.15)],
  // Android masks all but the middle two thirds.
  ['icon-foreground', 1024, mark(0.85)],
  ['logo', 512, ground(230) + mark(1.15)],
  ['notification', 96, mark(1.5)],
];

for (const [name, pixels, content] of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024" width="1024" height="1024">${content}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(pixels)
    .png({ palette: true })
    .toFile(new URL(`../app/assets/${name}.png`, import.meta.url).pathname);
}
