import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MANUAL_SYMBOLOGY, type ScannedCode } from '@/core/codes/codePayload';
import { Notice } from '@/ui/components/Notice';
import { Panel } from '@/ui/components/Panel';
import { Typography } from '@/ui/components/Typography';
import { spacing } from '@/ui/theme';

import { CopyShareButtons } from './CopyShareButtons';

/** A code of these symbologies is plain text only if its check digit is invalid. */
const PRODUCT_SYMBOLOGIES = new Set(['ean13', 'ean8', 'upc_a', 'upc_e', MANUAL_SYMBOLOGY]);

export function PlainTextContent({ code }: { code: ScannedCode }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Panel variant="muted" style={styles.panel}>
        <Typography selectable>{code.raw}</Typography>
      </Panel>
      {PRODUCT_SYMBOLOGIES.has(code.symbology) && (
        <Notice icon={Info} tone="warning" message={t('code.invalidCheckDigit')} />
      )}
      <CopyShareButtons text={code.raw} />
    </>
  );
}

const styles = StyleSheet.create({ panel: { padding: spacing.lg } });
