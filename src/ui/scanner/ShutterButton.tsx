import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Touchable } from '@/ui/components/Touchable';
import { overlayColors, radii } from '@/ui/theme';

export const SHUTTER_SIZE = 76;

export function ShutterButton({
  isBusy,
  onPress,
}: {
  isBusy: boolean;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('scanner.takePhoto')}
      aria-busy={isBusy}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {isBusy && <ActivityIndicator aria-hidden color={overlayColors.black} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderRadius: radii.round,
    borderWidth: 4,
    borderColor: overlayColors.white,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: overlayColors.white,
  },
});
