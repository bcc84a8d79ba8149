import { Stack } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/components/Button';
import { Page } from '@/ui/components/Page';
import { StatusMessage } from '@/ui/components/StatusMessage';
import { returnToScanner } from '@/ui/navigation';
import { usePalette } from '@/ui/theme';

interface NotFoundScreenProps {
  reason: 'unknownRoute' | 'missingScan' | 'unreadableScan';
}

export function NotFoundScreen({ reason }: NotFoundScreenProps): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = usePalette().background;
  return (
    <Page>
      {/* A full-screen route can end here too. */}
      <Stack.Screen options={{ headerShown: true, contentStyle: { backgroundColor } }} />
      <StatusMessage
        icon={SearchX}
        title={t(`recovery.${reason}Title`)}
        message={t(`recovery.${reason}Message`)}
      >
        <Button variant="primary" label={t('recovery.openScanner')} onPress={returnToScanner} />
      </StatusMessage>
    </Page>
  );
}
