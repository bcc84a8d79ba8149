import { MAX_TEXT_LENGTH } from '@siskin/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Scissors from 'lucide-react-native/icons/scissors';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import type { TextScan } from '@/core/scans/scanSchema';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { usePdfWriter } from '@/hooks/usePdfWriter';
import type { RequestState } from '@/hooks/useServiceRequest';
import { useSettings } from '@/hooks/useSettings';
import { useTranslationJob } from '@/hooks/useTranslationJob';
import { getLanguageName } from '@/i18n/languageNames';
import type { ButtonProps } from '@/ui/components/Button';
import { Notice } from '@/ui/components/Notice';
import { Page } from '@/ui/components/Page';
import { Panel } from '@/ui/components/Panel';
import { useSystemActions } from '@/ui/components/useSystemActions';
import { openScanTool } from '@/ui/navigation';
import { useSaveButton } from '@/ui/scan/useSaveButton';

import { AddedPageStatus } from './AddedPageStatus';
import { DocumentHeader } from './DocumentHeader';
import { SourceEditor } from './SourceEditor';
import { TargetLanguageSheet } from './TargetLanguageSheet';
import { TranslationPanel } from './TranslationPanel';

function usePdfButton(scan: TextScan): ButtonProps {
  const { t } = useTranslation();
  const writePdf = usePdfWriter(scan);
  const { runAction, isRunning } = useExclusiveAction();

  async function saveAndPreview(): Promise<void> {
    const language = getLanguageName(t, scan.translation?.targetLang ?? '');
    await writePdf({
      fallbackName: t('pdf.fallbackName'),
      translationHeading: t('pdf.translationHeading', { language }),
    });
    openScanTool(scan.id, 'pdf');
  }

  return {
    icon: FileText,
    label: t('text.savePdf'),
    isBusy: isRunning,
    isDisabled: scan.text.trim() === '',
    onPress: () => runAction(saveAndPreview),
  };
}

export function DocumentPage({
  scan,
  pageRequest,
}: {
  scan: TextScan;
  pageRequest: RequestState;
}): ReactElement {
  const { t } = useTranslation();
  const { translateTo } = useSettings();
  const { requestConfirmation } = useSystemActions();
  const translationJob = useTranslationJob(scan);
  const pdfButton = usePdfButton(scan);
  const saveButton = useSaveButton(scan.id);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isPickingTarget, setIsPickingTarget] = useState(false);

  // The translation appears below the text, which can be many screens long.
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isTranslating = translationJob.progress !== null;
  useEffect(() => {
    if (isTranslating) requestAnimationFrame(() => scrollRef.current?.scrollToEnd());
  }, [isTranslating]);

  async function translateInto(targetLang: string): Promise<void> {
    const mayReplace =
      !scan.translation?.isEdited ||
      (await requestConfirmation({
        title: t('translation.replaceTitle'),
        message: t('translation.replaceMessage'),
        confirmLabel: t('translation.replace'),
      }));
    if (mayReplace) translationJob.startTranslation(targetLang);
  }

  // The return key of a multi-line field adds a line, so the keyboard needs its own button.
  const doneButton = { label: t('text.hideKeyboard'), onPress: Keyboard.dismiss };

  return (
    <>
      <Page
        scrollRef={scrollRef}
        actions={{ secondary: pdfButton, primary: isKeyboardVisible ? doneButton : saveButton }}
      >
        {scan.truncated && (
          <Notice
            icon={Scissors}
            tone="warning"
            message={t('text.truncated', { limit: MAX_TEXT_LENGTH })}
          />
        )}
        <AddedPageStatus scan={scan} request={pageRequest} />
        <Panel>
          <DocumentHeader scan={scan} />
          <SourceEditor scan={scan} onTranslate={() => setIsPickingTarget(true)} />
        </Panel>
        <TranslationPanel
          scan={scan}
          job={translationJob}
          onPickLanguage={() => setIsPickingTarget(true)}
          onTranslate={translateInto}
        />
      </Page>
      {isPickingTarget && (
        <TargetLanguageSheet
          sourceLang={scan.sourceLang}
          selectedLanguage={scan.translation?.targetLang ?? translateTo}
          onSelect={translateInto}
          onClose={() => setIsPickingTarget(false)}
        />
      )}
    </>
  );
}
