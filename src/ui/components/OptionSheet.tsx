import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook, sizes, spacing } from '@/ui/theme';

import { BottomSheet } from './BottomSheet';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Panel } from './Panel';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  /** Shows what the choice is about, before the title. */
  subject?: ReactNode;
  options: SheetOption<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** Picks one value and closes. `children` follow the options. */
export function OptionSheet<Value extends string | number>({
  title,
  subject,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: PropsWithChildren<OptionSheetProps<Value>>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <BottomSheet onClose={onClose}>
      <View style={styles.header}>
        {subject}
        <Typography role="heading" variant="heading" style={styles.fill}>
          {title}
        </Typography>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      {options.length > 0 && (
        <Panel variant="muted">
          {options.map(({ value, label, detail, leading }) => (
            <Touchable
              key={value}
              role="radio"
              aria-checked={value === selectedValue}
              onPress={() => selectValue(value)}
              style={[styles.option, value === selectedValue && styles.selected]}
            >
              {leading}
              <View style={styles.fill}>
                <Typography variant="rowTitle">{label}</Typography>
                {detail ? (
                  <Typography variant="caption" color="textSecondary">
                    {detail}
                  </Typography>
                ) : null}
              </View>
              {value === selectedValue && <Icon icon={Check} />}
            </Touchable>
          ))}
        </Panel>
      )}
      {children}
    </BottomSheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginRight: -spacing.sm,
    marginVertical: -spacing.xs,
  },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  selected: { backgroundColor: palette.accentSubtle },
  fill: { flex: 1 },
}));
