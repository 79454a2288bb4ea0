import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@styles/spacing';
import type { Caption } from '@text/solverCaptions';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function CaptionCard({ title, detail, children }: PropsWithChildren<Caption>) {
  return (
    <Card style={styles.card}>
      <AppText variant="titleSmall" isDense>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isDense>
        {detail}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 14, paddingVertical: SPACING.md } });
