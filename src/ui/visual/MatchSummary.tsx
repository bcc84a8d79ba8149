import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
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
import { type ColorName, spacing } from '@/ui/theme';

/** Below this, the match is shown as uncertain. */
const HIGH_CONFIDENCE = 0.7;

interface Origin {
  icon: LucideIcon;
  color: ColorName;
  text: string;
}

/** Says where the item's name comes from. The confidence belongs to the top candidate only. */
function describeOrigin(t: TFunction, { match, typedLabel }: VisualScan): Origin {
  if (match === null || typedLabel !== null) {
    return { icon: Search, color: 'textSecondary', text: t('visual.typedByUser') };
  }
  if (match.selectedIndex > 0) {
    return { icon: CircleCheck, color: 'success', text: t('visual.chosenByUser') };
  }
  const text = t('visual.confidence', { percent: Math.round(match.confidence * 100) });
  return match.confidence < HIGH_CONFIDENCE
    ? { icon: CircleHelp, color: 'warning', text }
    : { icon: CircleCheck, color: 'success', text };
}

function MatchOrigin({ scan }: { scan: VisualScan }): ReactElement {
  const { t } = useTranslation();
  const { icon, color, text } = describeOrigin(t, scan);
  return (
    <View style={styles.origin}>
      <Icon icon={icon} size={18} color={color} />
      <Typography variant="secondary" color="textSecondary">
        {text}
      </Typography>
    </View>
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
