import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashGuard from './src/components/CrashGuard.js';
import { AppearanceProvider } from './src/context/appearance.js';
import Launch from './src/navigation/Launch.js';
import Shell from './src/navigation/Shell.js';

/** `services` are the adapters that src/device describes. `children` are drawn over the app. */
export default function App({ services, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppearanceProvider>
          <CrashGuard onCrash={services.log.crash}>
            <Launch services={services}>
              <Shell />
              {children}
            </Launch>
          </CrashGuard>
        </AppearanceProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
