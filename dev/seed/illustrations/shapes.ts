// SVG parts for scenes on a 1200 x 900 canvas. Variation comes from faker's seeded generator.
import { fakerES as faker } from '@faker-js/faker';

const SKIN_COLORS = ['#f3c9a5', '#e0a87e', '#c68657', '#96603a', '#f7d7bd'];
const HAIR_COLORS = ['#2b1d16', '#4a2f1d', '#7a4a21', '#15151a', '#b9b9bd', '#a8682a'];
export const CLOTHING_COLORS = [
  '#e8604c',
  '#f2b134',
  '#2f7fc1',
  '#1f9d74',
  '#7a5cc2',
  '#ef8fb0',
  '#f4f1ea',
  '#27364f',
];

export function pickColor(colors: string[]): string {
  return faker.helpers.arrayElement(colors);
}

export function pickNumber(min: number, max: number): number {
  return faker.number.int({ min, max });
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

export function drawSky(topColor: string, bottomColor: string): string {
  return `<linearGradient id="sky" x2="0" y2="0.7"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>
    <rect width="1200" height="900" fill="url(#sky)"/>`;
}

export function drawClouds(): string {
  return repeatShape(
    3,
    (
      index,
    ) => `<g transform="translate(${index * 400 + pickNumber(20, 200)} ${pickNumber(70, 190)})" fill="#fff" opacity=".85">
    <rect width="190" height="44" rx="22"/><circle cx="70" cy="2" r="38"/><circle cx="122" cy="10" r="28"/></g>`,
  );
}

export function drawMountains(baseY: number, color: string): string {
  const ridge = repeatShape(
    9,
    (index) => `L${index * 150} ${baseY - (index % 2 ? pickNumber(130, 230) : pickNumber(30, 90))}`,
  );
  return `<path d="M0 900${ridge}L1200 900Z" fill="${color}"/>`;
}

export function drawPoplar(
  x: number,
  baseY: number,
  height: number,
  color = pickColor(['#3f9b5f', '#57ad62', '#2f8655', '#d9b23c']),
): string {
  return `<g transform="translate(${x} ${baseY}) scale(${height / 400})"><rect x="-7" y="-70" width="14" height="70" fill="#6b4a32"/>
    <path d="M0-400C60-300 72-50 0-50S-60-300 0-400Z" fill="${color}"/><path d="M0-400C60-300 72-50 0-50Z" opacity=".12"/></g>`;
}

export function drawPerson(
  x: number,
  baseY: number,
  scale: number,
  clothingColor = pickColor(CLOTHING_COLORS),
): string {
  const skinColor = pickColor(SKIN_COLORS);
  const hairColor = pickColor(HAIR_COLORS);
  const longHair = faker.datatype.boolean()
    ? `<rect x="-31" y="-222" width="62" height="76" rx="28" fill="${hairColor}"/>`
    : '';
  const handY = faker.datatype.boolean(0.35) ? -205 : -88;
  return `<g transform="translate(${x} ${baseY}) scale(${scale})" stroke-linecap="round">
    <ellipse rx="46" ry="9" opacity=".14"/>${longHair}
    <path d="M-14-80V-8M14-80V-8" stroke="${pickColor(['#27364f', '#3d5a80', '#4b4038'])}" stroke-width="22"/>
    <path d="M-30-145L-46-88M30-145L52 ${handY}" stroke="${skinColor}" stroke-width="15"/>
    <rect x="-34" y="-162" width="68" height="94" rx="24" fill="${clothingColor}"/>
    <circle cy="-192" r="26" fill="${skinColor}"/><path d="M-27-192A27 29 0 0 1 27-192Q6-214-27-192Z" fill="${hairColor}"/>
    <path d="M-9-191v1M9-191v1M-8-180Q0-173 8-180" stroke="#3a241a" stroke-width="3.5" fill="none"/></g>`;
}

export function drawCrowd(
  count: number,
  baseY: number,
  scale: number,
  clothingColor?: string,
): string {
  return repeatShape(count, (index) =>
    drawPerson(
      600 + (index - (count - 1) / 2) * 104 * scale,
      baseY + pickNumber(-8, 8),
      (scale * pickNumber(92, 106)) / 100,
      clothingColor,
    ),
  );
}

/** A hanging string, with `drawOrnament` repeated along it. */
export function drawGarland(topY: number, drawOrnament: () => string): string {
  return `<path d="M0 ${topY}Q600 ${topY + 200} 1200 ${topY}" stroke="#fff" stroke-opacity=".6" stroke-width="3" fill="none"/>
    ${repeatShape(17, (index) => `<g transform="translate(${index * 75} ${topY + 400 * (index / 16) * (1 - index / 16)})">${drawOrnament()}</g>`)}`;
}

export function drawConfetti(): string {
  return repeatShape(
    90,
    () => `<rect width="16" height="8" fill="${pickColor(CLOTHING_COLORS)}"
    transform="translate(${pickNumber(0, 1200)} ${pickNumber(0, 560)}) rotate(${pickNumber(0, 180)})"/>`,
  );
}
