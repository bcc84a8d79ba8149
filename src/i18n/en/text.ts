export const text = {
  title: 'Text',
  loading: 'Reading text…',
  loadingPage: 'Reading the next page…',
  emptyTitle: 'No text found',
  emptyMessage: 'Move closer, hold still and make sure the print is well lit.',
  emptyPage: 'No text found on the added page.',
  removePage: 'Remove page',
  editorLabel: 'Text',
  editorPlaceholder: 'Type or paste text',
  sourceLanguage: 'Language of the text',
  changeLanguage: 'Changes the language of the text',
  unknownLanguage: 'Choose language',
  detected: 'Detected',
  wordCount_one: '{{count}} word',
  wordCount_other: '{{count, number}} words',
  addPage: 'Add page',
  paste: 'Paste',
  clipboardEmpty: 'There is no text to paste.',
  translate: 'Translate',
  savePdf: 'Save PDF',
  truncated:
    'The text was cut off. A scan holds up to {{limit, number}} characters, and a very dense page is best photographed in parts.',
  hideKeyboard: 'Done',
} as const;

export const translation = {
  pickerTitle: 'Translate to',
  loadingLanguages: 'Loading languages…',
  editorLabel: 'Translation',
  copy: 'Copy translation',
  changeLanguage: 'Translated to {{language}}. Change',
  progress: 'Translating…',
  chunkProgress: 'Translating part {{current, number}} of {{total, number}}…',
  approximate: 'Rough translation',
  sourceChanged: 'The text has changed since this translation.',
  update: 'Update',
  unsupportedTitle: "Can't translate this language",
  unsupportedMessage: 'If the language is wrong, change it above the text and try again.',
  undetectedTitle: "Couldn't tell the language",
  undetectedMessage: 'Choose the language above the text and try again.',
  replaceTitle: 'Replace your edited translation?',
  replaceMessage: 'The changes you made to the translation will be lost.',
  replace: 'Replace',
} as const;

export const pdf = {
  title: 'PDF',
  fallbackName: 'Siskin scan',
  translationHeading: 'Translation: {{language}}',
  previewFailedTitle: "Can't show this PDF",
  previewFailedMessage: 'Your text is safe. Go back and save the PDF again.',
} as const;

export const photo = {
  label: 'Your photo',
  open: 'View photo',
  pageTitle: 'Page {{current, number}} of {{total, number}}',
  previousPage: 'Previous page',
  nextPage: 'Next page',
} as const;
