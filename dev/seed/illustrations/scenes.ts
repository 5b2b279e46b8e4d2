import {
  CLOTHING_COLORS,
  drawClouds,
  drawConfetti,
  drawCrowd,
  drawGarland,
  drawMountains,
  drawPerson,
  drawPoplar,
  drawSky,
  pickColor,
  pickNumber,
  repeatShape,
} from './shapes';

function drawLandscape(): string {
  return `${drawSky(pickColor(['#7cc4f2', '#8fd0ee', '#f6b98a']), '#fdf3dc')}${drawClouds()}
    ${drawMountains(480, '#b3bfdc')}${drawMountains(590, '#8fb3ab')}<rect y="620" width="1200" height="280" fill="#86c673"/>`;
}

function drawSchool(): string {
  const windows = repeatShape(
    16,
    (index) => `<rect x="${272 + (index % 8) * 66 + (index % 8 > 3 ? 156 : 0)}"
    y="${430 + Math.floor(index / 8) * 105}" width="38" height="66" rx="19" fill="#44688c" stroke="#fff" stroke-width="5"/>`,
  );
  return `${drawLandscape()}<path d="M550 660h100l190 240H360Z" fill="#eadbb8"/>
    <rect x="240" y="390" width="720" height="270" fill="#f3dfb6"/><path d="M215 395l50-65h670l50 65Z" fill="#c4583c"/>
    <rect x="525" y="250" width="150" height="410" fill="#faecc9"/><path d="M505 255l95-95 95 95Z" fill="#a9452d"/>
    <circle cx="600" cy="330" r="42" fill="#fff" stroke="#a9452d" stroke-width="7"/><path d="M600 303v27l19 12" stroke="#333" stroke-width="5" fill="none"/>
    <path d="M555 660V555a45 45 0 0 1 90 0v105Z" fill="#6b4a32"/>${windows}
    ${[60, 160, 1040, 1140].map((x) => drawPoplar(x, 690, pickNumber(400, 520))).join('')}`;
}

function drawPitch(): string {
  return `${drawLandscape()}${repeatShape(11, (index) => drawPoplar(30 + index * 114, 570, pickNumber(190, 270)))}
    ${repeatShape(6, (index) => `<rect y="${560 + index * 57}" width="1200" height="58" fill="${index % 2 ? '#4fa857' : '#5cb763'}"/>`)}
    <path d="M0 610h1200M380 610l-70 110h580l-70-110" stroke="#fff" stroke-width="5" fill="none" opacity=".8"/>
    <path d="M440 610V460h320v150" stroke="#fff" stroke-width="10" fill="#fff" fill-opacity=".25"/>`;
}

function drawPennant(): string {
  return `<path d="M-24 0h48L0 56Z" fill="${pickColor(CLOTHING_COLORS)}"/>`;
}

function drawBulb(): string {
  return '<circle cy="12" r="28" fill="#ffd977" opacity=".2"/><circle cy="12" r="10" fill="#ffe9a8"/>';
}

/** Each returns the SVG content of one picture, different on every call. */
export const scenes = {
  school: () =>
    drawSchool() +
    drawPerson(pickNumber(280, 420), 800, 0.8) +
    drawPerson(pickNumber(760, 900), 830, 0.9),
  reunion: () =>
    drawSchool() +
    drawGarland(30, drawPennant) +
    drawCrowd(pickNumber(7, 8), 790, 1.2) +
    drawCrowd(pickNumber(4, 6), 880, 1.3),
  match: () =>
    `${drawPitch()}${repeatShape(6, (index) => drawPerson(130 + index * 188 + pickNumber(-30, 30), pickNumber(700, 830), 1, index % 2 ? '#e8604c' : '#f4f1ea'))}
    <g transform="translate(${pickNumber(400, 800)} 850)"><circle r="27" fill="#fff"/><path d="M0-13 12-4 8 11H-8L-12-4Z" fill="#27364f"/></g>`,
  trophy: () =>
    `${drawPitch()}${drawCrowd(8, 790, 1.3, pickColor(['#e8604c', '#2f7fc1']))}${drawConfetti()}
    <g transform="translate(600 880)" fill="#f5c136"><path d="M-62-210H62C62-120 35-95 12-88V-40H-12V-88C-35-95-62-120-62-210Z"/>
    <path d="M-58-190C-115-190-100-120-38-115M58-190C115-190 100-120 38-115" stroke="#f5c136" stroke-width="12" fill="none"/>
    <rect x="-52" y="-42" width="104" height="42" rx="6" fill="#5a3b25"/></g>`,
  dinner: () =>
    `${drawSky('#1b2150', pickColor(['#b5577a', '#d9764f']))}${drawMountains(560, '#33305f')}
    ${[70, 180, 1020, 1130].map((x) => drawPoplar(x, 700, pickNumber(420, 540), '#1c3a45')).join('')}
    <rect y="660" width="1200" height="240" fill="#22353f"/>${drawGarland(40, drawBulb)}${drawGarland(170, drawBulb)}${drawCrowd(7, 815, 1.35)}
    <rect x="70" y="700" width="1060" height="150" rx="16" fill="#fbf3e2"/>
    ${repeatShape(7, (index) => `<ellipse cx="${180 + index * 140}" cy="730" rx="42" ry="13" fill="#dfd2b8"/><path d="M${232 + index * 140} 672h26q0 30-11 32v22h-4v-22q-11-2-11-32Z" fill="#9c2748"/>`)}`,
  library: () =>
    `<rect width="1200" height="900" fill="#6b4a32"/>
    ${repeatShape(136, (index) => {
      const height = pickNumber(95, 140);
      return `<rect x="${22 + (index % 34) * 34}" y="${170 + Math.floor(index / 34) * 170 - height}" width="30" height="${height}" rx="3" fill="${pickColor(CLOTHING_COLORS)}" opacity=".7"/>`;
    })}
    ${repeatShape(4, (index) => `<rect y="${170 + index * 170}" width="1200" height="16" fill="#a87a50"/>`)}
    <rect y="696" width="1200" height="204" fill="#e3c597"/>${drawCrowd(pickNumber(2, 4), 860, 1.9)}`,
  hike: () =>
    `${drawSky('#f58f6c', '#ffe6a8')}<circle cx="${pickNumber(300, 900)}" cy="290" r="110" fill="#fff4cf"/>
    ${drawMountains(500, '#c98a9a')}${drawMountains(630, '#8a6c94')}${drawMountains(760, '#54587f')}
    <path d="M0 900V830Q600 690 1200 830V900Z" fill="#35594f"/>${drawCrowd(pickNumber(3, 5), 810, 1.1)}`,
};

export type SceneName = keyof typeof scenes;
