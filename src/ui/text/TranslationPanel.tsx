import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Copy from 'lucide-react-native/icons/copy';
import Languages from 'lucide-react-native/icons/languages';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TextScan } from '@/core/scans/scanSchema';
import { editTranslation } from '@/core/text/textDocument';
import { useScanUpdater } from '@/hooks/useScan';
import type { TranslationJob } from '@/hooks/useTranslationJob';
import { getLanguageName } from '@/i18n/languageNames';
import { Button } from '@/ui/components/Button';
import { FailureNotice } from '@/ui/components/FailureNotice';
import { IconButton } from '@/ui/components/IconButton';
import { ProgressLine } from '@/ui/components/LoadingState';
import { Notice } from '@/ui/components/Notice';
import { Panel } from '@/ui/components/Panel';
import { SkeletonLines } from '@/ui/components/Skeleton';
import { Typography } from '@/ui/components/Typography';
import { useSystemActions } from '@/ui/components/useSystemActions';
import { createStylesHook, spacing } from '@/ui/theme';

import { TextArea } from './TextArea';

interface TranslationPanelProps {
  scan: TextScan;
  job: TranslationJob;
  onPickLanguage: () => void;
  onTranslate: (targetLang: string) => void;
}

interface PanelHeaderProps {
  targetLang: string;
  isApproximate?: boolean;
  onPickLanguage: () => void;
  action: ReactElement;
}

function PanelHeader({
  targetLang,
  isApproximate,
  onPickLanguage,
  action,
}: PanelHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = getLanguageName(t, targetLang);
  return (
    <View style={styles.header}>
      <View style={styles.headerLabels}>
        <Button
          variant="plain"
          icon={Languages}
          trailingIcon={ChevronDown}
          label={language}
          accessibilityLabel={t('translation.changeLanguage', { language })}
          onPress={onPickLanguage}
        />
        {isApproximate && (
          <Typography variant="caption" color="textSecondary" style={styles.approximate}>
            {t('translation.approximate')}
          </Typography>
        )}
      </View>
      {action}
    </View>
  );
}

/** The translation in progress, or else the stored one. The stored one cannot be edited meanwhile. */
export function TranslationPanel({
  scan,
  job,
  onPickLanguage,
  onTranslate,
}: TranslationPanelProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateScan = useScanUpdater(scan);
  const { copyText } = useSystemActions();
  const { progress, failure } = job;
  const { translation } = scan;

  if (progress !== null) {
    const { targetLang, finishedCount, chunkCount } = progress;
    const message =
      chunkCount === 1
        ? t('translation.progress')
        : t('translation.chunkProgress', {
            current: Math.min(finishedCount + 1, chunkCount),
            total: chunkCount,
          });
    // After a language failure the source language may have been corrected, so the job starts anew.
    const isLanguageFailure =
      failure === 'unsupported-language' || failure === 'undetected-language';
    const retry = isLanguageFailure ? () => job.startTranslation(targetLang) : job.retry;
    return (
      <Panel>
        <PanelHeader
          targetLang={targetLang}
          onPickLanguage={onPickLanguage}
          action={
            <IconButton icon={X} label={t('common.cancel')} onPress={job.cancelTranslation} />
          }
        />
        {failure ? (
          <FailureNotice isEmbedded failure={failure} requestKind="translation" onRetry={retry} />
        ) : (
          <View>
            <View style={styles.progress}>
              <ProgressLine message={message} />
            </View>
            <SkeletonLines />
          </View>
        )}
      </Panel>
    );
  }

  if (translation === null) return null;
  return (
    <Panel>
      <PanelHeader
        targetLang={translation.targetLang}
        isApproximate={translation.isApproximate}
        onPickLanguage={onPickLanguage}
        action={
          <IconButton
            icon={Copy}
            label={t('translation.copy')}
            onPress={() => copyText(translation.translated)}
          />
        }
      />
      {translation.sourceText !== scan.text && (
        <Notice
          isEmbedded
          icon={RefreshCw}
          message={t('translation.sourceChanged')}
          action={{
            label: t('translation.update'),
            isDisabled: scan.text.trim() === '',
            onPress: () => onTranslate(translation.targetLang),
          }}
        />
      )}
      <TextArea
        aria-label={t('translation.editorLabel')}
        value={translation.translated}
        onChangeText={(translated) => updateScan((current) => editTranslation(current, translated))}
      />
    </Panel>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.sm,
    backgroundColor: palette.accentSubtle,
  },
  headerLabels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  approximate: { paddingLeft: spacing.sm },
  progress: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
}));
