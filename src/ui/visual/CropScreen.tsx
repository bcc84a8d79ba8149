import { useNavigation } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/core/geometry';
import type { Scan, VisualScan } from '@/core/scans/scanSchema';
import { INITIAL_CROP_REGION } from '@/core/visual/cropRegion';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { usePhotoSaver } from '@/hooks/usePhotoSaver';
import { ActionBar } from '@/ui/components/ActionBar';
import { Typography } from '@/ui/components/Typography';
import { goBack } from '@/ui/navigation';
import { FittedPhoto } from '@/ui/photo/FittedPhoto';
import { NotFoundScreen } from '@/ui/root/NotFoundScreen';
import { spacing } from '@/ui/theme';

import { CropOverlay } from './CropOverlay';

export function CropScreen({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveCrop } = usePhotoSaver();
  const { runAction, isRunning } = useExclusiveAction();
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const [region, setRegion] = useState(INITIAL_CROP_REGION);
  if (scan.kind !== 'visual' || scan.imagePath === null)
    return <NotFoundScreen reason="unknownRoute" />;

  async function searchRegion(visualScan: VisualScan): Promise<void> {
    await saveCrop(visualScan, region);
    if (navigation.isFocused()) goBack();
  }

  return (
    <>
      <Typography variant="secondary" color="textSecondary" style={styles.hint}>
        {t('visual.crop.hint')}
      </Typography>
      <View onLayout={(event) => setBounds(event.nativeEvent.layout)} style={styles.photoArea}>
        <FittedPhoto
          imagePath={scan.imagePath}
          bounds={bounds}
          renderOverlay={(size) => (
            <CropOverlay photoSize={size} region={region} onChange={setRegion} />
          )}
        />
      </View>
      <ActionBar
        secondary={{ label: t('common.cancel'), onPress: goBack }}
        primary={{
          icon: Search,
          label: t('visual.crop.submit'),
          isBusy: isRunning,
          onPress: () => runAction(() => searchRegion(scan)),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, textAlign: 'center' },
  photoArea: {
    flex: 1,
    minHeight: 0,
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xl,
  },
});
