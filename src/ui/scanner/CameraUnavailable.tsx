import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/ui/components/Button';
import { StatusMessage } from '@/ui/components/StatusMessage';
import { contentColumn, spacing } from '@/ui/theme';

interface CameraUnavailableProps {
  reason: 'undetermined' | 'denied' | 'failed';
  onResolve: () => void;
  onChoosePhoto: () => void;
  isChoosingPhoto: boolean;
  /** The mode's way to scan without any photo. */
  manualEntry: ButtonProps | undefined;
}

export function CameraUnavailable(props: CameraUnavailableProps): ReactElement {
  const { reason, onResolve, onChoosePhoto, isChoosingPhoto, manualEntry } = props;
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusMessage
        icon={reason === 'undetermined' ? Camera : CameraOff}
        title={t(`scanner.access.${reason}.title`)}
        message={t(`scanner.access.${reason}.message`)}
      >
        <Button
          variant="primary"
          label={t(`scanner.access.${reason}.action`)}
          onPress={onResolve}
        />
        <Button
          icon={ImageIcon}
          label={t('scanner.choosePhoto')}
          isBusy={isChoosingPhoto}
          onPress={onChoosePhoto}
        />
        {manualEntry && <Button variant="plain" {...manualEntry} />}
      </StatusMessage>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    ...contentColumn,
    padding: spacing.lg,
  },
});
