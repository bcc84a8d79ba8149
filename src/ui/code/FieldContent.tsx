import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContactPayload, OtherPayload } from '@/core/codes/codePayload';
import { useFormatters } from '@/i18n/useFormatters';
import { Notice } from '@/ui/components/Notice';
import { Panel } from '@/ui/components/Panel';
import { useSystemActions } from '@/ui/components/useSystemActions';

import { listCodeFields } from './codeFields';
import { CopyShareButtons } from './CopyShareButtons';
import { FieldRow, SecretFieldRow } from './FieldRow';

interface FieldContentProps {
  payload: ContactPayload | OtherPayload;
  raw: string;
}

function getOwnName(payload: ContactPayload | OtherPayload): string | null {
  if (payload.payloadType === 'contact') return payload.name;
  return payload.subtype === 'event' ? payload.title : null;
}

/** Contacts, messages, places, events and sign-in codes, as readable fields. */
export function FieldContent({ payload, raw }: FieldContentProps): ReactElement {
  const { t } = useTranslation();
  const { openApp } = useSystemActions();
  const fields = listCodeFields(payload, useFormatters()).map((field) => ({
    ...field,
    label: t(`code.fields.${field.name}`),
  }));
  const signInCode = 'secret' in payload ? payload : null;
  const key = signInCode?.subtype === 'otp' && !signInCode.isMigration ? signInCode.secret : null;

  const ownName = getOwnName(payload);
  const isSingleValue = ownName === null && fields.length === 1;
  const lines = fields.map(({ label, value }) => (isSingleValue ? value : `${label}: ${value}`));
  const readableText = [ownName, ...lines].filter(Boolean).join('\n');

  return (
    <>
      {(fields.length > 0 || key !== null) && (
        <Panel variant="muted">
          {fields.map(({ label, value, open }, index) => (
            <FieldRow
              key={index}
              label={label}
              value={value}
              onOpen={open && (() => openApp(open))}
            />
          ))}
          {key !== null && <SecretFieldRow label={t('code.fields.key')} value={key} />}
        </Panel>
      )}
      {signInCode && (
        <Notice icon={Info} tone="warning" message={t(`code.${signInCode.subtype}Advice`)} />
      )}
      <CopyShareButtons text={signInCode ? (key ?? raw) : readableText || raw} />
    </>
  );
}
