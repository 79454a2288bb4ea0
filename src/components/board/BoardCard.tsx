import { Canvas, Group } from '@shopify/react-native-skia';
import { type PropsWithChildren, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Card } from '../common/Card';

export const getBoardPadding = (boardWidth: number) => Math.round(4 + boardWidth / 90);

type Props = PropsWithChildren<{
  mazeSize: number;
  label: string;
  /** Leaves out the card, for a board that is already on one. */
  isFrameless?: boolean;
  isHidden?: boolean;
}>;

/**
 * The largest square canvas that fits its parent. `children` are Skia elements in cell units.
 * They render in Skia's own React tree, which has none of the app's contexts.
 */
export function BoardCard({ mazeSize, label, isFrameless, isHidden, children }: Props) {
  const [width, setWidth] = useState(0);
  const padding = isFrameless ? 0 : getBoardPadding(width);
  const scale = Math.max(width - 2 * padding, 0) / mazeSize;
  const origin = padding + scale / 2;
  const Frame = isFrameless ? View : Card;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report an empty layout.
    if (layout.width > 0) setWidth(Math.floor(Math.min(layout.width, layout.height)));
  }

  return (
    <View
      testID="board"
      accessible
      role="img"
      aria-label={label}
      style={styles.area}
      onLayout={handleLayout}
    >
      {width > 0 && (
        <Frame style={styles.frame}>
          <Canvas testID="canvas" style={{ width, height: width, opacity: isHidden ? 0 : 1 }}>
            <Group transform={[{ translateX: origin }, { translateY: origin }, { scale }]}>
              {children}
            </Group>
          </Canvas>
        </Frame>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the canvas has no effect on the measured area.
  frame: { position: 'absolute', overflow: 'hidden' },
});
