import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

import { AppText } from './AppText';
import { contentColumnStyle } from './ScrollContent';
import { TextButton } from './TextButton';

interface Props {
  message: string;
  /** The toast library keeps a dismissed toast mounted off screen. */
  isVisible: boolean;
  onUndo?(): void;
}

export function ToastCard({ message, isVisible, onUndo }: Props) {
  const { colors } = useAppTheme();
  // Without a button, the toast lets touches through to the board and the arrow pad.
  const pointerEvents = isVisible && onUndo ? 'auto' : 'none';
  return (
    <View aria-hidden={!isVisible} style={[contentColumnStyle, { pointerEvents }]}>
      <View style={[styles.card, { backgroundColor: colors.inverseSurface }]}>
        <AppText
          role="alert"
          variant="bodyLarge"
          color="inverseOnSurface"
          scaleLimit="dense"
          style={styles.message}
        >
          {message}
        </AppText>
        {onUndo && <TextButton label="Undo" color="inversePrimary" onPress={onUndo} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.md },
});
