import sharp, { type Sharp } from 'sharp';

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

export function drawRect({ x, y, width, height }: Box, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function fillPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function strokePath(pathData: string, colour: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Moves the origin of `content` to (`x`, `y`), then rotates and scales it about that point. */
export function transform(content: string, x: number, y: number, degrees = 0, scale = 1): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${content}</g>`;
}

/** `id` must be unique within the document. */
export function clip(content: string, id: string, pathData: string): string {
  return `<clipPath id="${id}"><path d="${pathData}"/></clipPath><g clip-path="url(#${id})">${content}</g>`;
}

export function repeat(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** Draws a soft shadow under a rounded `box` from translucent layers, which is faster than a blur. */
export function drawShadow(box: Box, radius: number): string {
  return repeat(8, (layerIndex) => {
    const spread = layerIndex * 3;
    const layer = {
      x: box.x - spread + 4,
      y: box.y - spread + 12,
      width: box.width + 2 * spread,
      height: box.height + 2 * spread,
    };
    return drawRect(layer, '#2a170809', radius + spread);
  });
}

export function renderSvg(content: string, { width, height }: Size): Sharp {
  const document = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(document));
}
