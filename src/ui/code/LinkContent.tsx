import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Link } from '@/core/codes/codePayload';
import { removeLinkPassword } from '@/core/codes/parseLink';
import { ButtonRow } from '@/ui/components/ButtonRow';
import { Notice } from '@/ui/components/Notice';
import { Panel } from '@/ui/components/Panel';
import { Typography } from '@/ui/components/Typography';
import { useSystemActions } from '@/ui/components/useSystemActions';
import { fontFamilies, spacing } from '@/ui/theme';

/** Matches a URL up to its host: the scheme and any user name. */
const HOST_PREFIX = /^https?:\/\/(?:[^/?#]*@)?/;

export function LinkWarnings({ link }: { link: Link }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {link.warnings.map((warning) => (
        <Notice
          key={warning}
          icon={TriangleAlert}
          tone={warning === 'insecure' ? 'warning' : 'danger'}
          message={t(`code.linkWarnings.${warning}`, { host: link.host })}
        />
      ))}
    </>
  );
}

export function LinkContent({ link }: { link: Link }): ReactElement {
  const { t } = useTranslation();
  const { copyText, openUrl } = useSystemActions();
  const shownUrl = removeLinkPassword(link.url);
  const prefix = HOST_PREFIX.exec(shownUrl)?.[0] ?? '';

  return (
    <>
      <Panel variant="muted" style={styles.panel}>
        <Typography selectable color="textSecondary" numberOfLines={8}>
          {prefix}
          <Typography style={styles.host}>{link.host}</Typography>
          {shownUrl.slice(prefix.length + link.host.length)}
        </Typography>
      </Panel>
      <LinkWarnings link={link} />
      <ButtonRow
        secondary={{ icon: Copy, label: t('common.copy'), onPress: () => copyText(link.url) }}
        primary={{
          trailingIcon: ArrowUpRight,
          label: t('code.open'),
          // A link with a warning is not recommended by a filled button.
          variant: link.warnings.length === 0 ? 'primary' : 'outlined',
          onPress: () => openUrl(link.url),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg },
  host: { fontFamily: fontFamilies.bold },
});
