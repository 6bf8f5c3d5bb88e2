import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect} from 'react';
import {KeyboardAvoidingView, StatusBar} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {ToastHost} from './components/ToastHost';
import {ThemeProvider, ThemeScope} from './context/theme';
import {loadIconFont} from './device/icon-font';
import {GestureRoot} from './device/motion';
import {persistor, store} from './features/store';
import {Root} from './navigation/Root';
import {queryClient} from './services/query-client';
import {watchConnection} from './sync/watch-connection';

loadIconFont();

function Frame() {
  useEffect(watchConnection, []);
  return (
    <ThemeScope className="flex-1 items-center bg-raised">
      <StatusBar barStyle="light-content" />
      <KeyboardAvoidingView behavior="padding" className="w-full max-w-xl flex-1 bg-page">
        <Root />
        <ToastHost />
      </KeyboardAvoidingView>
    </ThemeScope>
  );
}

export function App() {
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={store}>
          {/* Nothing shows, so nothing can be edited, until the saved state is back. */}
          <PersistGate persistor={persistor}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider>
                <Frame />
              </ThemeProvider>
            </QueryClientProvider>
          </PersistGate>
        </Provider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
