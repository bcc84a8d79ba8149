export const settings = {
  title: 'Settings',
  scanning: 'Scanning',
  vibrate: 'Vibrate on detect',
  autoOpenUrl: 'Open links automatically',
  autoOpenUrlNote: 'Only secure links with no warning, straight from the camera.',
  defaults: 'Defaults',
  translateTo: 'Translate to',
  coinCurrency: 'Coin currency',
  privacy: {
    title: 'What leaves your phone',
    localTitle: 'History, photos and PDFs',
    localMessage: 'Stay on this phone and out of cloud backups. There is no account.',
    lookupTitle: 'What you ask us to look up',
    lookupMessage:
      'A product barcode, a name you search for, a photo (without its location) or text to translate is sent to get your answer. It is not kept and never sold.',
    codesTitle: 'Other codes',
    codesMessage: "Are read on this phone. Wi-Fi passwords go into the phone's secure storage.",
    mlKitTitle: "Google's barcode reader",
    mlKitMessage:
      'On Android, it sends Google device and performance figures, but never your pictures or codes.',
  },
  clearHistory: 'Clear all history',
  clearTitle: 'Clear all history?',
  clearMessage:
    "Every scan, photo, PDF and saved password will be deleted from this phone. This can't be undone.",
  clearConfirm: 'Clear history',
  cleared: 'History cleared',
  version: 'Siskin {{version}}',
} as const;

export const licences = {
  title: 'Data sources and licences',
  sections: { data: 'Product data', engines: 'Recognition and translation', app: 'In this app' },
  entries: {
    openFoodFacts: {
      name: 'Open Food Facts',
      terms:
        'Product names and nutrition under the Open Database License 1.0. Photos by its contributors under CC BY-SA.',
    },
    usda: {
      name: 'USDA FoodData Central',
      terms: 'Branded foods from the U.S. Department of Agriculture, in the public domain (CC0).',
    },
    retailers: {
      name: 'Retailers',
      terms: "Prices come from each shop's own feed. Check the final price at the shop.",
    },
    ocr: {
      name: 'PaddleOCR, eld and ONNX Runtime',
      terms:
        'Text recognition, under the Apache License 2.0 and the MIT License. Word lists from zxcvbn-ts and OpenSubtitles (OPUS), under ODC-BY.',
    },
    bergamot: {
      name: 'Firefox Translations',
      terms: 'Models by Mozilla and the Bergamot project, under MPL 2.0 and CC BY-SA 4.0.',
    },
    apertium: { name: 'Apertium', terms: 'Rough translations, under the GNU GPL.' },
    vision: {
      name: 'ONNX Model Zoo, OpenCV and ZXing',
      terms: 'Image and barcode recognition, under the Apache License 2.0.',
    },
    font: {
      name: 'Atkinson Hyperlegible Next',
      terms: 'Typeface by the Braille Institute, under the SIL Open Font License 1.1.',
    },
    icons: { name: 'Lucide', terms: 'Icons, under the ISC License.' },
    framework: { name: 'React Native and Expo', terms: 'Under the MIT License.' },
  },
} as const;
