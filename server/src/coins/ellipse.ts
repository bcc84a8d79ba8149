import type { Point } from '../math/geometry';

/** The unit circle under the symmetric matrix [[xx, xy], [xy, yy]], centred on (x, y), in pixels. */
export interface Ellipse extends Point {
  xx: number;
  xy: number;
  yy: number;
}

export function createCircle(x: number, y: number, radius: number): Ellipse {
  return { x, y, xx: radius, xy: 0, yy: radius };
}

/** Returns the mean of the two semi-axes. */
export function getMeanRadius({ xx, yy }: Ellipse): number {
  return (xx + yy) / 2;
}

/** Returns the semi-major axis. */
function getMajorRadius(ellipse: Ellipse): number {
  return getMeanRadius(ellipse) + Math.hypot((ellipse.xx - ellipse.yy) / 2, ellipse.xy);
}

/** Returns the minor axis divided by the major axis: 1 for a circle. */
export function getAxisRatio(ellipse: Ellipse): number {
  return (2 * getMeanRadius(ellipse)) / getMajorRadius(ellipse) - 1;
}

/** Returns the distance of `point` from the centre, in units where the outline is at 1. */
export function getNormalisedDistance({ x, y, xx, xy, yy }: Ellipse, point: Point): number {
  const deltaX = point.x - x;
  const deltaY = point.y - y;
  const squaredLength = (yy * deltaX - xy * deltaY) ** 2 + (xx * deltaY - xy * deltaX) ** 2;
  return Math.sqrt(squaredLength) / (xx * yy - xy * xy);
}

/** Maps `inner`, given in coordinates where `frame` is the unit circle, to image coordinates. */
export function composeEllipses(frame: Ellipse, inner: Ellipse): Ellipse {
  const xx = frame.xx * inner.xx + frame.xy * inner.xy;
  const xy = frame.xx * inner.xy + frame.xy * inner.yy;
  const yx = frame.xy * inner.xx + frame.yy * inner.xy;
  const yy = frame.xy * inner.xy + frame.yy * inner.yy;
  // The polar decomposition removes the rotation from the product, leaving it symmetric.
  const rotation = Math.atan2(yx - xy, xx + yy);
  const cosine = Math.cos(rotation);
  const sine = Math.sin(rotation);
  return {
    x: frame.x + frame.xx * inner.x + frame.xy * inner.y,
    y: frame.y + frame.xy * inner.x + frame.yy * inner.y,
    xx: xx * cosine - xy * sine,
    xy: xx * sine + xy * cosine,
    yy: yx * sine + yy * cosine,
  };
}
