import Ionicons from '@expo/vector-icons/Ionicons';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Provider, useSelector } from 'react-redux';
import FatalError from '../components/FatalError.js';
import Upgrading from '../components/Upgrading.js';
import { READING_FONT } from '../config/tokens.js';
import { AppearanceProvider } from '../context/appearance.js';
import { explain } from '../i18n/AppError.js';
import { t } from '../i18n/index.js';
import { shareLogFile } from '../store/commands/settings.js';
import { openStore } from '../store/openStore.js';
import { rootNavigation } from './rootNavigation.js';

/** Provides the store and the chosen appearance. Nothing paints until they and the fonts load. */
export default function Launch({ services, children }) {
  const [hasFonts, fontError] = useFonts({ [READING_FONT]: Literata_400Regular, ...Ionicons.font });
  const [{ store, error, upgraded }, setOutcome] = useState({});
  const isOpening = !store && !error;
  const isReady = (!isOpening || upgraded > 0) && (hasFonts || fontError !== null);

  useEffect(() => {
    if (!isOpening) return;
    const onUpgrade = (fraction) => setOutcome({ upgraded: fraction });
    openStore(services, { navigation: rootNavigation, onUpgrade }).then(
      (opened) => setOutcome({ store: opened }),
      (failure) => {
        services.log.error('launch', failure);
        setOutcome({ error: explain(failure) });
      },
    );
  }, [services, isOpening]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (isOpening) return <Upgrading fraction={upgraded} />;
  if (error) {
    return (
      <FatalError
        title={t('launch.failed')}
        message={error}
        actions={[
          { label: t('common.tryAgain'), onPress: () => setOutcome({}) },
          {
            label: t('export.log'),
            onPress: () => shareLogFile(services).catch(services.log.caught('launch')),
          },
        ]}
      />
    );
  }
  return (
    <Provider store={store}>
      <ChosenAppearance>{children}</ChosenAppearance>
    </Provider>
  );
}

function ChosenAppearance({ children }) {
  return (
    <AppearanceProvider choice={useSelector(({ prefs }) => prefs.appearance)}>
      {children}
    </AppearanceProvider>
  );
}
