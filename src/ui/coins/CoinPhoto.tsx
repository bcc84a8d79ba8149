import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { relabelCoin, removeCoin } from '@/core/coins/coinCount';
import { listDenominations } from '@/core/coins/denominationLabels';
import type { CoinScan } from '@/core/scans/scanSchema';
import { useCoinUpdater } from '@/hooks/useCoinUpdater';
import { Button } from '@/ui/components/Button';
import { OptionSheet } from '@/ui/components/OptionSheet';
import { Typography } from '@/ui/components/Typography';
import { sizes, spacing } from '@/ui/theme';

import { CoinCloseUp } from './CoinCloseUp';
import { CoinFace } from './CoinFace';
import { CoinMarkers } from './CoinMarkers';
import { CoinViewport } from './CoinViewport';

const MAX_HEIGHT_FRACTION = 0.4;

interface CorrectionSheetProps {
  scan: CoinScan;
  coinIndex: number;
  onClose: () => void;
}

function CorrectionSheet({ scan, coinIndex, onClose }: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const updateScan = useCoinUpdater(scan);
  const coin = scan.coins[coinIndex];

  function removeSelectedCoin(): void {
    onClose();
    updateScan((current) => removeCoin(current, coinIndex));
  }

  return (
    <OptionSheet
      title={t('coins.correctionTitle')}
      subject={
        coin && scan.imagePath !== null && <CoinCloseUp imagePath={scan.imagePath} coin={coin} />
      }
      options={listDenominations(scan.currency).map((entry) => ({
        value: entry.valueMinor,
        label: entry.denomination,
        leading: <CoinFace denomination={entry} currency={scan.currency} />,
      }))}
      selectedValue={coin?.valueMinor ?? null}
      onSelect={(valueMinor) =>
        updateScan((current) => relabelCoin(current, coinIndex, valueMinor))
      }
      onClose={onClose}
    >
      <Button icon={Trash} label={t('coins.removeCoin')} onPress={removeSelectedCoin} />
    </OptionSheet>
  );
}

export function CoinPhoto({ scan }: { scan: CoinScan }): ReactElement | null {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  if (scan.imagePath === null) return null;
  const width = Math.min(screen.width, sizes.maxContentWidth) - 2 * spacing.lg;

  return (
    <View style={styles.container}>
      <CoinViewport
        imagePath={scan.imagePath}
        coins={scan.coins}
        bounds={{ width, height: screen.height * MAX_HEIGHT_FRACTION }}
        renderOverlay={(photoSize) => (
          <CoinMarkers scan={scan} photoSize={photoSize} onSelect={setSelectedIndex} />
        )}
      />
      <Typography variant="caption" color="textSecondary">
        {t('coins.correctionHint')}
      </Typography>
      {selectedIndex !== null && (
        <CorrectionSheet
          scan={scan}
          coinIndex={selectedIndex}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
