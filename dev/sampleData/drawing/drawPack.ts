import type { PackShape, ProductDefinition } from '../products/productDefinition';
import { drawLabel } from './drawLabel';
import { clip, drawRect, fillPath, repeat, strokePath, transform, type Box } from './svg';

/** A pack stands in a square of this side. */
export const PACK_SIDE = 720;

const GRADIENTS = `
<linearGradient id="cylinder">
  <stop stop-opacity=".3"/><stop offset=".07" stop-opacity="0"/>
  <stop offset=".08" stop-color="#fff" stop-opacity="0"/><stop offset=".17" stop-color="#fff" stop-opacity=".26"/>
  <stop offset=".36" stop-color="#fff" stop-opacity="0"/><stop offset=".68" stop-opacity="0"/>
  <stop offset="1" stop-opacity=".34"/>
</linearGradient>
<linearGradient id="flat" y2=".6">
  <stop stop-color="#fff" stop-opacity=".1"/><stop offset=".5" stop-color="#fff" stop-opacity="0"/>
  <stop offset=".51" stop-opacity="0"/><stop offset="1" stop-opacity=".08"/>
</linearGradient>
<linearGradient id="metal">
  <stop stop-color="#8d9399"/><stop offset=".2" stop-color="#f4f6f7"/>
  <stop offset=".6" stop-color="#c3c8cc"/><stop offset="1" stop-color="#7d8389"/>
</linearGradient>
<radialGradient id="floor"><stop offset=".5" stop-opacity=".24"/><stop offset="1" stop-opacity="0"/></radialGradient>`;

interface PackParts {
  /** Draws the front label into `box`. */
  drawLabelIn: (box: Box) => string;
  /** Clips `content` to `outline` and overlays the shading of a round body. */
  drawRoundBody: (outline: string, content: string) => string;
  backgroundColour: string;
  textColour: string;
  patternColour: string;
  contentsColour: string;
}

const EDGE_COLOUR = '#00000024';

function drawFloorShadow(radius: number): string {
  return `<ellipse cx="360" cy="668" rx="${radius}" ry="20" fill="url(#floor)"/>`;
}

function drawFace(outline: string, colour: string, shade: string): string {
  return (
    fillPath(outline, colour) + fillPath(outline, shade) + strokePath(outline, EDGE_COLOUR, 1.5)
  );
}

function drawCap(box: Box, colour: string): string {
  const ridges = repeat(Math.floor(box.width / 12) - 1, (index) =>
    strokePath(`M${box.x + 13 + index * 12} ${box.y + 12}v${box.height - 24}`, '#0000001c', 3),
  );
  return drawRect(box, colour, 10) + ridges + drawRect(box, 'url(#cylinder)', 10);
}

function drawRim(x: number, y: number, width: number): string {
  return drawRect({ x, y, width, height: 16 }, 'url(#metal)', 8);
}

const SHAPES: Record<PackShape, (parts: PackParts) => string> = {
  bottle: ({ drawLabelIn, drawRoundBody, contentsColour, patternColour }) =>
    drawFloorShadow(160) +
    drawRoundBody(
      'M324 80H396V130C396 190 482 200 482 286V634Q482 668 448 668H272Q238 668 238 634V286C238 200 324 190 324 130Z',
      fillPath('M230 70H490V670H230Z', '#e6efee') +
        fillPath('M230 140H490V670H230Z', contentsColour) +
        drawLabelIn({ x: 238, y: 282, width: 244, height: 346 }),
    ) +
    drawCap({ x: 316, y: 40, width: 88, height: 62 }, patternColour),

  box: ({ drawLabelIn, backgroundColour, patternColour }) =>
    drawFloorShadow(280) +
    drawFace('M530 84L584 54V630L530 668Z', patternColour, '#00000040') +
    drawFace('M140 84L204 54H584L530 84Z', backgroundColour, '#ffffff40') +
    drawLabelIn({ x: 140, y: 84, width: 390, height: 584 }) +
    drawFace('M140 84H530V668H140Z', 'none', 'url(#flat)'),

  can: ({ drawLabelIn, drawRoundBody, backgroundColour }) =>
    drawFloorShadow(190) +
    drawRoundBody(
      'M232 72H488C490 92 516 104 516 134V616Q516 640 486 660H234Q204 640 204 616V134C204 104 230 92 232 72Z',
      fillPath('M200 70H520V670H200Z', 'url(#metal)') +
        fillPath('M200 96H520V140H200Z', backgroundColour) +
        drawLabelIn({ x: 204, y: 124, width: 312, height: 506 }),
    ) +
    drawRim(224, 60, 272) +
    drawRim(230, 653, 260),

  carton: ({ drawLabelIn, backgroundColour, patternColour }) =>
    drawFloorShadow(230) +
    drawFace('M476 176L544 150V634L476 668Z', patternColour, '#00000038') +
    drawFace('M476 176L508 76L544 150Z', backgroundColour, '#00000059') +
    drawFace('M180 176L214 76H508L476 176Z', backgroundColour, '#ffffff2e') +
    drawFace('M214 44H508V76H214Z', patternColour, 'none') +
    '<ellipse cx="346" cy="132" rx="38" ry="27" fill="#c9cdd0"/>' +
    `<ellipse cx="344" cy="122" rx="38" ry="26" fill="#fff" stroke="${EDGE_COLOUR}" stroke-width="2"/>` +
    drawLabelIn({ x: 180, y: 176, width: 296, height: 492 }) +
    drawFace('M180 176H476V668H180Z', 'none', 'url(#flat)'),

  jar: ({ drawLabelIn, drawRoundBody, contentsColour, patternColour }) =>
    drawFloorShadow(250) +
    drawRoundBody(
      'M196 130H524V156C548 170 566 190 566 230V610Q566 668 504 668H216Q154 668 154 610V230C154 190 172 170 196 156Z',
      fillPath('M150 120H570V670H150Z', '#e6efee') +
        fillPath('M150 166H570V654H150Z', contentsColour) +
        drawLabelIn({ x: 154, y: 226, width: 412, height: 384 }),
    ) +
    drawCap({ x: 180, y: 70, width: 360, height: 72 }, patternColour),

  pouch: ({ drawLabelIn, drawRoundBody, backgroundColour, textColour }) =>
    drawFloorShadow(240) +
    drawRoundBody(
      'M156 52H564Q574 52 574 62V92l-8 5 8 5C566 300 572 500 548 654Q546 666 530 667Q360 676 190 667Q174 666 172 654C148 500 154 300 146 102l8-5-8-5V62Q146 52 156 52Z',
      fillPath('M140 50H580V680H140Z', backgroundColour) +
        fillPath('M140 640H580V680H140Z', textColour) +
        drawLabelIn({ x: 146, y: 116, width: 428, height: 540 }) +
        repeat(4, (index) => strokePath(`M140 ${61 + index * 7}H580`, '#0000001a', 2)) +
        strokePath('M140 112H580', '#00000030', 5) +
        strokePath('M140 117H580', '#ffffff38', 2),
    ),

  tin: ({ drawLabelIn, drawRoundBody }) =>
    drawFloorShadow(250) +
    drawRoundBody(
      'M160 100H560V660H160Z',
      fillPath('M160 100H560V660H160Z', 'url(#metal)') +
        drawLabelIn({ x: 160, y: 120, width: 400, height: 524 }),
    ) +
    drawRim(152, 92, 416) +
    drawRim(152, 653, 416),
};

/** Draws the front of a product's pack on a transparent square of side `PACK_SIDE`. */
export function drawPack(product: ProductDefinition): string {
  const design = product.pack;
  if (design === null) throw new Error(`Sample product ${product.barcode} has no pack design.`);
  const [backgroundColour, textColour, patternColour, contentsColour = patternColour] =
    design.colours;
  const pack = SHAPES[design.shape]({
    drawLabelIn: (box) => transform(drawLabel(product, design, box), box.x, box.y),
    drawRoundBody: (outline, content) =>
      clip(content, `body-${product.barcode}`, outline) +
      drawFace(outline, 'none', 'url(#cylinder)'),
    backgroundColour,
    textColour,
    patternColour,
    contentsColour,
  });
  return GRADIENTS + pack;
}
