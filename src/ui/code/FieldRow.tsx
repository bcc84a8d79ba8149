import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/components/Icon';
import { IconButton } from '@/ui/components/IconButton';
import { Touchable } from '@/ui/components/Touchable';
import { Typography } from '@/ui/components/Typography';
import { sizes, spacing } from '@/ui/theme';

interface FieldRowProps {
  label: string;
  value: string;
  onOpen?: () => void;
}

const SECRET_MASK = '••••••••';

/** The value is beside its label, or under it if it is too long. */
function FieldText({ label, value }: FieldRowProps): ReactElement {
  return (
    <View accessible style={styles.text}>
      <Typography variant="secondary" color="textSecondary">
        {label}
      </Typography>
      <Typography variant="rowTitle" style={styles.value}>
        {value}
      </Typography>
    </View>
  );
}

export function FieldRow({ label, value, onOpen }: FieldRowProps): ReactElement {
  const text = <FieldText label={label} value={value} />;
  if (onOpen === undefined) return <View style={styles.row}>{text}</View>;
  return (
    <Touchable role="link" aria-label={`${label}, ${value}`} onPress={onOpen} style={styles.row}>
      {text}
      <Icon icon={ArrowUpRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

export function SecretFieldRow({ label, value }: FieldRowProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={[styles.row, styles.secretRow]}>
      <FieldText label={label} value={isRevealed ? value : SECRET_MASK} />
      <IconButton
        icon={isRevealed ? EyeOff : Eye}
        label={t(isRevealed ? 'code.hideSecret' : 'code.showSecret', {
          label: label.toLowerCase(),
        })}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
  },
  secretRow: { gap: 0, paddingRight: spacing.xs },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { flexShrink: 1, maxWidth: '100%' },
});
