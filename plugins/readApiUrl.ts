import { z } from 'zod';

/** Validates the backend address of a build. Only a development build may use cleartext HTTP. */
export function readApiUrl(value: string | undefined, isRelease: boolean): string {
  const result = z.url({ protocol: isRelease ? /^https$/ : /^https?$/ }).safeParse(value);
  if (result.success) return result.data;
  throw new Error(
    isRelease
      ? "Set EXPO_PUBLIC_API_URL to the https address of Siskin's server, such as https://api.example.com."
      : "Set EXPO_PUBLIC_API_URL to the address of Siskin's server. `npm run dev:phone` prints one.",
  );
}
