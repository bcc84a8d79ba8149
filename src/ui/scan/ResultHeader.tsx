import { Stack } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Scan } from '@/core/scans/scanSchema';
import { IconButton } from '@/ui/components/IconButton';
import { useSystemActions } from '@/ui/components/useSystemActions';

import { FavouriteButton } from './FavouriteButton';

interface HeaderButtonsProps {
  scan: Scan;
  /** Empty while there is nothing to share. */
  sharedText: string;
}

function HeaderButtons({ scan, sharedText }: HeaderButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useSystemActions();
  return (
    <View style={styles.buttons}>
      <FavouriteButton scan={scan} />
      <IconButton
        icon={Share}
        label={t('common.share')}
        isDisabled={sharedText === ''}
        onPress={() => shareText(sharedText)}
      />
    </View>
  );
}

/** Configures the native header of a result screen. */
export function ResultHeader({
  title,
  scan,
  sharedText,
}: HeaderButtonsProps & { title: string }): ReactElement {
  const options = useMemo(
    () => ({ title, headerRight: () => <HeaderButtons scan={scan} sharedText={sharedText} /> }),
    [title, scan, sharedText],
  );
  return <Stack.Screen options={options} />;
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
