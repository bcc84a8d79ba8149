import { MAX_LABEL_LENGTH } from '@siskin/contract';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { IconButton } from '@/ui/components/IconButton';
import { InputField } from '@/ui/components/InputField';

interface NameSearchProps {
  initialName: string | null;
  onSearch: (name: string) => void;
}

export function NameSearch({ initialName, onSearch }: NameSearchProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const trimmedName = name.trim();

  function changeName(newName: string): void {
    setName(newName);
    setHasSubmitted(false);
  }

  function submitName(): void {
    setHasSubmitted(true);
    if (trimmedName === '') return;
    Keyboard.dismiss();
    onSearch(trimmedName);
  }

  return (
    <InputField
      label={t('offers.nameSearch.label')}
      placeholder={t('offers.nameSearch.placeholder')}
      error={hasSubmitted && trimmedName === '' ? t('offers.nameSearch.empty') : null}
      accessory={
        <IconButton icon={Search} label={t('offers.nameSearch.submit')} onPress={submitName} />
      }
      enterKeyHint="search"
      maxLength={MAX_LABEL_LENGTH}
      value={name}
      onChangeText={changeName}
      onSubmitEditing={submitName}
    />
  );
}
