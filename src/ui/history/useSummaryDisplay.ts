import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';

import { selectRankedCurrency } from '@/core/offers/lowestTotals';
import type { ScanSummary } from '@/core/scans/scanSummary';
import { getLanguageName } from '@/i18n/languageNames';
import { useFormatters } from '@/i18n/useFormatters';
import { useDependencies } from '@/providers/DependenciesProvider';
import { CODE_KIND_ICONS, isCodeKind } from '@/ui/code/codeKindIcons';
import { MODE_ICONS } from '@/ui/scanner/scanModes';

interface SummaryDisplay {
  title: string;
  details: string;
  icon: LucideIcon;
}

/** The two lines and the icon of a History row. */
export function useSummaryDisplay(summary: ScanSummary): SummaryDisplay {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters();
  const { region } = useDependencies();
  const { kind, codeKind = '', targetLang, hasPdf, coinCount } = summary;

  const kindName = isCodeKind(codeKind) ? t(`code.kinds.${codeKind}`) : t(`history.kinds.${kind}`);
  const kindIcon = kind === 'product' ? CODE_KIND_ICONS.product : MODE_ICONS[kind];
  const lowest = selectRankedCurrency(summary.lowestTotals ?? [], region.currencyCode);
  const resultParts = [
    summary.title !== '' && kindName,
    lowest && t('history.from', { price: formatMoney(lowest.totalMinor, lowest.currency) }),
    targetLang && getLanguageName(t, targetLang),
    hasPdf && t('history.pdf'),
    coinCount !== undefined && t('coins.coinCount', { count: coinCount }),
  ];
  const parts = summary.isPending ? [t('history.pending')] : resultParts;

  return {
    title: summary.title || kindName,
    details: [...parts, formatTime(new Date(summary.createdAt))].filter(Boolean).join(' · '),
    icon: isCodeKind(codeKind) ? CODE_KIND_ICONS[codeKind] : kindIcon,
  };
}
