import { StyleSheet, View } from 'react-native';

import { PillButton } from '@components/common/PillButton';
import { RoundButton } from '@components/common/RoundButton';
import { Screen } from '@components/common/Screen';
import { ScrollContent } from '@components/common/ScrollContent';
import { DailyCard } from '@components/home/DailyCard';
import { HomeHeader } from '@components/home/HomeHeader';
import { ResumeCard } from '@components/home/ResumeCard';
import { useWindowLayout } from '@hooks/useWindowLayout';
import type { ScreenProps } from '@navigation/types';
import { SPACING } from '@styles/spacing';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { isCompact } = useWindowLayout();
  return (
    <Screen
      footer={
        <>
          <PillButton label="New Maze" icon="plus" onPress={() => navigation.navigate('NewMaze')} />
          <PillButton
            label="Import Code"
            icon="tray-arrow-down"
            kind="outlined"
            onPress={() => navigation.navigate('Import')}
          />
          <PillButton
            label="History"
            icon="history"
            kind="outlined"
            onPress={() => navigation.navigate('History')}
          />
        </>
      }
    >
      <ScrollContent>
        <HomeHeader />
        <View style={styles.actions}>
          <RoundButton
            label="How to play"
            icon="help-circle-outline"
            color="onSurfaceVariant"
            diameter={44}
            onPress={() => navigation.navigate('HowToPlay')}
          />
          <RoundButton
            label="Settings"
            icon="cog-outline"
            color="onSurfaceVariant"
            diameter={44}
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
        <ResumeCard />
        <DailyCard />
        {!isCompact && <View style={styles.spacer} />}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  spacer: { flexGrow: 0.5 },
  actions: { position: 'absolute', top: SPACING.xs, right: 6, flexDirection: 'row' },
});
