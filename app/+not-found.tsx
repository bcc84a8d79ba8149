import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/ui/root/NotFoundScreen';

export default function NotFoundRoute(): ReactElement {
  return <NotFoundScreen reason="unknownRoute" />;
}
