import type { ReactElement } from 'react';

import { useScan } from '@/hooks/useScan';
import { BottomSheet } from '@/ui/components/BottomSheet';

import { CodeResult } from './CodeResult';

interface CodeSheetProps {
  scanId: string;
  onClose: () => void;
  isOverCamera?: boolean;
}

export function CodeSheet({ scanId, onClose, isOverCamera }: CodeSheetProps): ReactElement | null {
  const state = useScan(scanId);
  if (state.status !== 'ready' || state.scan.kind !== 'code') return null;
  return (
    <BottomSheet onClose={onClose} hasLightBackdrop={isOverCamera}>
      <CodeResult scan={state.scan} onClose={onClose} />
    </BottomSheet>
  );
}
