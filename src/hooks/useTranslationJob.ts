import { MAX_TRANSLATION_LENGTH, type TranslationResult } from '@siskin/contract';
import { useState } from 'react';

import type { TextScan } from '@/core/scans/scanSchema';
import { replaceChunkContent, splitIntoChunks } from '@/core/text/textChunks';
import { useDependencies } from '@/providers/DependenciesProvider';

import { useScanUpdater } from './useScan';
import { useServiceRequest, type RequestState } from './useServiceRequest';

interface Job {
  id: string;
  sourceText: string;
  sourceLang: string | null;
  targetLang: string;
  chunks: string[];
  /** One result for each chunk that is finished. A retry resumes after them. */
  results: TranslationResult[];
}

export interface TranslationJob extends RequestState {
  /** Null when no translation is in progress or has failed. */
  progress: { targetLang: string; finishedCount: number; chunkCount: number } | null;
  startTranslation: (targetLang: string) => void;
  cancelTranslation: () => void;
}

/** Translates the scan's text chunk by chunk, and stores the translation when it is complete. */
export function useTranslationJob(scan: TextScan): TranslationJob {
  const { services, createId } = useDependencies();
  const updateScan = useScanUpdater(scan);
  const [job, setJob] = useState<Job | null>(null);

  function storeTranslation({ sourceText, targetLang, results }: Job): void {
    const translation = {
      sourceText,
      targetLang,
      translated: results.map((result) => result.translated).join(''),
      isApproximate: results.some((result) => result.isApproximate),
      isEdited: false,
    };
    updateScan((current) => ({
      ...current,
      translation,
      sourceLang: current.sourceLang ?? results[0]?.from ?? null,
    }));
  }

  const request = useServiceRequest({
    key: ['translation', job?.id],
    isEnabled: job !== null,
    async send({ signal }) {
      if (job === null) return;
      let { results } = job;
      for (const chunk of job.chunks.slice(results.length)) {
        // The language that was detected in the first chunk applies to the others.
        const from = job.sourceLang ?? results[0]?.from ?? null;
        const text = chunk.trim();
        const result = await services.translateText({ text, from, to: job.targetLang }, signal);
        if (signal.aborted) return;
        const translated = replaceChunkContent(chunk, result.translated);
        results = [...results, { ...result, translated }];
        setJob({ ...job, results });
      }
      storeTranslation({ ...job, results });
      setJob(null);
    },
  });

  return {
    ...request,
    progress: job && {
      targetLang: job.targetLang,
      finishedCount: job.results.length,
      chunkCount: job.chunks.length,
    },
    startTranslation(targetLang) {
      const { text, sourceLang } = scan;
      const chunks = splitIntoChunks(text.trim(), MAX_TRANSLATION_LENGTH);
      setJob({ id: createId(), sourceText: text, sourceLang, targetLang, chunks, results: [] });
    },
    cancelTranslation: () => setJob(null),
  };
}
