import { useNavigation } from 'expo-router';
import Barcode from 'lucide-react-native/icons/barcode';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MANUAL_SYMBOLOGY } from '@/core/codes/codePayload';
import { readTypedBarcode } from '@/core/scanner/barcodeDigits';
import { useScanCreator } from '@/hooks/useScanCreator';
import { CodeSheet } from '@/ui/code/CodeSheet';
import { InputField } from '@/ui/components/InputField';
import { Page } from '@/ui/components/Page';
import { Typography } from '@/ui/components/Typography';
import { replaceWithScan } from '@/ui/navigation';
import { textStyles } from '@/ui/theme';

import { BarcodeIllustration } from './BarcodeIllustration';

/** Fourteen digits and the spaces between their groups. */
const MAX_INPUT_LENGTH = 20;

export function TypeBarcodeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveCode } = useScanCreator();
  const [text, setText] = useState('');
  const [isLengthInvalid, setIsLengthInvalid] = useState(false);
  const [sheetScanId, setSheetScanId] = useState<string | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setIsLengthInvalid(false);
  }

  function submitBarcode(): void {
    const digits = readTypedBarcode(text);
    setIsLengthInvalid(digits === null);
    // After the first tap of a double tap, this screen is no longer in front.
    if (digits === null || !navigation.isFocused() || sheetScanId !== null) return;

    const scan = saveCode({ symbology: MANUAL_SYMBOLOGY, raw: digits });
    if (scan.kind === 'product') replaceWithScan(scan.id);
    else setSheetScanId(scan.id);
  }

  return (
    <>
      <Page actions={{ primary: { label: t('scanner.typing.submit'), onPress: submitBarcode } }}>
        <InputField
          autoFocus
          autoComplete="off"
          icon={Barcode}
          inputMode="numeric"
          label={t('scanner.typing.label')}
          maxLength={MAX_INPUT_LENGTH}
          error={isLengthInvalid ? t('scanner.typing.invalidLength') : null}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={submitBarcode}
          style={styles.digits}
        />
        <BarcodeIllustration />
        <Typography color="textSecondary">{t('scanner.typing.help')}</Typography>
      </Page>
      {sheetScanId !== null && (
        <CodeSheet scanId={sheetScanId} onClose={() => setSheetScanId(null)} />
      )}
    </>
  );
}

const { fontFamily, fontSize } = textStyles.amount;

const styles = StyleSheet.create({
  digits: { minHeight: 60, fontFamily, fontSize, letterSpacing: 1 },
});
