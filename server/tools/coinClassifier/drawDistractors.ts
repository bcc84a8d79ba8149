import sharp from 'sharp';

import type { Random } from '../support/random';

export const DRAWING_SIZE = 128;
export const DRAWING_RADIUS = 52;

/** Drawings use coordinates in which the object has radius 100 around the origin. */
const HALF_EXTENT = (100 * DRAWING_SIZE) / (2 * DRAWING_RADIUS);
const FULL_FRAME = 'x="-200" y="-200" width="400" height="400"';

function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

function sampleColour(random: Random): string {
  const hue = random.chance(0.4) ? random.uniform(15, 50) : random.uniform(0, 360);
  const saturation = random.chance(0.6) ? random.uniform(0, 25) : random.uniform(25, 90);
  return `hsl(${hue},${saturation}%,${random.uniform(4, 96)}%)`;
}

function sampleMetalColour(random: Random): string {
  const saturation = random.chance(0.7) ? random.uniform(0, 10) : random.uniform(20, 55);
  return `hsl(${random.uniform(20, 55)},${saturation}%,${random.uniform(30, 85)}%)`;
}

/** Returns a colour that no coin has: saturated, and outside the range from copper to gold. */
function samplePlasticColour(random: Random): string {
  const hue = random.uniform(90, 362);
  return `hsl(${hue},${random.uniform(35, 100)}%,${random.uniform(25, 65)}%)`;
}

function drawGrain(random: Random, maxOpacity: number): string {
  const frequency = Math.exp(random.uniform(-4.5, -1.2));
  const elongation = random.chance(0.5) ? 1 : random.uniform(0.05, 0.5);
  const id = `grain${Math.floor(random.uniform(0, 1e6))}`;
  return `<filter id="${id}" color-interpolation-filters="sRGB">
      <feTurbulence type="${random.pick(['fractalNoise', 'turbulence'])}" numOctaves="3"
        baseFrequency="${frequency} ${frequency * elongation}" seed="${id.slice(5)}"/>
      <feColorMatrix values="${repeat(3, () => '2.5 0 0 0 -0.6 ')} 0 0 0 0 1"/>
    </filter>
    <rect ${FULL_FRAME} filter="url(#${id})" opacity="${random.uniform(0, maxOpacity)}"/>`;
}

function drawWeave(random: Random): string {
  const period = random.uniform(12, 110);
  const width = period * random.uniform(0.4, 1);
  return `<pattern id="weave" width="${period}" height="${period}" patternUnits="userSpaceOnUse">
      <rect width="${width}" height="${period * random.uniform(0.3, 0.9)}"
        rx="${random.uniform(0, width / 2)}" fill="${random.pick(['black', 'white'])}"/>
    </pattern>
    <rect ${FULL_FRAME} fill="url(#weave)" opacity="${random.uniform(0.1, 0.6)}"/>`;
}

function drawSurface(random: Random): string {
  const weave = random.chance(0.2) ? drawWeave(random) : '';
  const grain = drawGrain(random, random.chance(0.5) ? 0.1 : 0.6);
  return `<rect ${FULL_FRAME} fill="${sampleColour(random)}"/>${weave}${grain}`;
}

function drawRidge(random: Random, radius: number): string {
  const width = random.uniform(2, 9);
  const opacity = random.uniform(0.1, 0.5);
  const ridge = `r="${radius}" fill="none" stroke-width="${width}" opacity="${opacity}"`;
  return `<circle ${ridge} cx="2" stroke="black"/><circle ${ridge} cx="-2" stroke="white"/>`;
}

function drawHole(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="black"/>`;
}

function drawText(random: Random, y: number): string {
  const text = repeat(random.uniform(1, 7), () => random.pick([...'ABEGKMORSaeghnos012358']));
  return `<text y="${y}" text-anchor="middle" font-size="${random.uniform(30, 150)}"
    font-weight="bold" fill="${random.pick(['#111', '#eee', sampleColour(random)])}">${text}</text>`;
}

/** Draws a shaded object with a shadow. `mask` is white where the object is, black in its holes. */
function drawSolid(random: Random, mask: string, colour: string, details: string): string {
  return `<mask id="solid">${mask}</mask>
    <linearGradient id="shading"><stop offset="0.25" stop-color="white"/><stop offset="0.75"/></linearGradient>
    <rect ${FULL_FRAME} mask="url(#solid)" opacity="${random.uniform(0, 0.6)}"
      transform="translate(${random.normal(6)} ${random.normal(6)})"/>
    <g mask="url(#solid)">
      <rect ${FULL_FRAME} fill="${colour}"/>${details}
      <rect ${FULL_FRAME} fill="url(#shading)" opacity="${random.uniform(0, 0.35)}"/>
      <ellipse cx="${random.normal(45)}" cy="${random.normal(45)}" rx="${random.uniform(3, 30)}"
        ry="${random.uniform(3, 15)}" fill="white" opacity="${random.uniform(-0.6, 0.8)}"/>
      ${drawGrain(random, 0.2)}
    </g>`;
}

const DISC = '<circle r="100" fill="white"/>';

function drawButton(random: Random): string {
  const holeCount = random.pick([2, 4]);
  const distance = random.uniform(17, 34);
  const holeRadius = distance * random.uniform(0.35, 0.55);
  const holes = repeat(holeCount, (index) => {
    const angle = (2 * Math.PI * index) / holeCount;
    return drawHole(distance * Math.cos(angle), distance * Math.sin(angle), holeRadius);
  });
  const colour = random.pick([sampleColour, sampleMetalColour, samplePlasticColour])(random);
  const ridges = repeat(random.uniform(0, 3), () => drawRidge(random, random.uniform(55, 95)));
  return drawSolid(random, DISC + holes, colour, ridges);
}

/** Draws a washer, a nut or a ring. The hole is wider than that of a ¥5 or ¥50 coin. */
function drawWasher(random: Random): string {
  const holeRadius = random.chance(0.65) ? random.uniform(26, 60) : random.uniform(60, 92);
  const hexagon = '<path d="M105 0 52 91H-52L-105 0-52-91H52Z" fill="white"/>';
  const mask = (random.chance(0.15) ? hexagon : DISC) + drawHole(0, 0, holeRadius);
  const colour = random.chance(0.8) ? sampleMetalColour(random) : sampleColour(random);
  const ridges = repeat(random.uniform(0, 3), () =>
    drawRidge(random, random.pick([holeRadius, 97])),
  );
  return drawSolid(random, mask, colour, ridges);
}

function drawCap(random: Random): string {
  const centre = `<circle r="${random.uniform(30, 85)}" fill="${sampleColour(random)}"/>`;
  const details = [
    random.chance(0.3) ? centre : '',
    repeat(random.uniform(0, 3), () => drawRidge(random, random.uniform(30, 97))),
    random.chance(0.4) ? drawText(random, 25) : '',
  ];
  return drawSolid(random, DISC, samplePlasticColour(random), details.join(''));
}

/** Draws a badge or a button without holes, with a coloured motif. */
function drawBadge(random: Random): string {
  const colours = [samplePlasticColour(random), `hsl(${random.uniform(0, 60)},90%,50%)`];
  const spread = random.uniform(15, 45);
  const motif = repeat(
    random.uniform(4, 25),
    () => `<ellipse cx="${random.normal(spread)}" cy="${random.normal(spread)}"
      rx="${random.uniform(4, 30)}" ry="${random.uniform(4, 30)}"
      fill="${random.pick(colours)}" opacity="${random.uniform(0.4, 1)}"/>`,
  );
  return drawSolid(random, DISC, random.chance(0.5) ? '#eeeae2' : sampleColour(random), motif);
}

function drawDie(random: Random): string {
  const mask = `<rect x="-88" y="-88" width="176" height="176" rx="${random.uniform(0, 45)}" fill="white"/>`;
  const pips = repeat(random.uniform(0, 8), () =>
    drawHole(random.pick([-48, 0, 48]), random.pick([-48, 0, 48]), 17),
  );
  return drawSolid(random, mask, sampleColour(random), pips);
}

/** Draws flat ink, as on a banknote or a receipt: a seal, hatching and characters. */
function drawPrint(random: Random): string {
  const ink = `fill="none" stroke="${sampleColour(random)}"`;
  const seal = `<circle r="95" ${ink} stroke-width="${random.uniform(4, 25)}"
    stroke-dasharray="${random.uniform(4, 40)} ${random.uniform(0, 8)}"/>`;
  const strokes = repeat(random.uniform(0, 14), () => {
    const points = repeat(6, () => `${random.normal(100)} `);
    return `<path d="M${points.replace(/^(\S+ \S+)/, '$1 Q')}" ${ink} stroke-width="${random.uniform(2, 14)}"/>`;
  });
  const text = repeat(random.uniform(1, 4), () => drawText(random, random.normal(70)));
  return (random.chance(0.4) ? seal : '') + strokes + text;
}

/** Draws a soft spot, such as a reflection of a lamp, a stain or a shadow. */
function drawSpot(random: Random): string {
  const colour = random.pick(['white', 'black', sampleColour(random)]);
  return `<radialGradient id="spot">
      <stop offset="${random.uniform(0, 0.55)}" stop-color="${colour}"/>
      <stop offset="1" stop-color="${colour}" stop-opacity="0"/>
    </radialGradient>
    <circle r="130" fill="url(#spot)" opacity="${random.uniform(0.2, 1)}"/>`;
}

async function renderDrawing(content: string): Promise<Buffer> {
  const viewBox = [-HALF_EXTENT, -HALF_EXTENT, 2 * HALF_EXTENT, 2 * HALF_EXTENT].join(' ');
  const svg = `<svg width="${DRAWING_SIZE}" height="${DRAWING_SIZE}" viewBox="${viewBox}">${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}

/** Returns a JPEG of an empty surface, such as wood, stone or cloth. */
export function drawSurfacePicture(random: Random): Promise<Buffer> {
  return renderDrawing(drawSurface(random));
}

/** Returns a JPEG of something round that is not a coin, centred with radius `DRAWING_RADIUS`. */
export function drawDistractorPicture(random: Random): Promise<Buffer> {
  const commonObjects = [drawButton, drawWasher];
  const draw = random.pick(
    random.chance(0.45) ? commonObjects : [drawCap, drawBadge, drawDie, drawPrint, drawSpot],
  );
  return renderDrawing(drawSurface(random) + draw(random));
}

/** Returns a JPEG of lines of large print. */
export function drawTextPicture(random: Random): Promise<Buffer> {
  const size = random.uniform(50, 160);
  const [ink, paper] = random.chance(0.6)
    ? ['#111', '#f4f4f0']
    : [sampleColour(random), sampleColour(random)];
  const lines = repeat(400 / size, (index) => {
    const text = repeat(16, () => random.pick([...'abcdeegmnoopqs BCDGOQS035689@©$€ ']));
    return `<text y="${(index + 1) * size}">${text}</text>`;
  });
  const svg = `<svg width="640" height="440"><rect width="100%" height="100%" fill="${paper}"/>
    <g fill="${ink}" font-size="${size}" font-weight="${random.pick(['normal', 'bold'])}"
      font-family="${random.pick(['serif', 'sans-serif', 'monospace'])}">${lines}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
