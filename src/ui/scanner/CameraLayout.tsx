import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useIsAppVisible } from '@/hooks/useIsAppVisible';
import type { CameraHandlers } from '@/hooks/useLiveDetection';
import type { ButtonProps } from '@/ui/components/Button';
import { ProgressLine } from '@/ui/components/LoadingState';
import { OverlayButton } from '@/ui/components/OverlayButton';
import { useSystemActions } from '@/ui/components/useSystemActions';
import { PaletteContext, cameraPalette, spacing } from '@/ui/theme';

import { AimingArea, type Detection } from './AimingArea';
import { CameraControls } from './CameraControls';
import { CameraPreview, type CameraHandle } from './CameraPreview';
import { CameraUnavailable } from './CameraUnavailable';
import type { ScanMode } from './scanModes';
import { ShutterButton } from './ShutterButton';
import { usePhotoInput } from './usePhotoInput';

interface CameraLayoutProps {
  mode: ScanMode;
  /** Receives a temporary file from the shutter or the gallery. */
  onPhoto: (photoUri: string) => Promise<void>;
  leadingButton: ReactNode;
  trailingButton?: ReactNode;
  footer?: ReactNode;
  manualEntry?: ButtonProps;
  detectionHandlers?: CameraHandlers;
  detection?: Detection | null;
}

/** A full-screen camera with its controls, or the reason why the camera is not available. */
export function CameraLayout(props: CameraLayoutProps): ReactElement {
  const { mode, manualEntry } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();
  const { openApp } = useSystemActions();
  const access = useCameraAccess();
  const cameraRef = useRef<CameraHandle>(null);
  const photoInput = usePhotoInput(cameraRef, props.onPhoto);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomFactor, setZoomFactor] = useState(1);

  const status = access.status === 'granted' && hasCameraFailed ? 'failed' : access.status;
  const resolutions = {
    undetermined: () => void access.requestAccess(),
    denied: () => openApp((linkOpener) => linkOpener.openAppSettings()),
    failed: () => setHasCameraFailed(false),
  };
  const manualEntryButton = manualEntry && (
    <OverlayButton {...manualEntry} text={manualEntry.label} />
  );

  return (
    <PaletteContext value={cameraPalette}>
      <View style={styles.screen}>
        {isFocused && <StatusBar style="light" />}
        {status === 'granted' && isFocused && isAppVisible && (
          <CameraPreview
            ref={cameraRef}
            detectionHandlers={props.detectionHandlers}
            isTorchOn={isTorchOn}
            zoomFactor={zoomFactor}
            onZoomChange={setZoomFactor}
            onFailure={() => setHasCameraFailed(true)}
          />
        )}

        <View style={[styles.topBar, { marginTop: insets.top + spacing.md }]}>
          {props.leadingButton}
          <View style={styles.spacer} />
          {status === 'granted' && (
            <OverlayButton
              icon={isTorchOn ? Zap : ZapOff}
              label={t(isTorchOn ? 'scanner.flashOff' : 'scanner.flashOn')}
              isActive={isTorchOn}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )}
          {props.trailingButton}
        </View>

        {status === 'checking' && <View style={styles.spacer} />}
        {status === 'granted' && <AimingArea mode={mode} detection={props.detection ?? null} />}
        {status !== 'checking' && status !== 'granted' && (
          <CameraUnavailable
            reason={status}
            onResolve={resolutions[status]}
            onChoosePhoto={photoInput.choosePhoto}
            isChoosingPhoto={photoInput.isBusy}
            manualEntry={manualEntry}
          />
        )}

        <View style={[styles.bottomBar, { marginBottom: insets.bottom + spacing.md }]}>
          {status === 'granted' && mode !== 'code' && (
            <View style={styles.aboveShutter}>{manualEntryButton}</View>
          )}
          {status === 'granted' && (
            <CameraControls
              zoomFactor={zoomFactor}
              onZoomChange={setZoomFactor}
              onChoosePhoto={photoInput.choosePhoto}
            >
              {mode !== 'code' && (
                <ShutterButton isBusy={photoInput.isBusy} onPress={photoInput.takePhoto} />
              )}
              {mode === 'code' &&
                (photoInput.isBusy ? (
                  <ProgressLine message={t('scanner.readingPicture')} />
                ) : (
                  manualEntryButton
                ))}
            </CameraControls>
          )}
          {props.footer}
        </View>
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: cameraPalette.background },
  topBar: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  spacer: { flex: 1, pointerEvents: 'none' },
  bottomBar: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  aboveShutter: { alignItems: 'center' },
});
