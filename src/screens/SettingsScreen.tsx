import { StyleSheet } from 'react-native';

import { AppBar } from '@components/common/AppBar';
import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { Screen } from '@components/common/Screen';
import { ScrollContent } from '@components/common/ScrollContent';
import { Section } from '@components/common/Section';
import { createOptions, SegmentedControl } from '@components/common/SegmentedControl';
import { AlgorithmPicker } from '@components/newMaze/AlgorithmPicker';
import { SizeStepper } from '@components/newMaze/SizeStepper';
import { DialogRow } from '@components/settings/DialogRow';
import { LinkRow, SwitchRow } from '@components/settings/SettingsRows';
import type { ScreenProps } from '@navigation/types';
import { useAppDispatch, useAppSelector } from '@state/hooks';
import { selectSettings } from '@state/selectors';
import { changeSettings } from '@state/slices/settingsSlice';
import type { Settings, ThemeMode } from '@storage/settingsStorage';
import { SPACING } from '@styles/spacing';
import { formatSize } from '@text/format';
import { ALGORITHM_LABELS, SPEED_LABELS } from '@text/labels';

import appConfig from '../../app.json';

const SPEED_OPTIONS = createOptions(SPEED_LABELS);
const THEME_OPTIONS = createOptions<ThemeMode>({ system: 'System', light: 'Light', dark: 'Dark' });

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const applyChange = (change: Partial<Settings>) => dispatch(changeSettings(change));

  return (
    <Screen appBar={<AppBar title="Settings" />}>
      <ScrollContent>
        <Section title="Playing">
          <Card>
            <SwitchRow
              icon="vibrate"
              title="Vibration"
              isOn={settings.vibration}
              onChange={vibration => applyChange({ vibration })}
            />
            <SwitchRow
              icon="run-fast"
              title="Run to the next fork"
              description="One swipe follows the corridor"
              isOn={settings.autoMoveOnSwipe}
              onChange={autoMoveOnSwipe => applyChange({ autoMoveOnSwipe })}
            />
            <SwitchRow
              icon="gamepad"
              title="Arrow buttons"
              description="Tap instead of swiping"
              isOn={settings.arrowButtons}
              onChange={arrowButtons => applyChange({ arrowButtons })}
            />
          </Card>
        </Section>
        <Section title="Defaults">
          <Card>
            <DialogRow icon="grid" title="Size" value={formatSize(settings.defaultSize)}>
              <SizeStepper
                size={settings.defaultSize}
                onChange={defaultSize => applyChange({ defaultSize })}
              />
            </DialogRow>
            <DialogRow
              icon="source-branch"
              title="Algorithm"
              value={ALGORITHM_LABELS[settings.defaultAlgorithm]}
            >
              <AlgorithmPicker
                isList
                value={settings.defaultAlgorithm}
                onChange={defaultAlgorithm => applyChange({ defaultAlgorithm })}
              />
            </DialogRow>
            <DialogRow icon="speedometer" title="Solver speed" value={SPEED_LABELS[settings.speed]}>
              <SegmentedControl
                label="Solver speed"
                options={SPEED_OPTIONS}
                value={settings.speed}
                onChange={speed => applyChange({ speed })}
              />
            </DialogRow>
          </Card>
        </Section>
        <Section title="Appearance">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={theme => applyChange({ theme })}
          />
        </Section>
        <Section title="Help">
          <Card>
            <LinkRow
              icon="help-circle-outline"
              title="How to play"
              onPress={() => navigation.navigate('HowToPlay')}
            />
          </Card>
        </Section>
        <AppText variant="bodySmall" color="onSurfaceVariant" isCentered style={styles.about}>
          Mazeline {appConfig.expo.version}
          {'\n'}Works offline. Nothing leaves this phone.
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ about: { marginTop: 'auto', paddingTop: SPACING.sm } });
