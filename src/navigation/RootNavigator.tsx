import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Keyboard } from 'react-native';

import { GameLauncherProvider } from '@components/launcher/GameLauncherProvider';
import { ErrorScreen } from '@screens/ErrorScreen';
import { GenerationScreen } from '@screens/GenerationScreen';
import { HistoryScreen } from '@screens/HistoryScreen';
import { HomeScreen } from '@screens/HomeScreen';
import { HowToPlayScreen } from '@screens/HowToPlayScreen';
import { ImportScreen } from '@screens/ImportScreen';
import { NewMazeScreen } from '@screens/NewMazeScreen';
import { PlayScreen } from '@screens/PlayScreen';
import { RaceScreen } from '@screens/RaceScreen';
import { ReplayScreen } from '@screens/ReplayScreen';
import { ResultScreen } from '@screens/ResultScreen';
import { SettingsScreen } from '@screens/SettingsScreen';
import { ShareScreen } from '@screens/ShareScreen';
import { VisualiseScreen } from '@screens/VisualiseScreen';
import { useAppTheme } from '@styles/themes';

import type { RouteParams } from './types';
import { useMazeLinks } from './useMazeLinks';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, which would take drags from the scrubbers.
  fullScreenGestureEnabled: false,
};

export function RootNavigator() {
  const { dark, colors } = useAppTheme();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  useMazeLinks(navigationRef);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [dark, colors]
  );

  // Resetting the boundary mounts a new container, which starts at Home.
  return (
    <ErrorBoundary FallbackComponent={ErrorScreen}>
      <NavigationContainer ref={navigationRef} theme={navigationTheme}>
        <Stack.Navigator
          initialRouteName="Home"
          screenOptions={SCREEN_OPTIONS}
          screenListeners={{ blur: Keyboard.dismiss }}
          screenLayout={({ children, navigation }) => (
            <GameLauncherProvider navigation={navigation}>{children}</GameLauncherProvider>
          )}
        >
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="NewMaze" component={NewMazeScreen} />
          <Stack.Screen name="Play" component={PlayScreen} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Result" component={ResultScreen} options={{ animation: 'fade' }} />
          <Stack.Screen name="Visualise" component={VisualiseScreen} />
          <Stack.Screen name="Race" component={RaceScreen} />
          <Stack.Screen name="Generation" component={GenerationScreen} />
          <Stack.Screen name="Share" component={ShareScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Replay" component={ReplayScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="HowToPlay" component={HowToPlayScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
