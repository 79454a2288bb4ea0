import { StyleSheet } from 'react-native';

import type { Route } from '@game/route';
import type { Maze } from '@maze';

import { getBoardPadding } from './BoardCard';
import { MazeSvg } from './MazeSvg';
import { Card } from '../common/Card';

interface Props {
  maze: Maze;
  route?: Route | null;
  width: number;
  label: string;
}

/** A still maze on a card. */
export function MazePreview({ maze, route, width, label }: Props) {
  const padding = getBoardPadding(width);
  return (
    <Card accessible role="img" aria-label={label} style={[styles.card, { padding }]}>
      <MazeSvg maze={maze} route={route} width={width - 2 * padding} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignSelf: 'center' } });
