import type { Language } from '../engine';
import { normaliseCase, restoreCase } from './letterCase';
import { maskTokens } from './maskTokens';
import { PROTECTED_TOKENS } from './protectedTokens';
import { splitAtPattern, splitLayout, type TextPart } from './splitLayout';

/** A single letter, such as that of a placeholder, is not translated. */
const WORD = /\p{L}{2}/u;

/** Resolves with one translation for each segment, in order. */
export type TranslateBatch = (segments: string[]) => Promise<string[]>;

/** Bergamot's training data includes subtitles, so it adds dashes and full stops to labels. */
function removeAddedPunctuation(translation: string, segment: string): string {
  const withoutDash = segment.startsWith('-') ? translation : translation.replace(/^- /, '');
  return /\p{P}$/u.test(segment) ? withoutDash : withoutDash.replace(/\.$/, '');
}

/** Maps each of `segments`, which hold no protected token, to its translation, if it has one. */
async function translatePlainSegments(
  segments: string[],
  language: Language,
  translateBatch: TranslateBatch,
): Promise<Map<string, string>> {
  const segmentsWithWords = [...new Set(segments)].filter((segment) => WORD.test(segment));
  const outputs = await translateBatch(
    segmentsWithWords.map((segment) => normaliseCase(segment.trim().normalize(), language)),
  );
  const translations = new Map<string, string>();
  for (const [index, segment] of segmentsWithWords.entries()) {
    const input = segment.trim();
    const output = removeAddedPunctuation(outputs[index]?.trim() ?? '', input);
    if (output === '') continue;
    // The replacement keeps the white space around `input`.
    translations.set(
      segment,
      segment.replace(input, () => restoreCase(output, input)),
    );
  }
  return translations;
}

function listTranslatableTexts(parts: TextPart[]): string[] {
  return parts.filter((part) => part.isTranslatable).map((part) => part.text);
}

function joinParts(parts: TextPart[], translations: Map<string, string>): string {
  return parts
    .map(({ text, isTranslatable }) => (isTranslatable ? (translations.get(text) ?? text) : text))
    .join('');
}

/**
 * Translates `text`, and keeps its layout, letter case and protected tokens. A segment whose
 * translation fails verification is retried with its numbers masked too, and last as the
 * fragments between its tokens, which reads worse but cannot alter a token.
 */
export async function translatePreservingFormat(
  text: string,
  language: Language,
  translateBatch: TranslateBatch,
): Promise<string> {
  const parts = splitLayout(text);
  const translations = new Map<string, string>();
  const listPendingSegments = () =>
    listTranslatableTexts(parts).filter((segment) => !translations.has(segment));

  for (const shouldMaskNumbers of [false, true]) {
    const attempts = listPendingSegments().map((segment) => ({
      segment,
      masked: maskTokens(segment, shouldMaskNumbers),
    }));
    const inputs = attempts.map(({ masked }) => masked.text);
    const outputs = await translatePlainSegments(inputs, language, translateBatch);
    for (const { segment, masked } of attempts) {
      const translation = masked.unmask(outputs.get(masked.text) ?? masked.text);
      if (translation !== null) translations.set(segment, translation);
    }
  }

  for (const segment of listPendingSegments()) {
    const fragments = splitAtPattern(segment, PROTECTED_TOKENS);
    const inputs = listTranslatableTexts(fragments);
    const outputs = await translatePlainSegments(inputs, language, translateBatch);
    translations.set(segment, joinParts(fragments, outputs));
  }
  return joinParts(parts, translations);
}
