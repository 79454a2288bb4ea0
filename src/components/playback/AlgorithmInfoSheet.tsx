import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';
import type { AlgorithmInfo } from '@text/algorithmInfo';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Heading } from '../common/Heading';
import { ModalCard } from '../common/ModalCard';
import { PillButton } from '../common/PillButton';

interface Props {
  info: AlgorithmInfo | AlgorithmInfo[];
  onClose(): void;
}

export function AlgorithmInfoSheet({ info, onClose }: Props) {
  const { colors } = useAppTheme();
  return (
    <ModalCard
      isSheet
      onDismiss={onClose}
      footer={<PillButton kind="tonal" label="Got it" onPress={onClose} />}
    >
      {[info].flat().map(({ name, idea, pseudocode, guarantee, isLimitation }, index) => (
        <View key={name} style={[styles.section, index > 0 && styles.laterSection]}>
          <Heading>{name}</Heading>
          <AppText variant="bodyLarge" color="onSurfaceVariant">
            {idea}
          </AppText>
          <ScrollView
            horizontal
            alwaysBounceHorizontal={false}
            style={[styles.code, { backgroundColor: colors.surfaceVariant }]}
          >
            <AppText variant="bodySmall" isMonospace scaleLimit="dense" style={styles.codeText}>
              {pseudocode.join('\n')}
            </AppText>
          </ScrollView>
          <Badge
            label={guarantee}
            tone={isLimitation ? 'accent' : 'success'}
            icon={isLimitation ? 'alert-outline' : 'check'}
          />
        </View>
      ))}
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'flex-start', gap: SPACING.md },
  laterSection: { marginTop: SPACING.lg },
  code: { alignSelf: 'stretch', borderRadius: RADIUS.control },
  codeText: { padding: SPACING.md, lineHeight: 22 },
});
