/** Translation is limited to these languages, which all use the Latin script. */
export const SUPPORTED_LANGUAGES = ['ca', 'de', 'en', 'es', 'fr', 'gl', 'it', 'pt'] as const;
export type Language = (typeof SUPPORTED_LANGUAGES)[number];

export interface Direction {
  from: Language;
  to: Language;
}

/** A direction that one installed Bergamot model or Apertium mode translates. */
export interface TranslationStep extends Direction {
  engine: 'apertium' | 'bergamot';
  /** The model's directory or the mode's file. */
  path: string;
}

export interface TranslationEngine {
  /** Translates single-line `segments` independently of each other, with the data at `path`. */
  translateSegments(path: string, segments: string[]): Promise<string[]>;
}

export function formatDirection({ from, to }: { from: string; to: string }): string {
  return `${from}-${to}`;
}

/** Parses a name such as `en-es`. Returns null unless both languages are supported. */
export function parseDirection(name: string): Direction | null {
  const directions = SUPPORTED_LANGUAGES.flatMap((from) =>
    SUPPORTED_LANGUAGES.map((to) => ({ from, to })),
  );
  return directions.find((direction) => formatDirection(direction) === name) ?? null;
}
