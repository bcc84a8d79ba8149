import type { RgbImage } from '../images/decodeImage';
import { composeEllipses, createCircle, type Ellipse } from './ellipse';
import { EDGE_STRIDE, type Edges, findEdges } from './findEdges';
import type { ImagePyramid } from './imagePyramid';

export interface Proposal {
  ellipse: Ellipse;
  /** Roughly the share of the outline that lies on edges of the right orientation. */
  support: number;
}

const MAX_LEVEL_LONG_EDGE = 1100;

/** In the pixels of a pyramid level. They span an octave, so the levels together cover all sizes. */
const RADII = [9, 10.7, 12.7, 15.1];

/** A circle, and circles foreshortened by a camera tilted about either axis of the image. */
const SHAPES = [
  { scaleX: 1, scaleY: 1 },
  { scaleX: 1.17, scaleY: 0.83 },
  { scaleX: 0.83, scaleY: 1.17 },
];

/** The side of an accumulator cell, in pixels. */
const CELL_SIZE = 2;
const MIN_SUPPORT = 0.25;

/** Each edge pixel votes for the two centres that an ellipse with these semi-axes could have. */
function castVotes(
  edges: Edges,
  { xx, yy }: Ellipse,
  columnCount: number,
  votes: Float32Array,
): void {
  const rowCount = votes.length / columnCount;
  votes.fill(0);
  for (let index = 0; index < edges.length; index += EDGE_STRIDE) {
    const stretchedX = xx * edges[index + 2]!;
    const stretchedY = yy * edges[index + 3]!;
    const inverseLength = 1 / Math.sqrt(stretchedX * stretchedX + stretchedY * stretchedY);
    for (let side = -1; side <= 1; side += 2) {
      const column = (edges[index]! + side * xx * stretchedX * inverseLength) / CELL_SIZE - 0.5;
      const row = (edges[index + 1]! + side * yy * stretchedY * inverseLength) / CELL_SIZE - 0.5;
      if (column < 0 || row < 0 || column >= columnCount - 1 || row >= rowCount - 1) continue;
      const cell = (row | 0) * columnCount + (column | 0);
      const weight = edges[index + 4]!;
      votes[cell]! += weight;
      votes[cell + 1]! += weight;
      votes[cell + columnCount]! += weight;
      votes[cell + columnCount + 1]! += weight;
    }
  }
}

function findPeaks(votes: Float32Array, columnCount: number, shape: Ellipse): Proposal[] {
  const circumference = Math.PI * (shape.xx + shape.yy);
  const minVotes = MIN_SUPPORT * circumference;
  const neighbours = [1, columnCount - 1, columnCount, columnCount + 1];
  const proposals: Proposal[] = [];
  for (let cell = 0; cell < votes.length; cell++) {
    const count = votes[cell]!;
    if (count < minVotes) continue;
    let background = 0;
    let isPeak = true;
    for (const offset of neighbours) {
      isPeak &&= count >= (votes[cell - offset] ?? 0) && count > (votes[cell + offset] ?? 0);
      background += (votes[cell - 3 * offset] ?? 0) + (votes[cell + 3 * offset] ?? 0);
    }
    // A textured surface raises all the cells, so only the excess over the surroundings counts.
    const support = (count - background / (2 * neighbours.length)) / circumference;
    if (!isPeak || support < MIN_SUPPORT) continue;
    const x = ((cell % columnCount) + 0.5) * CELL_SIZE;
    const y = (Math.floor(cell / columnCount) + 0.5) * CELL_SIZE;
    proposals.push({ ellipse: { ...shape, x, y }, support });
  }
  return proposals;
}

function proposeInLevel(image: RgbImage): Proposal[] {
  const edges = findEdges(image);
  const columnCount = Math.ceil(image.width / CELL_SIZE);
  const votes = new Float32Array(columnCount * Math.ceil(image.height / CELL_SIZE));
  return RADII.flatMap((radius) =>
    SHAPES.flatMap(({ scaleX, scaleY }) => {
      const shape = { x: 0, y: 0, xx: radius * scaleX, xy: 0, yy: radius * scaleY };
      castVotes(edges, shape, columnCount, votes);
      return findPeaks(votes, columnCount, shape);
    }),
  );
}

/** Finds approximate outlines of round objects by a Hough transform, the best supported first. */
export function proposeEllipses(pyramid: ImagePyramid): Proposal[] {
  return pyramid
    .flatMap((image, level) => {
      if (Math.max(image.width, image.height) > MAX_LEVEL_LONG_EDGE) return [];
      const levelToImage = createCircle(0, 0, 2 ** level);
      return proposeInLevel(image).map(({ ellipse, support }) => ({
        ellipse: composeEllipses(levelToImage, ellipse),
        support,
      }));
    })
    .sort((left, right) => right.support - left.support);
}
