import { z } from 'zod';

import { MAX_TEXT_LENGTH, MAX_TRANSLATION_LENGTH } from './limits';

/** ISO 639-1. */
export const languageCodeSchema = z.string().regex(/^[a-z]{2}$/);

export const ocrResultSchema = z
  .object({
    text: z.string().max(MAX_TEXT_LENGTH),
    lang: languageCodeSchema.nullable(),
    truncated: z.boolean(),
  })
  .meta({ id: 'OcrResult' });
export type OcrResult = z.infer<typeof ocrResultSchema>;

export const translationRequestSchema = z
  .object({
    text: z.string().max(MAX_TRANSLATION_LENGTH),
    from: languageCodeSchema.nullable().describe('Null detects the language'),
    to: languageCodeSchema,
  })
  .meta({ id: 'TranslationRequest' });
export type TranslationRequest = z.infer<typeof translationRequestSchema>;

export const translationResultSchema = z
  .object({
    translated: z.string(),
    from: languageCodeSchema.describe('The source language, as given or detected'),
    isApproximate: z.boolean().describe('True if a rule-based engine was part of the route'),
  })
  .meta({ id: 'TranslationResult' });
export type TranslationResult = z.infer<typeof translationResultSchema>;

export const languagePairSchema = z
  .object({ from: languageCodeSchema, to: languageCodeSchema, isApproximate: z.boolean() })
  .meta({ id: 'LanguagePair' });
export type LanguagePair = z.infer<typeof languagePairSchema>;
