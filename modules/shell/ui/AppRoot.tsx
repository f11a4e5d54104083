import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastHost } from '@/components/ToastHost';
import { reportError } from '@/lib/crash-reports';
import { useColors } from '@/lib/theme';
import { InterstitialHost } from '@/modules/ads';
import { reloadIfOutlived } from '@/modules/keyboard';
import { startApp } from '../logic/start-app';

void SplashScreen.preventAutoHideAsync();

export function AppRoot() {
  const backgroundColor = useColors().page;
  const [ready, setReady] = useState(false);
  useEffect(reloadIfOutlived, []);
  useEffect(() => {
    void startApp()
      .catch(reportError)
      .then(() => {
        setReady(true);
        SplashScreen.hide();
      });
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor }}>
      <StatusBar style="auto" />
      {ready && (
        <>
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
          </Stack>
          <InterstitialHost />
          <ToastHost />
        </>
      )}
    </GestureHandlerRootView>
  );
}
