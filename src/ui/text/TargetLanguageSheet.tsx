import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listTranslationTargets } from '@/core/text/translationTargets';
import { useLanguagePairs } from '@/hooks/useLanguagePairs';
import { getLanguageName } from '@/i18n/languageNames';
import { FailureNotice } from '@/ui/components/FailureNotice';
import { ProgressLine } from '@/ui/components/LoadingState';
import { Notice } from '@/ui/components/Notice';
import { OptionSheet } from '@/ui/components/OptionSheet';
import { describeServiceFailure } from '@/ui/failureMessages';

interface TargetLanguageSheetProps {
  /** Null lists every language that the backend translates into. */
  sourceLang: string | null;
  selectedLanguage: string;
  onSelect: (language: string) => void;
  onClose: () => void;
}

export function TargetLanguageSheet({
  sourceLang,
  selectedLanguage,
  onSelect,
  onClose,
}: TargetLanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { pairs, isLoading, failure, retry } = useLanguagePairs();
  const options = listTranslationTargets(pairs, sourceLang)
    .map(({ language, isApproximate }) => ({
      value: language,
      label: getLanguageName(t, language),
      detail: isApproximate ? t('translation.approximate') : undefined,
    }))
    .sort(
      (left, right) =>
        Number(right.value === selectedLanguage) - Number(left.value === selectedLanguage) ||
        left.label.localeCompare(right.label),
    );

  function renderEmptyState(): ReactElement {
    if (isLoading) return <ProgressLine message={t('translation.loadingLanguages')} />;
    if (failure && pairs.length === 0) {
      return <FailureNotice failure={failure} requestKind="languages" onRetry={retry} />;
    }
    return <Notice {...describeServiceFailure(t, 'unsupported-language', 'translation')} />;
  }

  return (
    <OptionSheet
      title={t('translation.pickerTitle')}
      options={options}
      selectedValue={selectedLanguage}
      onSelect={onSelect}
      onClose={onClose}
    >
      {options.length === 0 && renderEmptyState()}
    </OptionSheet>
  );
}
