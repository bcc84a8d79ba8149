import type { OcrResult } from '@siskin/contract';
import { fireEvent, screen } from '@testing-library/react-native';

import { ServiceError } from '@/services/serviceError';
import { DISK_FULL_MESSAGE } from '@/testing/memoryFaults';
import { renderApp, restartApp } from '@/testing/renderApp';
import { createDeferred, enterText, press, takePhoto } from '@/testing/userActions';

const TEXT = 'Bake for forty minutes.';

async function showText(result: Partial<OcrResult> = {}) {
  const app = await renderApp();
  app.services.recogniseText.mockResolvedValue({
    text: TEXT,
    lang: 'en',
    truncated: false,
    ...result,
  });
  await takePhoto('Text');
  return app;
}

async function translateInto(language: string) {
  await press('Translate');
  await press(language, 'radio');
}

function getEditor(label: 'Text' | 'Translation' = 'Text') {
  return screen.getByLabelText(label);
}

describe('editing', () => {
  it('keeps an edit when the app is closed without Save', async () => {
    const app = await showText();
    await enterText('Text', 'Edited');
    await restartApp(app, { initialUrl: '/history' });
    await press(/^Edited/);

    expect(getEditor()).toHaveDisplayValue('Edited');
  });

  it('copies the text', async () => {
    const app = await showText();
    await press('Copy');

    expect(app.clipboard.content).toBe(TEXT);
  });

  it('pastes over the selection', async () => {
    const app = await showText();
    app.clipboard.content = 'fifty';
    fireEvent(getEditor(), 'focus');
    fireEvent(getEditor(), 'selectionChange', {
      nativeEvent: { selection: { start: 9, end: 14 } },
    });
    await press('Paste');

    expect(getEditor()).toHaveDisplayValue('Bake for fifty minutes.');
  });

  it('starts a document from the clipboard', async () => {
    const app = await renderApp();
    app.clipboard.content = 'From another app';
    await press('Text', 'tab');
    await press('Paste text');

    expect(getEditor()).toHaveDisplayValue('From another app');
  });

  it('appends a late page to the text as it has been edited meanwhile', async () => {
    const app = await showText();
    const secondPage = createDeferred<OcrResult>();
    app.services.recogniseText.mockReturnValue(secondPage.promise);
    await press('Add page');
    await press('Take photo');
    await enterText('Text', 'Edited');
    await secondPage.resolve({ text: 'Page two', lang: 'en', truncated: false });

    expect(getEditor().props.value).toBe('Edited\n\nPage two');
  });

  it('says when the text was cut off', async () => {
    await showText({ truncated: true });

    expect(screen.getByText(/^The text was cut off.*50,000 characters/)).toBeOnTheScreen();
  });

  it('stays open with the edit when Save meets a full disk', async () => {
    const app = await showText();
    app.stores.keyValueStore.failWrites(DISK_FULL_MESSAGE);
    await enterText('Text', 'Edited');
    await press('Save');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(getEditor()).toHaveDisplayValue('Edited');
  });
});

describe('PDF', () => {
  it('check 7: prints the edited text, previews the file and shares it', async () => {
    const app = await showText();
    await enterText('Text', 'Bake for fifty minutes');
    await press('Save PDF');
    await press('Share');

    const [pdfUri] = app.shareSheet.sharePdf.mock.lastCall ?? [];
    expect(app.pdfPrinter.printToFile.mock.lastCall?.[0]).toContain('>Bake for fifty minutes</p>');
    expect(pdfUri).toMatch(/\/Bake for fifty minutes\.pdf$/);
    expect(screen.getByTestId('pdf-viewer')).toHaveTextContent(String(pdfUri));
  });

  it('includes the translation', async () => {
    const app = await showText();
    await translateInto('Spanish');
    await press('Save PDF');

    expect(app.pdfPrinter.printToFile.mock.lastCall?.[0]).toContain(`[es] ${TEXT}`);
  });

  it('replaces the previous file', async () => {
    const firstApp = await showText();
    await press('Save PDF');
    const app = await restartApp(firstApp, { initialUrl: `/scan/${firstApp.listScans()[0]!.id}` });
    await press('Save PDF');

    expect(app.listFilePaths().filter((path) => path.endsWith('.pdf'))).toHaveLength(1);
  });
});

describe('translation', () => {
  it('check 8: is still there after reopening from History', async () => {
    const app = await showText();
    await translateInto('Spanish');
    await restartApp(app, { initialUrl: '/history' });
    await press(/^Bake for forty/);

    expect(getEditor('Translation')).toHaveDisplayValue(`[es] ${TEXT}`);
  });

  it('labels a rule-based result', async () => {
    await showText();
    await translateInto('French');

    expect(screen.getByText('Rough translation')).toBeOnTheScreen();
  });

  it('uses the language that the user corrected', async () => {
    const app = await showText();
    await press(/English/);
    await press('Spanish', 'radio');
    await translateInto('English');

    expect(app.services.translateText.mock.lastCall?.[0]).toMatchObject({ from: 'es', to: 'en' });
  });

  it('says when the language has no route', async () => {
    await showText({ lang: 'de' });
    await press('Translate');

    expect(screen.getByText("Can't translate this language")).toBeOnTheScreen();
  });

  it('lists the cached languages offline, and then needs a connection', async () => {
    const app = await showText();
    await press('Translate');
    await press('Close');
    await app.setFailureMode('offline');
    await translateInto('Spanish');

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  it('resumes a long text at the chunk that failed', async () => {
    const paragraphs = ['a', 'b', 'c'].map((letter) => letter.repeat(4000));
    const { services } = await showText({ text: paragraphs.join('\n\n') });
    services.translateText
      .mockResolvedValueOnce({ translated: 'first', from: 'en', isApproximate: false })
      .mockRejectedValueOnce(new ServiceError('timeout'));
    await translateInto('Spanish');
    await press('Retry');

    expect(services.translateText.mock.calls.map(([{ text }]) => text[0])).toEqual([...'abbc']);
    expect(getEditor('Translation').props.value).toMatch(/^first\n\n\[es\] b+\n\n\[es\] c+$/);
  });

  it('says when the source has changed since', async () => {
    await showText();
    await translateInto('Spanish');
    await enterText('Text', 'Edited');

    expect(screen.getByText('The text has changed since this translation.')).toBeOnTheScreen();
  });

  it('keeps an edited translation unless the user agrees to replace it', async () => {
    const app = await showText();
    await translateInto('Spanish');
    await enterText('Translation', 'Mi versión');
    app.dialogs.requestConfirmation.mockResolvedValue(false);
    await translateInto('French');

    expect(getEditor('Translation')).toHaveDisplayValue('Mi versión');
  });
});
