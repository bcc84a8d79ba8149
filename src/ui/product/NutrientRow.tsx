import type { Product } from '@siskin/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  getNutrientAmount,
  getNutrientLevel,
  type Nutrient,
  type NutrientLevel,
  type NutritionBasis,
} from '@/core/nutrition/nutrition';
import { useFormatters } from '@/i18n/useFormatters';
import { Typography } from '@/ui/components/Typography';
import { radii, spacing, useIsStackedLayout, usePalette, type ColorName } from '@/ui/theme';

const LEVELS: NutrientLevel[] = ['low', 'medium', 'high'];
const LEVEL_COLORS: Record<NutrientLevel, ColorName> = {
  low: 'success',
  medium: 'warning',
  high: 'danger',
};

function LevelMeter({ level }: { level: NutrientLevel }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const color = LEVEL_COLORS[level];
  return (
    <View style={styles.meter}>
      {LEVELS.map((step, index) => {
        const backgroundColor = index <= LEVELS.indexOf(level) ? palette[color] : palette.divider;
        return <View key={step} style={[styles.meterStep, { backgroundColor }]} />;
      })}
      <Typography variant="badge" color={color} style={styles.levelName}>
        {t(`product.nutrition.levels.${level}`)}
      </Typography>
    </View>
  );
}

interface NutrientRowProps {
  product: Product;
  nutrient: Nutrient;
  basis: NutritionBasis;
}

export function NutrientRow({ product, nutrient, basis }: NutrientRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isStacked = useIsStackedLayout();
  const amount = getNutrientAmount(product, nutrient, basis);
  const level = getNutrientLevel(product, nutrient);
  const meter = level && <LevelMeter level={level} />;

  function formatAmount(value: number): string {
    return nutrient === 'sodiumMg'
      ? t('product.nutrition.milligrams', { amount: formatNumber(value, 0) })
      : t('product.nutrition.grams', { amount: formatNumber(value, 1) });
  }

  return (
    <View accessible style={styles.row}>
      <View style={styles.name}>
        <Typography>{t(`product.nutrition.nutrients.${nutrient}`)}</Typography>
        {isStacked && meter}
      </View>
      {!isStacked && meter}
      {amount === null ? (
        <Typography variant="secondary" color="textSecondary">
          {t('product.nutrition.notStated')}
        </Typography>
      ) : (
        <Typography variant="rowAmount" style={styles.amount}>
          {formatAmount(amount)}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: 9,
  },
  name: { flexGrow: 1 },
  meter: { flexDirection: 'row', alignItems: 'center', gap: 3, minWidth: 100 },
  meterStep: { width: 10, height: 6, borderRadius: radii.round },
  levelName: { marginLeft: spacing.xs },
  amount: { minWidth: 76, textAlign: 'right' },
});
