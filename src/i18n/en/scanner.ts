export const scanner = {
  title: 'Scanner',
  modeSwitcher: 'Scan mode',
  modes: { code: 'Code', visual: 'Product photo', text: 'Text', coins: 'Coins' },
  hints: {
    code: 'Point at a barcode or QR code',
    visual: 'Fit one item in the frame',
    text: 'Fit the text in the frame',
    coins: 'Spread the coins on a plain surface and shoot from above',
  },
  flashOn: 'Turn flash on',
  flashOff: 'Turn flash off',
  zoom: 'Zoom, {{factor}}×',
  zoomFactor: '{{factor}}×',
  takePhoto: 'Take photo',
  choosePhoto: 'Choose a photo',
  pasteText: 'Paste text',
  readingPicture: 'Reading…',
  noCodeInPicture: 'No code found in that picture',
  photoFailed: "Couldn't use that photo. Please try again.",
  access: {
    undetermined: {
      title: 'Point, and Siskin reads it',
      message:
        'Codes, prices, printed text and coins, all with one camera. There is no account, and your history stays on this phone.',
      action: 'Turn on camera',
    },
    denied: {
      title: 'Camera is off',
      message:
        'Siskin needs the camera to read codes, products, text and coins. You can still choose a photo you already have.',
      action: 'Open settings',
    },
    failed: {
      title: "Camera didn't start",
      message:
        'Another app may be using it. Close that app and try again, or choose a photo you already have.',
      action: 'Try again',
    },
  },
  typing: {
    title: 'Type a barcode',
    label: 'Barcode number',
    help: 'Enter every digit printed under the bars, including any at the sides.',
    invalidLength: 'A barcode has 8, 12, 13 or 14 digits. Check the number and try again.',
    submit: 'Look up',
  },
} as const;
