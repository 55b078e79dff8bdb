import './global.css';
import { PortalProvider } from '@gorhom/portal';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Device } from '@/device/device';
import { useChosenScheme } from '@/hooks/useChosenScheme';
import { AppNavigation } from '@/navigation/AppNavigation';
import { launch } from '@/services/launch';
import { queryClient } from '@/services/queryClient';
import { useAccountStore } from '@/stores/accountStore';
import { useAppearanceStore } from '@/stores/appearanceStore';
import { fontFiles } from '@/theme/fonts';
import { ThemeScope } from '@/theme/ThemeScope';

void SplashScreen.preventAutoHideAsync();

export function App({ device, serverUrl }: { device: Device; serverUrl: string }) {
  const [fontsReady, fontError] = useFonts(fontFiles);
  const launched = useAccountStore((account) => account.launched);
  const scheme = useChosenScheme();
  const theme = useAppearanceStore((appearance) => appearance.theme);
  const ready = launched && (fontsReady || fontError !== null);

  useEffect(() => launch(device, serverUrl), [device, serverUrl]);
  // For what the system draws: pickers, share sheets and permission dialogs.
  useEffect(() => colorScheme.set(theme), [theme]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeScope scheme={scheme} className="flex-1 bg-pageTop" onLayout={SplashScreen.hide}>
              <PortalProvider shouldAddRootHost={false}>
                <AppNavigation />
              </PortalProvider>
            </ThemeScope>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
