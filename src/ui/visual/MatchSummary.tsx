import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MANUAL_SYMBOLOGY } from '@/core/codes/codePayload';
import { getSelectedCandidate } from '@/core/offers/scanOffers';
import type { VisualScan } from '@/core/scans/scanSchema';
import { findProductScan } from '@/hooks/findProductScan';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useScanCreator } from '@/hooks/useScanCreator';
import { useDependencies } from '@/providers/DependenciesProvider';
import { Button } from '@/ui/components/Button';
import { Icon } from '@/ui/components/Icon';
import { Typography } from '@/ui/components/Typography';
import { useAnnouncement } from '@/ui/components/useAnnouncement';
import { openScan } from '@/ui/navigation';
import { spacing } from '@/ui/theme';

/** Below this, the match is shown as uncertain. */
const HIGH_CONFIDENCE = 0.7;

function MatchOrigin({ scan: { match, typedLabel } }: { scan: VisualScan }): ReactElement {
  const { t } = useTranslation();

  function renderOrigin(icon: ReactElement, text: string): ReactElement {
    return (
      <View style={styles.origin}>
        {icon}
        <Typography variant="secondary" color="textSecondary">
          {text}
        </Typography>
      </View>
    );
  }

  if (match === null || typedLabel !== null) {
    return renderOrigin(
      <Icon icon={Search} size={18} color="textSecondary" />,
      t('visual.typedByUser'),
    );
  }
  const confirmedIcon = <Icon icon={CircleCheck} size={18} color="success" />;
  // The confidence belongs to the first answer only.
  if (match.selectedIndex > 0) return renderOrigin(confirmedIcon, t('visual.chosenByUser'));
  return renderOrigin(
    match.confidence < HIGH_CONFIDENCE ? (
      <Icon icon={CircleHelp} size={18} color="warning" />
    ) : (
      confirmedIcon
    ),
    t('visual.confidence', { percent: Math.round(match.confidence * 100) }),
  );
}

function NutritionButton({ barcode }: { barcode: string }): ReactElement {
  const { t } = useTranslation();
  const { scanRepository } = useDependencies();
  const { saveCode } = useScanCreator();
  const { runAction } = useExclusiveAction();

  async function openProduct(): Promise<void> {
    const code = { symbology: MANUAL_SYMBOLOGY, raw: barcode };
    const scan = (await findProductScan(scanRepository, barcode)) ?? saveCode(code);
    openScan(scan.id);
  }

  return (
    <Button
      variant="pill"
      trailingIcon={ChevronRight}
      label={t('visual.nutrition')}
      onPress={() => runAction(openProduct)}
    />
  );
}

export function MatchSummary({ scan }: { scan: VisualScan }): ReactElement {
  const barcode = scan.typedLabel === null ? getSelectedCandidate(scan)?.barcode : null;
  useAnnouncement(scan.title);
  return (
    <View style={styles.summary}>
      <View style={styles.name}>
        <Typography role="heading" variant="title">
          {scan.title}
        </Typography>
        <MatchOrigin scan={scan} />
      </View>
      {barcode ? <NutritionButton barcode={barcode} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
  origin: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
