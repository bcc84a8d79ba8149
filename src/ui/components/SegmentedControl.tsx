import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, radii, spacing } from '@/ui/theme';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Typography
              variant={isSelected ? 'badge' : 'caption'}
              color={isSelected ? 'textPrimary' : 'textSecondary'}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  track: {
    flexDirection: 'row',
    maxWidth: '100%',
    padding: 2,
    borderRadius: radii.control,
    backgroundColor: palette.divider,
  },
  segment: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.control - 2,
  },
  selected: { backgroundColor: palette.surface },
}));
