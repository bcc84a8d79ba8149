import type { Denomination } from '@siskin/contract';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { adjustCount, countUnrecognised, getDenominationCount } from '@/core/coins/coinCount';
import { listDenominations } from '@/core/coins/denominationLabels';
import type { CoinScan } from '@/core/scans/scanSchema';
import { useCoinUpdater } from '@/hooks/useCoinUpdater';
import { useFormatters } from '@/i18n/useFormatters';
import { useDependencies } from '@/providers/DependenciesProvider';
import { Icon } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { Panel } from '@/ui/components/Panel';
import { Typography } from '@/ui/components/Typography';
import { createStylesHook, radii, sizes, spacing, useIsStackedLayout } from '@/ui/theme';

import { COIN_FACE_SIZE, CoinFace } from './CoinFace';

function DenominationRow({ scan, entry }: { scan: CoinScan; entry: Denomination }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useDependencies();
  const { formatMoney } = useFormatters();
  const updateScan = useCoinUpdater(scan);
  const isStacked = useIsStackedLayout(380);
  const { denomination, valueMinor } = entry;
  const count = getDenominationCount(scan, valueMinor);

  function changeCount(change: number): void {
    haptics.signalSelection();
    updateScan((current) => adjustCount(current, valueMinor, change));
  }

  const subtotal = (
    <Typography
      variant="rowAmount"
      color={count > 0 ? 'textPrimary' : 'textSecondary'}
      style={!isStacked && styles.subtotal}
    >
      {formatMoney(valueMinor * count, scan.currency)}
    </Typography>
  );

  return (
    <View style={styles.row}>
      <CoinFace denomination={entry} currency={scan.currency} />
      <View style={styles.name}>
        <Typography variant="rowTitle">{denomination}</Typography>
        {isStacked && subtotal}
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          size={18}
          label={t('coins.removeOne', { denomination })}
          isDisabled={count === 0}
          onPress={() => changeCount(-1)}
        />
        <Typography
          variant="rowAmount"
          aria-label={t('coins.countLabel', { denomination, count })}
          style={styles.count}
        >
          {count}
        </Typography>
        <IconButton
          icon={Plus}
          size={18}
          label={t('coins.addOne', { denomination })}
          onPress={() => changeCount(1)}
        />
      </View>
      {!isStacked && subtotal}
    </View>
  );
}

function UnrecognisedRow({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.unrecognisedIcon}>
        <Icon icon={CircleHelp} size={32} color="warning" />
      </View>
      <View style={styles.name}>
        <Typography variant="rowTitle">{t('coins.unrecognised')}</Typography>
        <Typography variant="secondary" color="textSecondary">
          {`${t('coins.coinCount', { count })} · ${t('coins.notCounted')}`}
        </Typography>
      </View>
    </View>
  );
}

export function CoinTable({ scan }: { scan: CoinScan }): ReactElement {
  const unrecognisedCount = countUnrecognised(scan);
  return (
    <Panel>
      {listDenominations(scan.currency).map((entry) => (
        <DenominationRow key={entry.valueMinor} scan={scan} entry={entry} />
      ))}
      {unrecognisedCount > 0 && <UnrecognisedRow count={unrecognisedCount} />}
    </Panel>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.listRow,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  name: { flex: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
  },
  count: { minWidth: 28, marginHorizontal: -spacing.xs, textAlign: 'center' },
  subtotal: { minWidth: 60, textAlign: 'right' },
  unrecognisedIcon: { width: COIN_FACE_SIZE, alignItems: 'center' },
}));
