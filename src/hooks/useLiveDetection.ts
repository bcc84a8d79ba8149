import type { BarcodeScanningResult } from 'expo-camera';
import { useEffect, useMemo, useRef, useState } from 'react';

import { readCameraEvent } from '@/core/codes/cameraEvent';
import type { ScannedCode } from '@/core/codes/codePayload';
import type { Rectangle } from '@/core/geometry';
import { createDetectionGate } from '@/core/scanner/detectionGate';

type DetectionListener = (code: ScannedCode, bounds: Rectangle | null) => void;

export interface CameraHandlers {
  onBarcodeScanned: (event: BarcodeScanningResult) => void;
  onCameraReady: () => void;
}

/**
 * Returns stable handlers for the camera's events that call `onDetect` once for each code. After
 * a detection, nothing is reported until `isActive` has become false and then true again.
 */
export function useLiveDetection(isActive: boolean, onDetect: DetectionListener): CameraHandlers {
  const [gate] = useState(createDetectionGate);
  const listenerRef = useRef(onDetect);
  useEffect(() => {
    listenerRef.current = onDetect;
  });

  useEffect(() => {
    if (isActive) gate.resume(Date.now());
    else gate.pause(Date.now());
  }, [gate, isActive]);

  return useMemo(
    () => ({
      onCameraReady: () => gate.restartIntervals(Date.now()),
      onBarcodeScanned(event) {
        const code = readCameraEvent(event);
        if (code === null || !gate.acceptDetection(code, Date.now())) return;
        // The types declare `bounds` as required, but iOS omits it for some symbologies.
        const bounds = event.bounds?.size ? { ...event.bounds.origin, ...event.bounds.size } : null;
        listenerRef.current(code, bounds);
      },
    }),
    [gate],
  );
}
