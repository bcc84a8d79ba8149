import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ScanSummary } from '@/core/scans/scanSummary';
import { Icon } from '@/ui/components/Icon';
import { Touchable } from '@/ui/components/Touchable';
import { Typography } from '@/ui/components/Typography';
import { MAX_OVERLAY_FONT_SCALE, createStylesHook, radii, sizes, spacing } from '@/ui/theme';

import { ScanRow } from './ScanRow';

/** A drag across this fraction of the list's width deletes without the button. */
const FULL_SWIPE_FRACTION = 0.6;

interface DeleteActionProps {
  translation: SharedValue<number>;
  isRevealed: boolean;
  onDelete: () => void;
}

function DeleteAction({ translation, isRevealed, onDelete }: DeleteActionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fullSwipeLength =
    Math.min(useWindowDimensions().width, sizes.maxContentWidth) * FULL_SWIPE_FRACTION;

  useAnimatedReaction(
    () => translation.get() < -fullSwipeLength,
    (isFullSwipe, wasFullSwipe) => {
      if (isFullSwipe && wasFullSwipe === false) scheduleOnRN(onDelete);
    },
  );

  if (!isRevealed) return <View style={styles.deleteButton} />;
  return (
    <Touchable aria-label={t('history.delete')} onPress={onDelete} style={styles.deleteButton}>
      <Icon icon={Trash} size={20} color="onPrimary" />
      <Typography variant="badge" color="onPrimary" maxFontSizeMultiplier={MAX_OVERLAY_FONT_SCALE}>
        {t('history.delete')}
      </Typography>
    </Touchable>
  );
}

interface SwipeableScanRowProps {
  summary: ScanSummary;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (summary: ScanSummary) => void;
  onDelete: (summary: ScanSummary) => void;
}

function SwipeableContent({ summary, onOpen, onDelete }: SwipeableScanRowProps): ReactElement {
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Swipeable
      containerStyle={isRevealed && styles.revealed}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, translation) => (
        <DeleteAction
          translation={translation}
          isRevealed={isRevealed}
          onDelete={() => onDelete(summary)}
        />
      )}
    >
      <ScanRow
        summary={summary}
        onOpen={() => {
          if (!isRevealed) onOpen(summary);
        }}
        onDelete={() => onDelete(summary)}
      />
    </Swipeable>
  );
}

/** One row of a day's panel. A short swipe reveals Delete, and a long one deletes. */
export function SwipeableScanRow(props: SwipeableScanRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, props.isFirst && styles.first, props.isLast && styles.last]}>
      {/* The list recycles rows. The key keeps a swipe from continuing on another scan. */}
      <SwipeableContent key={props.summary.id} {...props} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: { overflow: 'hidden', borderWidth: 1, borderTopWidth: 0, borderColor: palette.divider },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  last: { borderBottomLeftRadius: radii.panel, borderBottomRightRadius: radii.panel },
  revealed: { backgroundColor: palette.danger },
  content: { backgroundColor: palette.surface },
  deleteButton: { width: 88, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
