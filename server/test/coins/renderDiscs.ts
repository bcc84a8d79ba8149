import { type CoinColour, type CoinCurrency, DENOMINATIONS } from '@siskin/contract';
import sharp from 'sharp';

/** A disc at a position in millimetres from the centre of the picture. */
export interface Disc {
  valueMinor: number;
  x: number;
  y: number;
}

export interface Camera {
  pixelsPerMm?: number;
  tiltDegrees?: number;
}

export const PICTURE_WIDTH = 1200;
export const PICTURE_HEIGHT = 900;
const FOCAL_LENGTH_PIXELS = 1000;
const OUTLINE_POINT_COUNT = 90;
const CORE_RATIO = 0.72;

const [SILVER, COPPER, GOLD] = ['#b9b8b4', '#b9805c', '#c8b070'];
const RING_AND_CORE_COLOURS: Record<CoinColour, [string, string]> = {
  silver: [SILVER, SILVER],
  copper: [COPPER, COPPER],
  gold: [GOLD, GOLD],
  'bimetal-gold-ring': [GOLD, SILVER],
  'bimetal-silver-ring': [SILVER, GOLD],
};

export const SURFACE_COLOUR = '#2f4a44';

export function renderOnSurface(svgContent: string): Promise<Buffer> {
  const svg = `<svg width="${PICTURE_WIDTH}" height="${PICTURE_HEIGHT}">
    <rect width="100%" height="100%" fill="${SURFACE_COLOUR}"/>${svgContent}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

function drawCircle(disc: Disc, diameterMm: number, fill: string, camera: Camera): string {
  const { pixelsPerMm = 6, tiltDegrees = 0 } = camera;
  const tilt = (tiltDegrees * Math.PI) / 180;
  const points = Array.from({ length: OUTLINE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
    const x = disc.x + (diameterMm / 2) * Math.cos(angle);
    const y = disc.y + (diameterMm / 2) * Math.sin(angle);
    const scale = 1 / (1 / pixelsPerMm - (y * Math.sin(tilt)) / FOCAL_LENGTH_PIXELS);
    return [PICTURE_WIDTH / 2 + scale * x, PICTURE_HEIGHT / 2 + scale * y * Math.cos(tilt)];
  });
  return `<polygon points="${points.join(' ')}" fill="${fill}" stroke="black" stroke-opacity="0.4"/>`;
}

/** Renders plain discs with the true diameters, metals and holes of their denominations. */
export function renderDiscs(
  currency: CoinCurrency,
  discs: Disc[],
  camera: Camera = {},
): Promise<Buffer> {
  const shapes = discs.flatMap((disc) => {
    const { diameterMm, colour, holeMm } = DENOMINATIONS[currency].find(
      ({ valueMinor }) => valueMinor === disc.valueMinor,
    )!;
    const [ringColour, coreColour] = RING_AND_CORE_COLOURS[colour];
    return [
      drawCircle(disc, diameterMm, ringColour, camera),
      ringColour === coreColour
        ? ''
        : drawCircle(disc, CORE_RATIO * diameterMm, coreColour, camera),
      holeMm === undefined ? '' : drawCircle(disc, holeMm, SURFACE_COLOUR, camera),
    ];
  });
  return renderOnSurface(shapes.join(''));
}

/** Arranges `values` in a centred grid. */
export function arrangeInGrid(values: number[], columnCount: number, pitchMm = 36): Disc[] {
  const rowCount = Math.ceil(values.length / columnCount);
  return values.map((valueMinor, index) => ({
    valueMinor,
    x: ((index % columnCount) - (columnCount - 1) / 2) * pitchMm,
    y: (Math.floor(index / columnCount) - (rowCount - 1) / 2) * pitchMm,
  }));
}
