import { drawRect, drawShadow, transform } from './drawing/svg';
import { PICTURE_CENTRE, renderOnTable, TABLE_PROPS } from './drawing/table';
import { drawText, wrapText, type TextStyle } from './drawing/text';

export const SAMPLE_PAGE = {
  heading: 'Lemon and honey cake',
  paragraphs: [
    'Heat the oven and butter a round tin. Beat the eggs with the sugar until the mixture is pale and thick. Add the flour, the milk and the juice of two lemons.',
    'Bake the cake for forty minutes. While it is still warm, pour the honey over the top. Let it cool, then serve it with fresh cream and a cup of tea.',
  ],
};

const PAGE = { x: -310, y: -430, width: 620, height: 860 };
const MARGIN = 52;
const LINE_HEIGHT = 49;
const BODY_STYLE: TextStyle = { size: 32, colour: '#22211f', weight: 'regular', align: 'start' };
const HEADING_STYLE: TextStyle = { ...BODY_STYLE, size: 46, weight: 'extraBold' };

/** Draws a JPEG of `SAMPLE_PAGE` printed on paper. */
export function drawTextPage(): Promise<Buffer> {
  const left = PAGE.x + MARGIN;
  let baselineY = PAGE.y + 130;
  let page = drawShadow(PAGE, 4) + drawRect(PAGE, '#fcfaf4', 4);
  page += drawText(SAMPLE_PAGE.heading, left, baselineY, HEADING_STYLE);
  for (const paragraph of SAMPLE_PAGE.paragraphs) {
    baselineY += LINE_HEIGHT;
    for (const line of wrapText(paragraph, PAGE.width - 2 * MARGIN, BODY_STYLE)) {
      baselineY += LINE_HEIGHT;
      page += drawText(line, left, baselineY, BODY_STYLE);
    }
  }
  return renderOnTable(TABLE_PROPS + transform(page, PICTURE_CENTRE.x, PICTURE_CENTRE.y, -1))
    .jpeg({ quality: 90 })
    .toBuffer();
}
