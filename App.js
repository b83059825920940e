import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { DataProvider } from './context/DataProvider';
import { useLanguageReady } from './hooks/useLanguageReady';
import { useRecordsRead } from './hooks/useRecordsRead';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppFonts } from './utils/fonts';

SplashScreen.preventAutoHideAsync();

/** Tests pass a scripted `realtime` transport. */
export default function App({ realtime }) {
  const fontsReady = useAppFonts();
  const languageReady = useLanguageReady();
  const recordsRead = useRecordsRead();

  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <DataProvider realtime={realtime}>
        {fontsReady && languageReady && recordsRead && (
          <ErrorBoundary onError={SplashScreen.hideAsync}>
            <RootNavigator onReady={SplashScreen.hideAsync} />
          </ErrorBoundary>
        )}
      </DataProvider>
    </SafeAreaProvider>
  );
}
