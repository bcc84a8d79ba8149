import type { TFunction } from 'i18next';

const MINUTE_MS = 60_000;

/** Describes how long ago `timestamp` was. Hermes lacks Intl.RelativeTimeFormat. */
export function formatAge(t: TFunction, timestamp: string): string {
  const minutes = Math.floor((Date.now() - Date.parse(timestamp)) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return t('common.age.justNow');
  if (hours < 1) return t('common.age.minutes', { count: minutes });
  if (hours < 24) return t('common.age.hours', { count: hours });
  return t('common.age.days', { count: Math.floor(hours / 24) });
}
