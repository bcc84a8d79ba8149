import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/ui/theme';

import { Button, type ButtonProps } from './Button';

export interface ButtonRowProps {
  secondary?: ButtonProps;
  primary?: ButtonProps;
}

/** Up to two buttons side by side. They wrap onto two lines when their labels do not fit. */
export function ButtonRow({ secondary, primary }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {secondary && <Button style={styles.secondary} {...secondary} />}
      {primary && <Button variant="primary" style={styles.primary} {...primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 3 },
});
