import { MAX_TEXT_LENGTH } from '@siskin/contract';

import { createBlankTextScan } from '@/core/scans/newScan';

import { addPage, applyOcrResult, hasEditableText, insertText, setText } from '../textDocument';

const BLANK_SCAN = createBlankTextScan({ id: 'text', createdAt: '2027-01-10T12:00:00.000Z' });

function recognisePage(text: string, scan = BLANK_SCAN) {
  return applyOcrResult(
    addPage(scan, 'page.jpg'),
    { text, lang: 'en', truncated: false },
    'page.jpg',
  );
}

it('takes the title from the first line that has text', () => {
  expect(setText(BLANK_SCAN, '\n  Shopping list\nMilk').title).toBe('Shopping list');
});

it('cuts only the insertion at the length limit', () => {
  const scan = setText(BLANK_SCAN, 'a'.repeat(MAX_TEXT_LENGTH - 2));

  expect(insertText(scan, { start: 0, end: 0 }, 'b😀')).toMatchObject({
    text: `b${scan.text}`,
    truncated: true,
  });
});

it('keeps a known language when a page is added', () => {
  expect(recognisePage('Text', { ...BLANK_SCAN, sourceLang: 'fr' }).sourceLang).toBe('fr');
});

it('has nothing to edit when the only page is empty', () => {
  const photoScan = { ...BLANK_SCAN, imagePath: 'page.jpg' };

  expect(hasEditableText(recognisePage(' \n', photoScan))).toBe(false);
});

it('stays editable when the user deletes all recognised text', () => {
  expect(hasEditableText(setText(recognisePage('Text'), ''))).toBe(true);
});

it('stays editable when the user deletes pasted text that an empty page follows', () => {
  const scan = recognisePage('', setText(BLANK_SCAN, 'Pasted'));

  expect(hasEditableText(setText(scan, ''))).toBe(true);
});
