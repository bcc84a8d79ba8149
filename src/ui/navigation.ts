import { router } from 'expo-router';
import { z } from 'zod';

import type { PhotoScan } from '@/core/scans/newScan';

const photoKindSchema = z.enum(['visual', 'text', 'coins']);

/** What the capture screen does with its photo. */
export const captureIntentSchema = z.discriminatedUnion('purpose', [
  z.object({ purpose: z.literal('create'), kind: photoKindSchema }),
  z.object({ purpose: z.literal('retake'), kind: photoKindSchema, scanId: z.string() }),
  z.object({ purpose: z.literal('add-page'), kind: z.literal('text'), scanId: z.string() }),
]);
export type CaptureIntent = z.infer<typeof captureIntentSchema>;

// `navigate` and a singular `push` reuse a route that is already open, so a double tap opens one screen.

export function openScan(id: string): void {
  router.push(`/scan/${id}`, { dangerouslySingular: true });
}

export function replaceWithScan(id: string): void {
  router.replace(`/scan/${id}`);
}

export function openScanTool(id: string, tool: 'photo' | 'crop' | 'pdf'): void {
  router.navigate(`/scan/${id}/${tool}`);
}

export function openCapture(intent: CaptureIntent): void {
  router.navigate({ pathname: '/capture', params: intent });
}

export function openScreen(path: '/history' | '/settings' | '/licences' | '/type-barcode'): void {
  router.navigate(path);
}

export function returnToScanner(): void {
  router.dismissTo('/');
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else returnToScanner();
}

export function openRetake({ id, kind }: PhotoScan): void {
  openCapture({ purpose: 'retake', kind, scanId: id });
}
