import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { DataProvider } from './context/DataProvider';
import { useLanguageReady } from './hooks/useLanguageReady';
import { RootNavigator } from './navigation/RootNavigator';
import { useSession } from './store/session';
import { useAppFonts } from './utils/fonts';

SplashScreen.preventAutoHideAsync();

/** Tests pass a scripted `realtime` transport. */
export default function App({ realtime }) {
  const fontsReady = useAppFonts();
  const languageReady = useLanguageReady();
  const sessionReady = useSession((session) => session.status !== 'loading');

  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <DataProvider realtime={realtime}>
        {fontsReady && languageReady && sessionReady && (
          <ErrorBoundary onError={SplashScreen.hideAsync}>
            <RootNavigator onReady={SplashScreen.hideAsync} />
          </ErrorBoundary>
        )}
      </DataProvider>
    </SafeAreaProvider>
  );
}
