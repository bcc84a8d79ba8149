import { z } from 'zod';

import { MAX_VISUAL_ALTERNATIVES } from './limits';

export const visualCandidateSchema = z
  .object({
    label: z.string(),
    barcode: z.string().nullable(),
    imageUrl: z.string().nullable(),
  })
  .meta({ id: 'VisualCandidate' });
export type VisualCandidate = z.infer<typeof visualCandidateSchema>;

export const visualResultSchema = z
  .object({
    label: z.string().describe('Empty if there is no candidate'),
    confidence: z.number().min(0).max(1),
    alternatives: z.array(z.string()).max(MAX_VISUAL_ALTERNATIVES),
    candidates: z
      .array(visualCandidateSchema)
      .max(MAX_VISUAL_ALTERNATIVES + 1)
      .describe('The label, then its alternatives'),
  })
  .meta({ id: 'VisualResult' });
export type VisualResult = z.infer<typeof visualResultSchema>;
