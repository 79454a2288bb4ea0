import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { MazeIllustration } from '@components/board/MazeIllustration';
import { AppText } from '@components/common/AppText';
import { ButtonPair } from '@components/common/ButtonPair';
import { Card } from '@components/common/Card';
import { PillButton } from '@components/common/PillButton';
import { Screen } from '@components/common/Screen';
import { ScrollContent } from '@components/common/ScrollContent';
import { TextButton } from '@components/common/TextButton';
import { PageIndicator } from '@components/howToPlay/PageIndicator';
import { useAnnouncement } from '@hooks/useScreenReader';
import { useWindowLayout } from '@hooks/useWindowLayout';
import type { ScreenProps } from '@navigation/types';
import { SPACING } from '@styles/spacing';

const PAGES = [
  {
    title: 'Swipe to move',
    message: 'Each swipe is one step. Hold to keep going. Reach the ring to finish.',
    illustration: { moves: 'DDDDRR' },
  },
  {
    title: 'Hints and records',
    message: 'Stuck? Hint shows the next five steps. Finish without hints to set a best time.',
    illustration: { moves: 'DDDDRRRR', hasHint: true },
  },
  {
    title: 'Watch and share',
    message: 'See four solvers explore any maze, then send its code to challenge a friend.',
    illustration: { moves: 'DDDDRRRRUURRUULLRRDDDDDD', hasTint: true },
  },
];

export function HowToPlayScreen({ navigation }: ScreenProps<'HowToPlay'>) {
  const { isCompact } = useWindowLayout();
  const [pageIndex, setPageIndex] = useState(0);
  const { title, message, illustration } = PAGES[pageIndex];
  useAnnouncement(`${title}. ${message}`);

  const changePage = (offset: number) =>
    setPageIndex(index => Math.max(0, Math.min(index + offset, PAGES.length - 1)));
  const swipeGesture = usePanGesture({
    testID: 'page-gesture',
    disableReanimated: true,
    activeOffsetX: [-16, 16],
    onDeactivate: ({ canceled, translationX }) => {
      if (!canceled) changePage(-Math.sign(translationX));
    },
  });

  const forwardButton =
    pageIndex < PAGES.length - 1
      ? { label: 'Next', onPress: () => changePage(1) }
      : { label: 'Done', onPress: () => navigation.goBack() };

  return (
    <Screen
      footer={
        pageIndex === 0 ? (
          <PillButton {...forwardButton} />
        ) : (
          <ButtonPair
            secondary={{ label: 'Back', onPress: () => changePage(-1) }}
            primary={forwardButton}
          />
        )
      }
    >
      <View style={styles.skipRow}>
        <TextButton label="Skip" onPress={() => navigation.goBack()} />
      </View>
      <ScrollContent isCentered>
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <Card collapsable={false} style={styles.card}>
            <MazeIllustration {...illustration} width={isCompact ? 168 : 240} />
            <AppText role="heading" variant="headlineMedium" isCentered scaleLimit="dense">
              {title}
            </AppText>
            <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered>
              {message}
            </AppText>
          </Card>
        </GestureDetector>
        <PageIndicator pageIndex={pageIndex} pageCount={PAGES.length} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skipRow: { alignItems: 'flex-end', paddingTop: SPACING.xs, paddingRight: SPACING.xs },
  card: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
});
