import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Panel } from '@/ui/components/Panel';
import { Section } from '@/ui/components/Section';

import { InfoRow } from './SettingRows';

/** docs/privacy.md traces each of these statements to the code. */
export function PrivacySection(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'settings.privacy' });
  return (
    <Section isMinor title={t('title')}>
      <Panel>
        <InfoRow icon={Smartphone} title={t('localTitle')} note={t('localMessage')} />
        <InfoRow icon={CloudUpload} title={t('lookupTitle')} note={t('lookupMessage')} />
        <InfoRow icon={QrCode} title={t('codesTitle')} note={t('codesMessage')} />
        {Platform.OS === 'android' && (
          <InfoRow icon={ScanBarcode} title={t('mlKitTitle')} note={t('mlKitMessage')} />
        )}
      </Panel>
    </Section>
  );
}
