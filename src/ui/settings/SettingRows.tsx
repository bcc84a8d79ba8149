import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { Icon } from '@/ui/components/Icon';
import { Touchable } from '@/ui/components/Touchable';
import { Typography } from '@/ui/components/Typography';
import { spacing, usePalette, type ColorName } from '@/ui/theme';

interface RowContent {
  icon?: LucideIcon;
  title: string;
  note?: string;
  value?: string;
  color?: ColorName;
}

function RowText({ icon, title, note, value, color }: RowContent): ReactElement {
  return (
    <>
      {icon && <Icon icon={icon} color={color} />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <Typography variant="rowTitle" color={color} style={styles.shrink}>
            {title}
          </Typography>
          {value !== undefined && (
            <Typography variant="secondary" color="textSecondary">
              {value}
            </Typography>
          )}
        </View>
        {note !== undefined && (
          <Typography variant="caption" color="textSecondary">
            {note}
          </Typography>
        )}
      </View>
    </>
  );
}

export function InfoRow(content: RowContent): ReactElement {
  return (
    <View accessible style={styles.row}>
      <RowText {...content} />
    </View>
  );
}

export function ActionRow({
  onPress,
  ...content
}: RowContent & { onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowText {...content} />
      {content.color !== 'danger' && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <RowText {...content} />
      <Switch
        aria-label={content.title}
        value={isOn}
        onValueChange={onChange}
        trackColor={{ false: palette.controlBorder, true: palette.primary }}
        thumbColor={palette.onPrimary}
        ios_backgroundColor={palette.controlBorder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrink: { flexShrink: 1 },
});
