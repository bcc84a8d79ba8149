import type { Product } from '@siskin/contract';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  NUTRIENTS,
  getNutrientAmount,
  hasNutrition,
  type NutritionBasis,
} from '@/core/nutrition/nutrition';
import { useFormatters } from '@/i18n/useFormatters';
import { Notice } from '@/ui/components/Notice';
import { Panel } from '@/ui/components/Panel';
import { Section } from '@/ui/components/Section';
import { SegmentedControl } from '@/ui/components/SegmentedControl';
import { Typography } from '@/ui/components/Typography';
import { spacing } from '@/ui/theme';

import { NutrientRow } from './NutrientRow';

export function NutritionSection({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [selectedBasis, setSelectedBasis] = useState<NutritionBasis>('serving');
  const title = t('product.nutrition.title');
  if (!hasNutrition(product)) {
    return (
      <Section title={title}>
        <Notice icon={Utensils} message={t('product.nutrition.empty')} />
      </Section>
    );
  }

  const unit = product.servingUnit;
  // The backend reports a product without a serving size per 100.
  const hasServing = product.servingQty !== 100;
  const basis = hasServing ? selectedBasis : 'per100';
  const calories = getNutrientAmount(product, 'calories', basis);
  const basisControl = (
    <SegmentedControl<NutritionBasis>
      label={t('product.nutrition.basis')}
      options={[
        { value: 'serving', label: t('product.nutrition.perServing') },
        { value: 'per100', label: t('product.nutrition.per100', { unit }) },
      ]}
      selectedValue={basis}
      onSelect={setSelectedBasis}
    />
  );

  return (
    <Section title={title} accessory={hasServing && basisControl}>
      <Panel style={styles.panel}>
        <View accessible style={styles.caloriesRow}>
          <Typography variant="pageTitle">
            {calories === null ? '–' : formatNumber(calories, 0)}
          </Typography>
          <Typography variant="rowTitle" style={styles.caloriesLabel}>
            {t('product.nutrition.calories')}
          </Typography>
          <Typography variant="secondary" color="textSecondary">
            {basis === 'serving'
              ? t('product.nutrition.serving', {
                  quantity: formatNumber(product.servingQty, 1),
                  unit,
                })
              : t('product.nutrition.per100Caption', { unit })}
          </Typography>
        </View>
        {NUTRIENTS.map((nutrient) => (
          <NutrientRow key={nutrient} product={product} nutrient={nutrient} basis={basis} />
        ))}
      </Panel>
      <Typography variant="caption" color="textSecondary">
        {t('product.nutrition.levelsNote', { unit })}
      </Typography>
    </Section>
  );
}

const styles = StyleSheet.create({
  caloriesLabel: { flexGrow: 1 },
  panel: { paddingHorizontal: spacing.lg },
  caloriesRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
