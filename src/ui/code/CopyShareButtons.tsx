import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow } from '@/ui/components/ButtonRow';
import { useSystemActions } from '@/ui/components/useSystemActions';

export function CopyShareButtons({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { copyText, shareText } = useSystemActions();
  return (
    <ButtonRow
      secondary={{ icon: Share, label: t('common.share'), onPress: () => shareText(text) }}
      primary={{ icon: Copy, label: t('common.copy'), onPress: () => copyText(text) }}
    />
  );
}
