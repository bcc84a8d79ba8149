import { Stack } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useMemo, useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useScan } from '@/hooks/useScan';
import { IconButton } from '@/ui/components/IconButton';
import { useSystemActions } from '@/ui/components/useSystemActions';

import { FavouriteButton } from './FavouriteButton';

interface HeaderButtonsProps {
  scanId: string;
  canShare: boolean;
  sharedTextRef: RefObject<string>;
}

function HeaderButtons({ scanId, canShare, sharedTextRef }: HeaderButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useSystemActions();
  const state = useScan(scanId);
  return (
    <View style={styles.buttons}>
      {state.status === 'ready' && <FavouriteButton scan={state.scan} />}
      <IconButton
        icon={Share}
        label={t('common.share')}
        isDisabled={!canShare}
        onPress={() => shareText(sharedTextRef.current)}
      />
    </View>
  );
}

interface ResultHeaderProps {
  title: string;
  scanId: string;
  /** Empty while there is nothing to share. */
  sharedText: string;
}

/** Configures the native header of a result screen. */
export function ResultHeader({ title, scanId, sharedText }: ResultHeaderProps): ReactElement {
  // New options render the whole navigator again, so they must not change on each keystroke.
  const sharedTextRef = useRef(sharedText);
  useEffect(() => {
    sharedTextRef.current = sharedText;
  }, [sharedText]);

  const canShare = sharedText !== '';
  const options = useMemo(
    () => ({
      title,
      headerRight: () => (
        <HeaderButtons scanId={scanId} canShare={canShare} sharedTextRef={sharedTextRef} />
      ),
    }),
    [title, scanId, canShare],
  );
  return <Stack.Screen options={options} />;
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } });
