import Constants from 'expo-constants';
import Coins from 'lucide-react-native/icons/coins';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useScanRemover } from '@/hooks/useScanRemover';
import { useSettings, useSettingsUpdater } from '@/hooks/useSettings';
import { getLanguageName } from '@/i18n/languageNames';
import { CurrencySheet } from '@/ui/coins/CurrencySheet';
import { Page } from '@/ui/components/Page';
import { Panel } from '@/ui/components/Panel';
import { Section } from '@/ui/components/Section';
import { useToast } from '@/ui/components/ToastProvider';
import { Typography } from '@/ui/components/Typography';
import { useSystemActions } from '@/ui/components/useSystemActions';
import { openScreen } from '@/ui/navigation';
import { TargetLanguageSheet } from '@/ui/text/TargetLanguageSheet';

import { PrivacySection } from './PrivacySection';
import { ActionRow, SwitchRow } from './SettingRows';

function ClearHistoryRow(): ReactElement {
  const { t } = useTranslation();
  const { clearHistory } = useScanRemover();
  const { requestConfirmation } = useSystemActions();
  const { runAction } = useExclusiveAction();
  const showToast = useToast();

  async function confirmAndClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.clearTitle'),
      message: t('settings.clearMessage'),
      confirmLabel: t('settings.clearConfirm'),
    });
    if (!isConfirmed) return;
    await clearHistory();
    showToast({ message: t('settings.cleared') });
  }

  return (
    <ActionRow
      icon={Trash}
      color="danger"
      title={t('settings.clearHistory')}
      onPress={() => runAction(confirmAndClear)}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useSettingsUpdater();
  const [openSheet, setOpenSheet] = useState<'language' | 'currency' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Page>
        <Typography role="heading" variant="pageTitle">
          {t('settings.title')}
        </Typography>
        <Section isMinor title={t('settings.scanning')}>
          <Panel>
            <SwitchRow
              icon={Vibrate}
              title={t('settings.vibrate')}
              isOn={settings.vibrate}
              onChange={(vibrate) => updateSettings({ vibrate })}
            />
            <SwitchRow
              icon={Link}
              title={t('settings.autoOpenUrl')}
              note={t('settings.autoOpenUrlNote')}
              isOn={settings.autoOpenUrl}
              onChange={(autoOpenUrl) => updateSettings({ autoOpenUrl })}
            />
          </Panel>
        </Section>
        <Section isMinor title={t('settings.defaults')}>
          <Panel>
            <ActionRow
              icon={Languages}
              title={t('settings.translateTo')}
              value={getLanguageName(t, settings.translateTo)}
              onPress={() => setOpenSheet('language')}
            />
            <ActionRow
              icon={Coins}
              title={t('settings.coinCurrency')}
              value={t(`coins.currencies.${settings.coinCurrency}`)}
              onPress={() => setOpenSheet('currency')}
            />
          </Panel>
        </Section>
        <PrivacySection />
        <Panel>
          <ActionRow
            icon={Info}
            title={t('licences.title')}
            onPress={() => openScreen('/licences')}
          />
          <ClearHistoryRow />
        </Panel>
        <Typography variant="caption" color="textSecondary">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Typography>
      </Page>
      {openSheet === 'language' && (
        <TargetLanguageSheet
          sourceLang={null}
          selectedLanguage={settings.translateTo}
          onSelect={(translateTo) => updateSettings({ translateTo })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'currency' && (
        <CurrencySheet
          selectedCurrency={settings.coinCurrency}
          onSelect={(coinCurrency) => updateSettings({ coinCurrency })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
