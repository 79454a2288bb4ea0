import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@hooks/useWindowLayout';
import { SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

import { AppText } from './AppText';
import { Heading } from './Heading';
import { ScrollContent } from './ScrollContent';
import { MazeIllustration } from '../board/MazeIllustration';

type Props = PropsWithChildren<{ title: string; message: string }>;

/** Fills the screen when it has nothing to show. `children` are the buttons that lead on. */
export function EmptyState({ title, message, children }: Props) {
  const { colors } = useAppTheme();
  const { isCompact } = useWindowLayout();
  return (
    <ScrollContent isCentered>
      <View style={styles.content}>
        <View style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
          <MazeIllustration width={isCompact ? 88 : 120} wallColor={colors.primary} />
        </View>
        <Heading isCentered>{title}</Heading>
        <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered style={styles.message}>
          {message}
        </AppText>
        <View style={styles.actions}>{children}</View>
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: 280,
    paddingBottom: 40,
  },
  tile: { marginBottom: SPACING.sm, padding: 14, borderRadius: 28 },
  message: { maxWidth: 244 },
  actions: { minWidth: 216, marginTop: SPACING.md },
});
