import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useWindowLayout } from '@hooks/useWindowLayout';
import { createLogoSvg } from '@styles/logo';
import { SPACING } from '@styles/spacing';

import { AppText } from '../common/AppText';

const LOGO_SVG = createLogoSvg();

export function HomeHeader() {
  const { isCompact } = useWindowLayout();
  const logoWidth = isCompact ? 64 : 104;
  return (
    <View style={[styles.header, !isCompact && styles.spacious]}>
      <View aria-hidden>
        <SvgXml xml={LOGO_SVG} width={logoWidth} height={logoWidth} />
      </View>
      <AppText
        role="heading"
        variant={isCompact ? 'headlineMedium' : 'displaySmall'}
        scaleLimit="dense"
        style={styles.name}
      >
        Mazeline
      </AppText>
      <AppText variant="bodyLarge" color="onSurfaceVariant" isCentered scaleLimit="dense">
        Play a maze. Watch it solved.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  spacious: { paddingTop: 40, paddingBottom: SPACING.lg },
  name: { marginTop: 6 },
});
