import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@styles/spacing';
import { useAppTheme } from '@styles/themes';

import type { IconName } from './AppIcon';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

type Props = PropsWithChildren<{
  title: string;
  /** Shown beside the title, or below it on a narrow screen. */
  badge?: ReactNode;
  hasBackButton?: boolean;
}>;

/** `children` are the actions at the end of the bar. */
export function AppBar({ title, badge, hasBackButton = true, children }: Props) {
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: colors.appBar,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={frameStyle}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        {hasBackButton && (
          <AppBarAction label="Back" icon="arrow-left" onPress={() => navigation.goBack()} />
        )}
        <View style={[styles.titleArea, !hasBackButton && styles.leadingTitle]}>
          <AppText
            role="heading"
            variant="titleLarge"
            color="onAppBar"
            scaleLimit="dense"
            style={styles.title}
          >
            {title}
          </AppText>
          {badge}
        </View>
        {children}
      </View>
    </View>
  );
}

export function AppBarAction(props: { label: string; icon: IconName; onPress(): void }) {
  return <RoundButton {...props} color="onAppBar" diameter={44} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: 6 },
  titleArea: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flexShrink: 1 },
  leadingTitle: { paddingLeft: 10 },
});
