import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppBar } from '@components/common/AppBar';
import { ConfirmDialog } from '@components/common/ConfirmDialog';
import { EmptyState } from '@components/common/EmptyState';
import { PillButton } from '@components/common/PillButton';
import { Screen } from '@components/common/Screen';
import { contentColumnStyle } from '@components/common/ScrollContent';
import { createOptions, SegmentedControl } from '@components/common/SegmentedControl';
import { TextButton } from '@components/common/TextButton';
import { HistoryRow } from '@components/history/HistoryRow';
import type { Game } from '@game/types';
import type { ScreenProps } from '@navigation/types';
import { useAppDispatch, useAppSelector } from '@state/hooks';
import { deleteGame } from '@state/slices/historySlice';
import { clearHistory } from '@state/thunks/storageThunks';
import { SPACING } from '@styles/spacing';
import { formatCount } from '@text/format';

const FILTER_LABELS = { all: 'All', completed: 'Completed', abandoned: 'Abandoned' };
const FILTER_OPTIONS = createOptions(FILTER_LABELS);
type Filter = keyof typeof FILTER_LABELS;

const EMPTY_TEXTS: Record<Filter, { title: string; message: string }> = {
  all: { title: 'No games yet', message: 'Your games will show up here, ready to replay.' },
  completed: { title: 'No completed games', message: 'Reach the exit of a maze to see it here.' },
  abandoned: {
    title: 'No abandoned games',
    message: 'Games that you restart or replace before the exit show up here.',
  },
};

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const games = useAppSelector(state => state.history.games);
  const [filter, setFilter] = useState<Filter>('all');
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const hasGames = games.length > 0;
  const visibleGames = games.filter(game => filter === 'all' || game.status === filter);

  const handleOpen = useCallback(
    (game: Game) => navigation.navigate('Replay', { game }),
    [navigation]
  );
  const handleDelete = useCallback((game: Game) => dispatch(deleteGame(game.id)), [dispatch]);

  function handleClear(): void {
    dispatch(clearHistory());
    setIsConfirmingClear(false);
  }

  return (
    <Screen
      appBar={
        <AppBar title="History">
          {hasGames && (
            <TextButton
              label="Clear all"
              color="onAppBar"
              onPress={() => setIsConfirmingClear(true)}
            />
          )}
        </AppBar>
      }
    >
      {hasGames && (
        <View style={[contentColumnStyle, styles.filters]}>
          <SegmentedControl
            label="Filter"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      {visibleGames.length > 0 ? (
        <FlatList
          // A new filter starts at the top of its list.
          key={filter}
          data={visibleGames}
          keyExtractor={game => game.id}
          renderItem={({ item }) => (
            <HistoryRow game={item} onOpen={handleOpen} onDelete={handleDelete} />
          )}
          initialNumToRender={8}
          windowSize={5}
          // The list runs on under the home indicator, and its last row scrolls clear of Undo.
          style={{ marginBottom: -insets.bottom }}
          contentContainerStyle={[
            contentColumnStyle,
            styles.list,
            { paddingBottom: insets.bottom + 76 },
          ]}
        />
      ) : (
        <EmptyState {...EMPTY_TEXTS[hasGames ? filter : 'all']}>
          <PillButton label="New Maze" icon="plus" onPress={() => navigation.navigate('NewMaze')} />
        </EmptyState>
      )}
      {isConfirmingClear && (
        <ConfirmDialog
          title="Clear all games?"
          message={`${formatCount(games.length, 'game')} will be deleted for good. Your best records and daily streak are kept.`}
          cancelLabel="Cancel"
          confirmLabel="Clear all"
          isDestructive
          onCancel={() => setIsConfirmingClear(false)}
          onConfirm={handleClear}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  list: { gap: SPACING.md, paddingTop: SPACING.xs },
});
