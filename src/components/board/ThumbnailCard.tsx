import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { useWindowLayout } from '@hooks/useWindowLayout';
import type { MazeSpec } from '@maze';
import { RADIUS } from '@styles/spacing';

import { MazeThumbnail } from './MazeThumbnail';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';

type Props = ComponentProps<typeof Touchable> & { spec: MazeSpec; moves?: string };

/** A pressable card with a thumbnail, followed by `children` in a row. */
export function ThumbnailCard({ spec, moves, children, ...touchableProps }: Props) {
  const { isCompact, gap } = useWindowLayout();
  return (
    <Card>
      <Touchable style={[styles.row, { gap, padding: gap }]} {...touchableProps}>
        <MazeThumbnail spec={spec} moves={moves} width={isCompact ? 56 : 68} />
        {children}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card },
});
