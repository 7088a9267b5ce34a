import { I18nextProvider } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '../components/layout/CrashBoundary';
import { createStyleHook } from '../hooks/createStyleHook';
import { i18n } from '../locales/i18n';
import { AppearanceProvider } from './AppearanceContext';
import { DialogProvider } from './DialogContext';
import { ModalQueueProvider } from './ModalQueueContext';
import { OutboxProvider } from './OutboxContext';
import { ServicesProvider } from './ServicesContext';
import { SessionProvider } from './SessionContext';
import { ToastProvider } from './ToastContext';

/** Continues the splash screen's colour while the session and the outbox load. */
function RootBackground({ children }) {
  return <View style={useStyles().background}>{children}</View>;
}

function InterfaceProviders({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <AppearanceProvider>
              <ToastProvider>
                <ModalQueueProvider>
                  <DialogProvider>
                    <RootBackground>{children}</RootBackground>
                  </DialogProvider>
                </ModalQueueProvider>
              </ToastProvider>
            </AppearanceProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function AppProviders({ services, children }) {
  return (
    <ServicesProvider services={services}>
      <InterfaceProviders>
        <SessionProvider>
          <OutboxProvider>
            <CrashBoundary>{children}</CrashBoundary>
          </OutboxProvider>
        </SessionProvider>
      </InterfaceProviders>
    </ServicesProvider>
  );
}

const useStyles = createStyleHook(colors => ({
  background: { flex: 1, backgroundColor: colors.page },
}));
