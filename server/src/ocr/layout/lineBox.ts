import { rotatePoint } from '../../math/geometry';
import { findRegionCentre, type TextRegion } from '../detection/textRegion';

/** A line's position on the upright page. `leftY` and `rightY` are the ends of its centre line. */
export interface LineBox {
  left: number;
  right: number;
  leftY: number;
  rightY: number;
  centreY: number;
  height: number;
}

export interface RecognisedLine extends LineBox {
  text: string;
}

export function createLineBox(region: TextRegion, pageAngle: number): LineBox {
  const { centreLine, height } = region;
  const [start, end] = [centreLine[0]!, centreLine.at(-1)!]
    .map((point) => rotatePoint(point, -pageAngle))
    .sort((left, right) => left.x - right.x);
  const centreY = rotatePoint(findRegionCentre(region), -pageAngle).y;
  return { left: start!.x, right: end!.x, leftY: start!.y, rightY: end!.y, centreY, height };
}

export function measureWidth({ left, right }: LineBox): number {
  return right - left;
}

export function sortByCentreY<Box extends LineBox>(boxes: readonly Box[]): Box[] {
  return boxes.toSorted((upper, lower) => upper.centreY - lower.centreY);
}
