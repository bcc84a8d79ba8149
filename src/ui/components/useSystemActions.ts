import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/providers/DependenciesProvider';
import { useErrorReporter } from '@/providers/errorReporter';
import type { Confirmation } from '@/services/device/dialogs';
import type { LinkOpener } from '@/services/device/linkOpener';

import { useToast } from './ToastProvider';

/** Actions that hand over to the system, each with its feedback to the user. */
export interface SystemActions {
  copyText: (text: string) => void;
  /** Returns null, after telling the user, if the clipboard has no text. */
  readClipboard: () => Promise<string | null>;
  shareText: (text: string) => void;
  openUrl: (url: string) => void;
  openApp: (open: (linkOpener: LinkOpener) => Promise<void>) => void;
  requestConfirmation: (confirmation: Omit<Confirmation, 'cancelLabel'>) => Promise<boolean>;
}

export function useSystemActions(): SystemActions {
  const { t } = useTranslation();
  const { clipboard, shareSheet, linkOpener, dialogs } = useDependencies();
  const showToast = useToast();
  const reportError = useErrorReporter();

  const openApp: SystemActions['openApp'] = (open) => {
    open(linkOpener).catch(() => showToast({ message: t('failures.noApp'), isError: true }));
  };

  return {
    copyText(text) {
      clipboard.copyText(text).then(() => showToast({ message: t('common.copied') }), reportError);
    },
    async readClipboard() {
      const text = await clipboard.readText();
      if (text.trim() !== '') return text;
      showToast({ message: t('text.clipboardEmpty'), isError: true });
      return null;
    },
    shareText(text) {
      shareSheet.shareText(text).catch(reportError);
    },
    openUrl: (url) => openApp((opener) => opener.openUrl(url)),
    openApp,
    requestConfirmation: (confirmation) =>
      dialogs.requestConfirmation({ ...confirmation, cancelLabel: t('common.cancel') }),
  };
}
