import type { TFunction } from 'i18next';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCodeKind } from '@/core/codes/codeKind';
import type { CodePayload } from '@/core/codes/codePayload';
import type { CodeScan } from '@/core/scans/scanSchema';
import { code as codeStrings } from '@/i18n/en/code';
import { Icon } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { Typography } from '@/ui/components/Typography';
import { useAnnouncement } from '@/ui/components/useAnnouncement';
import { FavouriteButton } from '@/ui/scan/FavouriteButton';
import { createStylesHook, radii, sizes, spacing, useIsStackedLayout } from '@/ui/theme';

import { CODE_KIND_ICONS } from './codeKindIcons';

/** A longer title gets a line of its own, at the full width of the sheet. */
const MAX_SHORT_TITLE_LENGTH = 14;

function isNamedSymbology(symbology: string): symbology is keyof typeof codeStrings.symbologies {
  return symbology in codeStrings.symbologies;
}

function getSymbologyName(t: TFunction, symbology: string): string {
  return t(`code.symbologies.${isNamedSymbology(symbology) ? symbology : 'unknown'}`);
}

/** Returns '' if the kind's name is the best title. */
function getTitle(scan: CodeScan, payload: CodePayload): string {
  if (payload.payloadType === 'url') return payload.host;
  return payload.payloadType === 'text' ? '' : scan.title;
}

interface CodeHeaderProps {
  scan: CodeScan;
  payload: CodePayload;
  onClose?: () => void;
}

export function CodeHeader({ scan, payload, onClose }: CodeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsStackedLayout(340);
  const kind = getCodeKind(payload);
  const kindName = t(`code.kinds.${kind}`);
  const symbologyName = getSymbologyName(t, scan.code.symbology);
  const ownTitle = getTitle(scan, payload);
  const title = ownTitle || kindName;
  const isTitleInline = !isStacked && title.length <= MAX_SHORT_TITLE_LENGTH;
  useAnnouncement(ownTitle ? `${kindName}, ${ownTitle}` : kindName);

  // The title is never shortened: the end of a host name is the part that identifies a site.
  const heading = (
    <Typography role="heading" variant="title">
      {title}
    </Typography>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.kindIcon}>
          <Icon icon={CODE_KIND_ICONS[kind]} size={26} color="onAccent" />
        </View>
        <View style={styles.titles}>
          <Typography variant="secondary" color="textSecondary">
            {ownTitle ? `${kindName} · ${symbologyName}` : symbologyName}
          </Typography>
          {isTitleInline && heading}
        </View>
        <FavouriteButton scan={scan} />
        {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
      </View>
      {!isTitleInline && heading}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  kindIcon: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.panel,
    backgroundColor: palette.accent,
  },
  titles: { flex: 1, marginLeft: spacing.md },
}));
