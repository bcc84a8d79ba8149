import {
  DENOMINATIONS,
  type CoinColour,
  type CoinCurrency,
  type Denomination,
} from '@siskin/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatFaceValue } from '@/core/coins/denominationLabels';
import { Typography } from '@/ui/components/Typography';
import { metalColors, radii } from '@/ui/theme';

export const COIN_FACE_SIZE = 46;
const MIN_DIAMETER = 32;

const { copper, silver, gold } = metalColors;

const COIN_STYLES = StyleSheet.create<Record<CoinColour, object>>({
  copper: { backgroundColor: copper.fill, borderColor: copper.rim, borderWidth: 2 },
  silver: { backgroundColor: silver.fill, borderColor: silver.rim, borderWidth: 2 },
  gold: { backgroundColor: gold.fill, borderColor: gold.rim, borderWidth: 2 },
  'bimetal-gold-ring': { backgroundColor: silver.fill, borderColor: gold.rim, borderWidth: 5 },
  'bimetal-silver-ring': { backgroundColor: gold.fill, borderColor: silver.rim, borderWidth: 5 },
});

/** A drawn coin in its metal, sized relative to the other coins of its currency. */
export function CoinFace({
  denomination,
  currency,
}: {
  denomination: Denomination;
  currency: CoinCurrency;
}): ReactElement {
  const diameters = DENOMINATIONS[currency].map((entry) => entry.diameterMm);
  const smallestMm = Math.min(...diameters);
  const sizeFraction =
    (denomination.diameterMm - smallestMm) / (Math.max(...diameters) - smallestMm);
  const diameter = MIN_DIAMETER + sizeFraction * (COIN_FACE_SIZE - MIN_DIAMETER);

  return (
    <View aria-hidden style={styles.box}>
      <View
        style={[
          styles.coin,
          COIN_STYLES[denomination.colour],
          { width: diameter, height: diameter },
        ]}
      />
      <Typography variant="badge" color="onAccent" allowFontScaling={false} style={styles.value}>
        {formatFaceValue(denomination.valueMinor, currency)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: COIN_FACE_SIZE,
    height: COIN_FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  coin: { position: 'absolute', borderRadius: radii.round },
  value: { fontSize: 11 },
});
