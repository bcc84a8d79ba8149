import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/ui/components/Badge';
import { createStylesHook, radii, spacing } from '@/ui/theme';

/** Alternating bars and spaces, in modules. */
const STRIPE_WIDTHS = [...'11112312122222111131141231111111321311111421321122141111'].map(Number);
const MODULE_WIDTH = 2;
const EXAMPLE_DIGITS = '9 521234 567899';

/** Shows where a barcode's number is printed. */
export function BarcodeIllustration(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.card}>
      <View style={styles.stripes}>
        {STRIPE_WIDTHS.map((moduleCount, index) => (
          <View
            key={index}
            style={[index % 2 === 0 && styles.bar, { width: moduleCount * MODULE_WIDTH }]}
          />
        ))}
      </View>
      <Badge isLarge text={EXAMPLE_DIGITS} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: palette.surfaceMuted,
  },
  stripes: { flexDirection: 'row', height: 56 },
  bar: { backgroundColor: palette.textSecondary },
}));
