import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { captureIntentSchema } from '@/ui/navigation';
import { NotFoundScreen } from '@/ui/root/NotFoundScreen';
import { CaptureScreen } from '@/ui/scanner/CaptureScreen';

export default function CaptureRoute(): ReactElement {
  const intent = captureIntentSchema.safeParse(useLocalSearchParams()).data;
  return intent ? <CaptureScreen intent={intent} /> : <NotFoundScreen reason="unknownRoute" />;
}
