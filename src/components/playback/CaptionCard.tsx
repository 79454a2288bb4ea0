import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { useWindowLayout } from '@hooks/useWindowLayout';
import { SPACING } from '@styles/spacing';
import type { Caption } from '@text/caption';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function CaptionCard({ title, detail, children }: PropsWithChildren<Caption>) {
  const { isCompact } = useWindowLayout();
  return (
    <Card style={styles.card}>
      <AppText variant={isCompact ? 'labelMedium' : 'titleSmall'} scaleLimit="dense">
        {title}
      </AppText>
      <AppText
        variant={isCompact ? 'bodySmall' : 'bodyMedium'}
        color="onSurfaceVariant"
        scaleLimit="dense"
      >
        {detail}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 14, paddingVertical: SPACING.sm } });
