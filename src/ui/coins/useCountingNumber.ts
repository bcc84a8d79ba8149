import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '@/ui/theme';

/** Returns an integer that counts to `target` whenever it changes, unless Reduce Motion is on. */
export function useCountingNumber(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(target);
  const valueRef = useRef(target);

  useEffect(() => {
    const startValue = valueRef.current;
    if (isMotionReduced || startValue === target) return;
    const startMs = Date.now();
    let frameId = requestAnimationFrame(function showNextValue() {
      const progress = Math.min((Date.now() - startMs) / durations.count, 1);
      valueRef.current = Math.round(startValue + (target - startValue) * progress);
      setValue(valueRef.current);
      if (progress < 1) frameId = requestAnimationFrame(showNextValue);
    });
    return () => cancelAnimationFrame(frameId);
  }, [target, isMotionReduced]);

  return isMotionReduced ? target : value;
}
