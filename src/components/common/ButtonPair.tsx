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
      <View style={styles.cell}>
        <PillButton kind="outlined" {...secondary} />
      </View>
      <View style={styles.cell}>
        <PillButton {...primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.sm },
  // On iOS a Paper button applies minWidth to an inner view, so a wrapper carries it.
  cell: { flexGrow: 1, minWidth: '46%' },
});
