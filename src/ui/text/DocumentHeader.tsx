import ChevronDown from 'lucide-react-native/icons/chevron-down';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TextScan } from '@/core/scans/scanSchema';
import { countWords } from '@/core/text/textDocument';
import { useScanUpdater } from '@/hooks/useScan';
import { getLanguageName } from '@/i18n/languageNames';
import { useDependencies } from '@/providers/DependenciesProvider';
import { Button } from '@/ui/components/Button';
import { Icon } from '@/ui/components/Icon';
import { Thumbnail } from '@/ui/components/Thumbnail';
import { Touchable } from '@/ui/components/Touchable';
import { Typography } from '@/ui/components/Typography';
import { openCapture, openScanTool } from '@/ui/navigation';
import { sizes, spacing, useIsStackedLayout } from '@/ui/theme';

import { SourceLanguageSheet } from './SourceLanguageSheet';

export function DocumentHeader({ scan }: { scan: TextScan }): ReactElement {
  const { t } = useTranslation();
  const { fileStore } = useDependencies();
  const updateScan = useScanUpdater(scan);
  const isStacked = useIsStackedLayout();
  const [isPickingLanguage, setIsPickingLanguage] = useState(false);
  // Counting the words of a long text must not delay typing.
  const deferredText = useDeferredValue(scan.text);
  const wordCount = useMemo(() => countWords(deferredText), [deferredText]);

  const language =
    scan.sourceLang === null ? t('text.unknownLanguage') : getLanguageName(t, scan.sourceLang);
  const isDetected = scan.sourceLang !== null && !scan.isSourceLangManual;
  const details = [isDetected && t('text.detected'), t('text.wordCount', { count: wordCount })];

  return (
    <View style={styles.header}>
      {scan.imagePath !== null && (
        <Touchable aria-label={t('photo.open')} onPress={() => openScanTool(scan.id, 'photo')}>
          <Thumbnail
            uri={fileStore.resolveUri(scan.imagePath)}
            source="photo"
            fallbackIcon={FileText}
          />
        </Touchable>
      )}
      <Touchable
        accessibilityHint={t('text.changeLanguage')}
        onPress={() => setIsPickingLanguage(true)}
        style={[styles.language, !isStacked && styles.fill]}
      >
        <View style={styles.languageName}>
          <Typography variant="rowTitle" style={styles.shrink}>
            {language}
          </Typography>
          <Icon icon={ChevronDown} size={16} color="textSecondary" />
        </View>
        <Typography variant="caption" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Typography>
      </Touchable>
      <Button
        variant="mutedPill"
        icon={Plus}
        label={t('text.addPage')}
        onPress={() => openCapture({ purpose: 'add-page', kind: 'text', scanId: scan.id })}
      />
      {isPickingLanguage && (
        <SourceLanguageSheet
          selectedLanguage={scan.sourceLang}
          onSelect={(sourceLang) =>
            updateScan((current) => ({ ...current, sourceLang, isSourceLangManual: true }))
          }
          onClose={() => setIsPickingLanguage(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  language: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
  fill: { flex: 1 },
  languageName: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrink: { flexShrink: 1 },
});
