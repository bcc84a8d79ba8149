import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ServiceFailure } from '@/services/serviceError';
import { describeServiceFailure, type RequestKind } from '@/ui/failureMessages';

import { Notice } from './Notice';

interface FailureNoticeProps {
  failure: ServiceFailure;
  requestKind: RequestKind;
  onRetry: () => void;
  isEmbedded?: boolean;
}

/** A failed request for one part of a screen. */
export function FailureNotice({
  failure,
  requestKind,
  onRetry,
  isEmbedded,
}: FailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      {...describeServiceFailure(t, failure, requestKind)}
      action={{ label: t('common.retry'), onPress: onRetry }}
      isEmbedded={isEmbedded}
    />
  );
}
