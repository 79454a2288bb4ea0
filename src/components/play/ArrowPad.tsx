import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { HOLD_DELAY_MS, type MoveController } from '@hooks/play/moveController';
import { useWindowLayout } from '@hooks/useWindowLayout';
import type { Direction } from '@maze';
import { RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';
import { DIRECTION_LABELS } from '@text/labels';

import { AppIcon, type IconName } from '../common/AppIcon';
import { Touchable } from '../common/Touchable';

const ICONS: Record<Direction, IconName> = {
  U: 'chevron-up',
  R: 'chevron-right',
  D: 'chevron-down',
  L: 'chevron-left',
};

const CROSS_ROWS: Direction[][] = [['U'], ['L', 'D', 'R']];
const COMPACT_ROWS: Direction[][] = [['L', 'U', 'D', 'R']];

export const getArrowPadHeight = (isCompact: boolean) => (isCompact ? 48 : 120);

export const ArrowPad = memo(function ArrowPad({ controller }: { controller: MoveController }) {
  const { colors } = useAppTheme();
  const { isCompact } = useWindowLayout();
  // Releasing a tap must not stop the auto-move of "Run to the next fork".
  const isHoldingRef = useRef(false);

  function startHold(direction: Direction): void {
    isHoldingRef.current = true;
    controller.startAutoMove(direction);
  }

  function endHold(): void {
    if (isHoldingRef.current) controller.stopAutoMove();
    isHoldingRef.current = false;
  }

  return (
    <View style={styles.pad}>
      <View style={{ gap: SPACING.sm, height: getArrowPadHeight(isCompact) }}>
        {(isCompact ? COMPACT_ROWS : CROSS_ROWS).map((directions, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {directions.map(direction => (
              <Touchable
                key={direction}
                label={`Move ${DIRECTION_LABELS[direction]}`}
                delayLongPress={HOLD_DELAY_MS}
                style={[styles.button, { backgroundColor: colors.primaryContainer }]}
                onPress={() => controller.requestMove(direction)}
                onLongPress={() => startHold(direction)}
                onPressOut={endHold}
              >
                <AppIcon name={ICONS[direction]} color="onPrimaryContainer" size={30} />
              </Touchable>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { flex: 1, justifyContent: 'center' },
  row: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  button: {
    width: 80,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
