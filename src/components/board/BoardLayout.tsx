import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@hooks/useWindowLayout';
import { SPACING } from '@styles/spacing';

import { contentColumnStyle } from '../common/ScrollContent';

interface Props {
  header?: ReactNode;
  board: ReactNode;
  /** The board's height beyond its width, when there is room for both. */
  extraBoardHeight?: number;
  /** Takes the remaining height. Its content never changes the size of the board. */
  details?: ReactNode;
  /** The height that `details` keeps when the board has to shrink. */
  minDetailsHeight?: number;
  controls: ReactNode;
}

/** Arranges a screen around a board: one column, or in landscape the board beside the rest. */
export function BoardLayout(props: Props) {
  const { header, board, extraBoardHeight = 0, details, minDetailsHeight = 0, controls } = props;
  const { contentWidth, gap, isLandscape } = useWindowLayout();
  const detailsArea = <View style={{ flexGrow: 1, flexBasis: minDetailsHeight }}>{details}</View>;

  if (isLandscape) {
    return (
      <View style={styles.row}>
        <View style={styles.wideBoard}>{board}</View>
        <View style={[styles.panel, { gap }]}>
          {header}
          {detailsArea}
          {controls}
        </View>
      </View>
    );
  }
  return (
    <View style={[contentColumnStyle, { flex: 1, gap, paddingVertical: gap }]}>
      {header}
      <View style={{ flexShrink: 1, flexBasis: contentWidth + extraBoardHeight }}>{board}</View>
      {detailsArea}
      {controls}
    </View>
  );
}

/** Scrolls the `details` of a `BoardLayout`. It extends sideways so as not to clip card shadows. */
export function ScrollingDetails({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: SPACING.xl, padding: SPACING.xl },
  wideBoard: { flex: 1 },
  panel: { width: '36%', minWidth: 300 },
  scroll: { flex: 1, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
