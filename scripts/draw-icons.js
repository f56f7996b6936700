// Draws the app's icon and its bare mark, a raised hand in a speech bubble.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BLUE = '#2563EB';

const finger = (x, top) => `<path d="M${x} ${top}V520"/>`;
const mark = (scale) => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
    <path fill="#fff" d="M512 190c190 0 330 134 330 308S702 806 512 806c-36 0-70-5-102-14l-140 58c-16 6-31-8-26-24l32-112c-58-55-94-131-94-216 0-174 140-308 330-308z"/>
    <g stroke="${BLUE}" stroke-width="54" stroke-linecap="round" fill="none">
      ${finger(446, 366)}${finger(512, 334)}${finger(578, 356)}${finger(644, 412)}
      <path d="M364 506l92 118"/>
    </g>
    <path fill="${BLUE}" d="M419 496h252v64c0 76-54 130-126 130s-126-54-126-130z"/>
  </g>`;

function draw(name, shapes) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${shapes}</svg>`;
  const file = fileURLToPath(new URL(`../apps/mobile/assets/${name}.png`, import.meta.url));
  return sharp(Buffer.from(svg)).png({ palette: true }).toFile(file);
}

await draw('icon', `<rect width="1024" height="1024" fill="${BLUE}"/>${mark(1)}`);
// Android crops adaptive icons to their middle two thirds.
await draw('mark', mark(0.7));
