import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguagePairs } from '@/hooks/useLanguagePairs';
import { getLanguageName } from '@/i18n/languageNames';
import { OptionSheet } from '@/ui/components/OptionSheet';

/** The languages that text recognition reads. */
const RECOGNISED_LANGUAGES = ['en', 'es', 'fr', 'de', 'pt', 'it'];

interface SourceLanguageSheetProps {
  selectedLanguage: string | null;
  onSelect: (language: string) => void;
  onClose: () => void;
}

export function SourceLanguageSheet({
  selectedLanguage,
  onSelect,
  onClose,
}: SourceLanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { pairs } = useLanguagePairs();
  const languages = new Set([...RECOGNISED_LANGUAGES, ...pairs.map((pair) => pair.from)]);
  if (selectedLanguage !== null) languages.add(selectedLanguage);
  const options = [...languages]
    .map((language) => ({ value: language, label: getLanguageName(t, language) }))
    .sort((left, right) => left.label.localeCompare(right.label));

  return (
    <OptionSheet
      title={t('text.sourceLanguage')}
      options={options}
      selectedValue={selectedLanguage}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
