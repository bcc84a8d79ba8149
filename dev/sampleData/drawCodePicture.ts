import type { ScannedCode } from '../../src/core/codes/codePayload';
import { drawSymbol, isSquareSymbology } from './drawing/drawSymbol';
import { drawRect, drawShadow, transform } from './drawing/svg';
import { PICTURE_CENTRE, renderOnTable, TABLE_PROPS } from './drawing/table';
import { drawText } from './drawing/text';

/** The card or pack that a code is printed on. */
export interface CodeCard {
  heading: string;
  title: string;
  footer: string;
  backgroundColour: string;
  textColour: string;
}

const PLAIN_CARD: CodeCard = {
  heading: 'Siskin',
  title: 'Sample code',
  footer: 'Point the camera here',
  backgroundColour: '#ffd23f',
  textColour: '#1d1a0e',
};

/** Narrow enough to stay visible when a tall phone screen crops the sides of the picture. */
const CARD_WIDTH = 580;
const TEXT_WIDTH = 490;

async function drawCodePanel(code: ScannedCode, panelHeight: number): Promise<string> {
  const panel = drawRect(
    { x: -250, y: -panelHeight / 2, width: 500, height: panelHeight },
    '#fff',
    18,
  );
  if (isSquareSymbology(code.symbology)) {
    return panel + (await drawSymbol(code, { width: 400, height: 400 }));
  }
  const bars = await drawSymbol(code, { width: 420, height: 210 });
  const digits = drawText(code.raw.replace(/^(\d)(\d{6})(\d{6})$/, '$1 $2 $3'), 0, 130, {
    size: 38,
    colour: '#15171a',
    weight: 'semiBold',
    letterSpacing: 0.1,
    maxWidth: 400,
  });
  return panel + transform(bars, 0, -22) + digits;
}

/** Draws a 1080×1440 JPEG of `code` on a card. Rejects if its symbology cannot encode it. */
export async function drawCodePicture(
  code: ScannedCode,
  card: CodeCard = PLAIN_CARD,
): Promise<Buffer> {
  const panelHeight = isSquareSymbology(code.symbology) ? 500 : 320;
  const top = -panelHeight / 2 - 200;
  const bounds = { x: -CARD_WIDTH / 2, y: top, width: CARD_WIDTH, height: panelHeight + 320 };
  const style = { colour: card.textColour, maxWidth: TEXT_WIDTH };
  const content = [
    drawShadow(bounds, 28),
    drawRect(bounds, card.backgroundColour, 28),
    drawText(card.heading.toUpperCase(), 0, top + 76, {
      ...style,
      size: 28,
      weight: 'extraBold',
      letterSpacing: 0.1,
    }),
    drawText(card.title, 0, top + 150, { ...style, size: 60, weight: 'extraBold' }),
    await drawCodePanel(code, panelHeight),
    drawText(card.footer, 0, panelHeight / 2 + 72, { ...style, size: 30, weight: 'semiBold' }),
  ].join('');
  return renderOnTable(TABLE_PROPS + transform(content, PICTURE_CENTRE.x, PICTURE_CENTRE.y))
    .jpeg({ quality: 90 })
    .toBuffer();
}
