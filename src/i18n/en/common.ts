export const common = {
  appName: 'Siskin',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  copy: 'Copy',
  copied: 'Copied',
  share: 'Share',
  save: 'Save',
  saved: 'Saved',
  retry: 'Retry',
  retake: 'Retake',
  addFavourite: 'Add to favourites',
  removeFavourite: 'Remove from favourites',
  lastUpdated: 'Last updated {{age}}',
  age: {
    justNow: 'just now',
    minutes_one: '{{count}} minute ago',
    minutes_other: '{{count}} minutes ago',
    hours_one: '{{count}} hour ago',
    hours_other: '{{count}} hours ago',
    days_one: '{{count}} day ago',
    days_other: '{{count}} days ago',
  },
} as const;

export const failures = {
  needsConnection: 'Needs a connection',
  offlineLookup: 'Offline – saved to history, retry later',
  timeout: 'That took too long',
  unavailable: 'Service unavailable',
  advice: {
    photo: {
      offline: 'Your photo is saved in History. Try again when you are back online.',
      timeout: 'Your photo is saved in History. Check your signal and try again.',
      unavailable: 'Your photo is saved in History. Try again in a moment.',
    },
    lookup: {
      offline: 'Open it again when you are back online.',
      timeout: 'This scan is saved in History. Check your signal and try again.',
      unavailable: 'This scan is saved in History. Try again in a moment.',
    },
    languages: {
      offline: 'The list of languages will load when you are back online.',
      timeout: 'Check your signal and try again.',
      unavailable: 'Try again in a moment.',
    },
    translation: {
      offline: 'Your text is safe. Try again when you are back online.',
      timeout: 'Your text is safe. Check your signal and try again.',
      unavailable: 'Your text is safe. Try again in a moment.',
    },
  },
  diskFull: 'Your phone is out of storage. Free up some space to save this.',
  writeFailed: "Couldn't save that change. Please try again.",
  actionFailed: "That didn't work. Please try again.",
  noApp: 'No app on this phone can open that.',
} as const;

export const recovery = {
  crashTitle: 'Something went wrong',
  crashMessage: 'Your history is safe. Start again to carry on scanning.',
  restart: 'Start again',
  unknownRouteTitle: "That page doesn't exist",
  unknownRouteMessage: 'The link may be old or mistyped. Your history is unchanged.',
  missingScanTitle: 'This scan is gone',
  missingScanMessage: 'It has been deleted from this phone.',
  unreadableScanTitle: "Can't open this scan",
  unreadableScanMessage:
    'It is damaged or was saved by a newer version of Siskin. It has been left as it is.',
  openScanner: 'Go to the scanner',
} as const;
