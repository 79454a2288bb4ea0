import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '@hooks/useWindowLayout';
import { useAppSelector } from '@state/hooks';
import { SPACING } from '@styles/spacing';

import { AppIcon } from '../common/AppIcon';
import { AppText } from '../common/AppText';

export const getSwipeTipHeight = (isCompact: boolean) => (isCompact ? 26 : 64);

export const SwipeTip = memo(function SwipeTip() {
  const { isCompact } = useWindowLayout();
  const isAutoMoveOnSwipe = useAppSelector(state => state.settings.autoMoveOnSwipe);
  return (
    <View style={styles.tip}>
      {!isCompact && <AppIcon name="gesture-swipe-horizontal" color="outline" size={32} />}
      <AppText color="onSurfaceVariant" isCentered scaleLimit="fixed">
        {isAutoMoveOnSwipe
          ? 'Swipe to run to the next fork.'
          : 'Swipe anywhere. Hold to keep moving.'}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  tip: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
