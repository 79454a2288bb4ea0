import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';

import { ModalHost } from '@components/common/ModalHost';
import { ToastHost } from '@components/common/ToastHost';
import { useAppInactive } from '@hooks/useAppInactive';
import { ServicesContext } from '@hooks/useServices';
import { RootNavigator } from '@navigation/RootNavigator';
import type { Services } from '@services/types';
import { useAppDispatch, useAppSelector } from '@state/hooks';
import { type AppStore, createAppStore } from '@state/store';
import { saveChanges } from '@state/thunks/storageThunks';
import { FONT_SOURCES } from '@styles/fonts';
import { THEMES } from '@styles/themes';

export function App({ services }: { services: Services }) {
  // A font that fails to load leaves the system font in its place.
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    void createAppStore(services).then(setStore);
  }, [services]);

  if (!store || !(areFontsLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ReduxProvider store={store}>
            <LoadedApp />
          </ReduxProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LoadedApp() {
  const dispatch = useAppDispatch();
  const themeMode = useAppSelector(state => state.settings.theme);
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themeMode === 'system' ? systemTheme : themeMode];

  useEffect(() => hideSplashScreen(), []);
  // The last chance to retry a failed save before the system may end the process.
  useAppInactive(() => void dispatch(saveChanges()));

  return (
    <PaperProvider theme={theme}>
      <ModalHost>
        <RootNavigator />
      </ModalHost>
      <ToastHost />
    </PaperProvider>
  );
}
