import { StyleSheet, View } from 'react-native';

import { countVisitedCells, type SolverRun } from '@maze';

import { Stat } from '../common/Stat';

interface Props {
  run: SolverRun;
  frameIndex: number;
  isVertical: boolean;
}

export function RunCounters({ run, frameIndex, isVertical }: Props) {
  const frameCount = run.visitedOrder.length;
  return (
    <View style={isVertical ? styles.column : styles.row}>
      <Stat label="Visited" value={countVisitedCells(run, frameIndex)} />
      <Stat label="Path length" value={frameIndex === frameCount ? run.pathLength : '–'} />
      <Stat label="Frame" value={`${frameIndex}/${frameCount}`} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { width: 108 }, row: { flexDirection: 'row' } });
