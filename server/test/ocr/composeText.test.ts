import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { composeText } from '../../src/ocr/layout/composeText';

const CHARACTER_WIDTH = 10;
const LINE_HEIGHT = 24;

/** Composes a page drawn in monospaced text, in which three or more spaces separate two boxes. */
function composePage(rows: string[]): string {
  const lines = rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: {1,2}\S+)*/g)].map(({ 0: text, index }) => {
      const y = rowIndex * LINE_HEIGHT;
      const [left, right] = [index * CHARACTER_WIDTH, (index + text.length) * CHARACTER_WIDTH];
      return { text, left, right, leftY: y, rightY: y, centreY: y, height: 0.9 * LINE_HEIGHT };
    }),
  );
  return composeText(lines.toReversed());
}

describe('paragraphs', () => {
  it('joins the lines of wrapped prose', () => {
    const text = composePage([
      'The ferry leaves at noon and',
      'returns to the harbour after',
      'dark.',
    ]);

    assert.equal(text, 'The ferry leaves at noon and returns to the harbour after dark.');
  });

  it('removes the hyphen from a word that was split', () => {
    const text = composePage(['The ferry returns to the har-', 'bour after dark.']);

    assert.equal(text, 'The ferry returns to the harbour after dark.');
  });

  it('keeps the hyphen of a double name', () => {
    const text = composePage(['The ferry was built in Baden-', 'Baden many years ago.']);

    assert.equal(text, 'The ferry was built in Baden-Baden many years ago.');
  });

  it('starts a paragraph at an indented line', () => {
    const text = composePage([
      'The ferry leaves at noon and',
      'is back in the late evening.',
      '  Tickets are sold on board,',
      'but only for cash.',
    ]);

    assert.equal(
      text,
      'The ferry leaves at noon and is back in the late evening.\n\nTickets are sold on board, but only for cash.',
    );
  });

  it('keeps a blank line', () => {
    assert.equal(composePage(['Notice', '', 'Closed today']), 'Notice\n\nClosed today');
  });
});

describe('lists and tables', () => {
  const lists = {
    'short items': ['milk', 'brown bread', 'eggs'],
    'lower-case items': ['six fresh basil leaves', 'two ripe red tomatoes', 'a pinch of sea salt'],
    'long items': [
      'Buy milk at the corner shop',
      'Call the dentist on Tuesday',
      'Water the tomato seedlings',
    ],
    'numbered items': [
      '1. whisk the eggs in a bowl',
      '2. fold in the sifted flour',
      '3. bake for twenty minutes',
    ],
    'priced items': ['soup of the day with bread 4.50', 'grilled fish with potatoes 9.00'],
  };
  for (const [name, rows] of Object.entries(lists)) {
    it(`keeps the lines of ${name}`, () => {
      assert.equal(composePage(rows), rows.join('\n'));
    });
  }

  it('joins the wrapped lines of one list item', () => {
    const text = composePage([
      '• whisk the eggs in a large',
      '  bowl until pale',
      '• add the flour',
    ]);

    assert.equal(text, '• whisk the eggs in a large bowl until pale\n• add the flour');
  });

  it('reads a table row by row', () => {
    const text = composePage([
      'Large wholemeal loaf      1    1.45',
      'Fresh orange juice        2    5.50',
      'Free range brown eggs     1    2.10',
    ]);

    assert.equal(
      text,
      'Large wholemeal loaf 1 1.45\nFresh orange juice 2 5.50\nFree range brown eggs 1 2.10',
    );
  });
});

describe('columns', () => {
  const RAIN = 'Rain fell on the hills for most of the week and the river rose high.';
  const SHEEP = 'Farmers moved all the sheep to higher ground before the road closed.';
  const COLUMN_ROWS = [
    'Rain fell on the hills     Farmers moved all the',
    'for most of the week       sheep to higher ground',
    'and the river rose high.   before the road closed.',
  ];

  it('reads a heading, then each column, then a footer', () => {
    const [heading, footer] = [
      'Floods Cut Off Two Northern Villages',
      'Printed In The Valley Every Friday',
    ];

    const text = composePage([heading, ...COLUMN_ROWS, footer]);

    assert.equal(text, [heading, RAIN, SHEEP, footer].join('\n\n'));
  });

  it('reads a page number at the top right before both columns', () => {
    const text = composePage(['17'.padStart(48), '', ...COLUMN_ROWS]);

    assert.equal(text, ['17', RAIN, SHEEP].join('\n\n'));
  });

  it('reads a page number at the bottom left after both columns', () => {
    assert.equal(composePage([...COLUMN_ROWS, '', '18']), [RAIN, SHEEP, '18'].join('\n\n'));
  });

  it('finishes a column whose blank lines are level with those of the next', () => {
    const text = composePage([...COLUMN_ROWS, '', ...COLUMN_ROWS]);

    assert.equal(text, [RAIN, RAIN, SHEEP, SHEEP].join('\n\n'));
  });

  it('continues a sentence from one column into the next', () => {
    const text = composePage([
      'Rain fell on the hills     banks, so the farmers',
      'all week and the river     moved all their sheep',
      'rose well above its old    up to higher ground.',
    ]);

    assert.match(text, /above its old banks, so the farmers/);
  });

  it('follows text that flows round a picture', () => {
    const rows = [
      'Rain fell on the hills for most of the week and',
      'the river rose above its banks, so the farmers',
      'moved all their sheep',
      'to higher ground before',
      'the road to the village',
      'was closed by the police on Thursday evening.',
    ];

    assert.equal(composePage(rows), rows.join(' '));
  });
});
