import ImageIcon from 'lucide-react-native/icons/image';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/i18n/useFormatters';
import { OverlayButton } from '@/ui/components/OverlayButton';
import { spacing } from '@/ui/theme';

import { getNextZoomStep } from './cameraZoom';
import { SHUTTER_SIZE } from './ShutterButton';

interface CameraControlsProps {
  zoomFactor: number;
  onZoomChange: (factor: number) => void;
  onChoosePhoto: () => void;
}

/** The gallery and zoom buttons, with the mode's main control as `children` between them. */
export function CameraControls({
  zoomFactor,
  onZoomChange,
  onChoosePhoto,
  children,
}: PropsWithChildren<CameraControlsProps>): ReactElement {
  const { t } = useTranslation();
  const factor = useFormatters().formatNumber(zoomFactor, 1);
  return (
    <View style={styles.row}>
      <OverlayButton icon={ImageIcon} label={t('scanner.choosePhoto')} onPress={onChoosePhoto} />
      {children}
      <OverlayButton
        label={t('scanner.zoom', { factor })}
        text={t('scanner.zoomFactor', { factor })}
        onPress={() => onZoomChange(getNextZoomStep(zoomFactor))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: SHUTTER_SIZE,
  },
});
