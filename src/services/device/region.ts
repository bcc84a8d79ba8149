import { getCalendars, getLocales } from 'expo-localization';

export interface Region {
  /** BCP 47 tag for formatting numbers and dates. */
  locale: string;
  languageCode: string | null;
  regionCode: string | null;
  currencyCode: string | null;
  uses24HourClock: boolean | null;
}

export function readNativeRegion(): Region {
  const [{ languageTag, languageCode, regionCode, currencyCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();
  return {
    locale: languageTag,
    languageCode,
    regionCode,
    currencyCode,
    uses24HourClock: uses24hourClock,
  };
}
