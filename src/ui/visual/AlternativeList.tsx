import { MIN_VISUAL_CONFIDENCE } from '@siskin/contract';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { VisualScan } from '@/core/scans/scanSchema';
import { selectCandidate } from '@/core/visual/visualMatch';
import { useScanUpdater } from '@/hooks/useScan';
import { HorizontalList } from '@/ui/components/HorizontalList';
import { Section } from '@/ui/components/Section';
import { Thumbnail } from '@/ui/components/Thumbnail';
import { Touchable } from '@/ui/components/Touchable';
import { Typography } from '@/ui/components/Typography';
import { createStylesHook, radii, sizes, spacing } from '@/ui/theme';

/** Every candidate but the one that is shown, so that the first answer stays reachable. */
export function AlternativeList({ scan }: { scan: VisualScan }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateScan = useScanUpdater(scan);
  const { match, typedLabel } = scan;
  if (match === null || match.confidence < MIN_VISUAL_CONFIDENCE) return null;

  const alternatives = match.candidates
    .map((candidate, index) => ({ ...candidate, index }))
    .filter(({ index }) => typedLabel !== null || index !== match.selectedIndex);
  if (alternatives.length === 0) return null;

  return (
    <Section isMinor title={t('visual.alternatives')}>
      <HorizontalList>
        {alternatives.map(({ label, imageUrl, index }) => (
          <Touchable
            key={index}
            aria-label={label}
            onPress={() => updateScan((current) => selectCandidate(current, index))}
            style={styles.chip}
          >
            <Thumbnail uri={imageUrl} source="catalogue" fallbackIcon={Package} size={38} />
            <Typography variant="button" numberOfLines={2} style={styles.label}>
              {label}
            </Typography>
          </Touchable>
        ))}
      </HorizontalList>
    </Section>
  );
}

const useStyles = createStylesHook((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    padding: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  label: { flexShrink: 1 },
}));
