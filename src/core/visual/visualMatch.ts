import type { VisualResult } from '@siskin/contract';

import { getSelectedCandidate } from '../offers/scanOffers';
import type { VisualScan } from '../scans/scanSchema';
import { createScanTitle } from '../scans/scanTitle';

function updateTitle(scan: VisualScan): VisualScan {
  const name = scan.typedLabel ?? getSelectedCandidate(scan)?.label ?? '';
  return { ...scan, title: createScanTitle(name) };
}

export function applyVisualResult(scan: VisualScan, result: VisualResult): VisualScan {
  const match = { confidence: result.confidence, candidates: result.candidates, selectedIndex: 0 };
  return updateTitle({ ...scan, status: 'complete', match });
}

export function selectCandidate(scan: VisualScan, selectedIndex: number): VisualScan {
  if (scan.match === null) return scan;
  return updateTitle({ ...scan, typedLabel: null, match: { ...scan.match, selectedIndex } });
}

export function setTypedLabel(scan: VisualScan, typedLabel: string): VisualScan {
  return updateTitle({ ...scan, status: 'complete', typedLabel });
}

/** Discards the match, so that the cropped region at `croppedImagePath` is searched instead. */
export function applyCrop(scan: VisualScan, croppedImagePath: string): VisualScan {
  return updateTitle({
    ...scan,
    status: 'pending',
    croppedImagePath,
    match: null,
    typedLabel: null,
  });
}
