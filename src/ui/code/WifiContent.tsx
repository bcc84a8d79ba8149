import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WifiPayload } from '@/core/codes/codePayload';
import { useWifiJoin, type WifiJoinResult } from '@/hooks/useWifiJoin';
import { Button } from '@/ui/components/Button';
import { ButtonRow } from '@/ui/components/ButtonRow';
import { Notice } from '@/ui/components/Notice';
import { Panel } from '@/ui/components/Panel';
import { useSystemActions } from '@/ui/components/useSystemActions';

import { FieldRow, SecretFieldRow } from './FieldRow';

function JoinNotice({ ssid, result }: { ssid: string; result: WifiJoinResult }): ReactElement {
  const { t } = useTranslation();
  switch (result.outcome) {
    case 'joined':
      return <Notice icon={CircleCheck} tone="success" message={t('code.wifi.joined', { ssid })} />;
    case 'added':
      return (
        <Notice
          icon={Clock}
          tone="warning"
          title={t('code.wifi.added')}
          message={t(
            result.isPasswordCopied ? 'code.wifi.addedAdviceWithPassword' : 'code.wifi.addedAdvice',
          )}
        />
      );
    case 'failed':
      return (
        <Notice
          icon={WifiOff}
          tone="danger"
          message={t(result.isPasswordCopied ? 'code.wifi.failedWithPassword' : 'code.wifi.failed')}
        />
      );
  }
}

interface WifiContentProps {
  network: WifiPayload;
  /** False until the password has been read from the secure store. */
  isComplete: boolean;
}

export function WifiContent({ network, isComplete }: WifiContentProps): ReactElement {
  const { t } = useTranslation();
  const { copyText, openApp } = useSystemActions();
  const { joinNetwork, isJoining, result } = useWifiJoin(network);
  const { ssid, password, identity, isEnterprise } = network;

  const protocol = network.isWpa3 ? 'WPA3' : network.security;
  const security = isEnterprise ? t('code.wifi.enterprise', { security: protocol }) : protocol;
  const needsSettings = isEnterprise || (result !== undefined && result.outcome !== 'joined');
  const joinButton = {
    icon: Wifi,
    label: t(isJoining ? 'code.wifi.joining' : 'code.wifi.join'),
    isBusy: isJoining,
    isDisabled: !isComplete,
    onPress: joinNetwork,
  };

  return (
    <>
      <Panel variant="muted">
        <FieldRow
          label={t('code.fields.security')}
          value={network.security === 'nopass' ? t('code.wifi.open') : security}
        />
        {network.hidden && (
          <FieldRow label={t('code.fields.visibility')} value={t('code.wifi.hidden')} />
        )}
        {identity !== null && <FieldRow label={t('code.fields.identity')} value={identity} />}
        {network.security !== 'nopass' && (
          <SecretFieldRow label={t('code.fields.password')} value={password ?? ''} />
        )}
      </Panel>
      {isEnterprise && (
        <Notice icon={Info} tone="warning" message={t('code.wifi.enterpriseAdvice')} />
      )}
      {result && <JoinNotice ssid={ssid} result={result} />}
      <ButtonRow
        secondary={{
          icon: Copy,
          label: t('common.copy'),
          isDisabled: !isComplete,
          onPress: () => copyText(password ?? ssid),
        }}
        primary={isEnterprise || result?.outcome === 'joined' ? undefined : joinButton}
      />
      {needsSettings && (
        <Button
          variant="plain"
          label={t('code.wifi.openSettings')}
          onPress={() => openApp((linkOpener) => linkOpener.openWifiSettings())}
        />
      )}
    </>
  );
}
