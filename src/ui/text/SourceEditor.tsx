import { MAX_TEXT_LENGTH } from '@siskin/contract';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Languages from 'lucide-react-native/icons/languages';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TextScan } from '@/core/scans/scanSchema';
import { appendText, insertText, setText, type TextSelection } from '@/core/text/textDocument';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useScanUpdater } from '@/hooks/useScan';
import { Button } from '@/ui/components/Button';
import { useSystemActions } from '@/ui/components/useSystemActions';
import { createStylesHook } from '@/ui/theme';

import { TextArea } from './TextArea';

/** The text with its tools. They are above it, so that a long text does not push them away. */
export function SourceEditor({
  scan,
  onTranslate,
}: {
  scan: TextScan;
  onTranslate: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateScan = useScanUpdater(scan);
  const { copyText, readClipboard } = useSystemActions();
  const { runAction } = useExclusiveAction();
  const selectionRef = useRef<TextSelection | null>(null);
  const isFocusedRef = useRef(false);
  const isBlank = scan.text.trim() === '';

  /** Pastes at the cursor, or as a new paragraph if the user has not placed one. */
  async function pasteText(): Promise<void> {
    const selection = selectionRef.current;
    const text = await readClipboard();
    if (text === null) return;
    updateScan((current) =>
      selection ? insertText(current, selection, text) : appendText(current, text),
    );
    if (selection) {
      const caret = selection.start + text.length;
      selectionRef.current = { start: caret, end: caret };
    }
  }

  return (
    <>
      <View style={styles.toolbar}>
        <Button
          variant="plain"
          icon={Copy}
          label={t('common.copy')}
          isDisabled={isBlank}
          onPress={() => copyText(scan.text)}
          style={styles.tool}
        />
        <Button
          variant="plain"
          icon={ClipboardPaste}
          label={t('text.paste')}
          onPress={() => runAction(pasteText)}
          style={styles.tool}
        />
        <Button
          variant="plain"
          icon={Languages}
          label={t('text.translate')}
          isDisabled={isBlank}
          onPress={onTranslate}
          style={styles.tool}
        />
      </View>
      <TextArea
        aria-label={t('text.editorLabel')}
        placeholder={t('text.editorPlaceholder')}
        maxLength={MAX_TEXT_LENGTH}
        value={scan.text}
        onChangeText={(text) => updateScan((current) => setText(current, text))}
        onFocus={() => (isFocusedRef.current = true)}
        // Setting `value` also reports a selection, which is not the user's.
        onSelectionChange={({ nativeEvent }) => {
          if (isFocusedRef.current) selectionRef.current = nativeEvent.selection;
        }}
        onBlur={() => (isFocusedRef.current = false)}
      />
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  tool: { flexGrow: 1 },
}));
