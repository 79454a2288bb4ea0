import { StyleSheet, View } from 'react-native';

import { SPACING } from '@styles/spacing';

import { PillButton, type PillButtonProps } from './PillButton';

interface Props {
  secondary: PillButtonProps;
  primary: PillButtonProps;
}

/** Two buttons side by side, or stacked when their labels need more width. */
export function ButtonPair({ secondary, primary }: Props) {
  return (
    <View style={styles.row}>
      <PillButton kind="outlined" {...secondary} style={styles.button} />
      <PillButton {...primary} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '46%' },
});
