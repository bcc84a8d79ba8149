import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CodePayload, ScannedCode } from '@/core/codes/codePayload';
import { parseCodePayload } from '@/core/codes/parseCodePayload';
import type { CodeScan } from '@/core/scans/scanSchema';
import { useIsScanStored } from '@/hooks/useIsScanStored';
import { useScannedCode } from '@/hooks/useScannedCode';
import { Icon } from '@/ui/components/Icon';
import { Notice } from '@/ui/components/Notice';
import { Typography } from '@/ui/components/Typography';
import { spacing } from '@/ui/theme';

import { CodeHeader } from './CodeHeader';
import { FieldContent } from './FieldContent';
import { LinkContent } from './LinkContent';
import { PlainTextContent } from './PlainTextContent';
import { WifiContent } from './WifiContent';

interface PayloadContentProps {
  code: ScannedCode;
  payload: CodePayload;
  isComplete: boolean;
}

function PayloadContent({ code, payload, isComplete }: PayloadContentProps): ReactElement {
  switch (payload.payloadType) {
    case 'url':
      return <LinkContent link={payload} />;
    case 'wifi':
      return <WifiContent network={payload} isComplete={isComplete} />;
    case 'contact':
    case 'other':
      return <FieldContent payload={payload} raw={code.raw} />;
    default:
      return <PlainTextContent code={code} />;
  }
}

/** A code's result, for the sheet and for a link straight to the scan. */
export function CodeResult({
  scan,
  onClose,
}: {
  scan: CodeScan;
  onClose?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { code, secretStatus } = useScannedCode(scan);
  const isStored = useIsScanStored(scan.id);
  const payload = parseCodePayload(code);

  return (
    <>
      <CodeHeader scan={scan} payload={payload} onClose={onClose} />
      {secretStatus === 'missing' && (
        <Notice icon={TriangleAlert} tone="warning" message={t('code.secretMissing')} />
      )}
      <PayloadContent code={code} payload={payload} isComplete={secretStatus === 'available'} />
      <View style={styles.footer}>
        {isStored && <Icon icon={Check} size={16} color="textSecondary" />}
        <Typography variant="caption" color="textSecondary">
          {isStored ? t('code.savedToHistory') : ' '}
        </Typography>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
