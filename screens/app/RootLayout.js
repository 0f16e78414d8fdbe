import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ModalBackground } from '../../components/overlays/ModalBackground';
import { ModalHost } from '../../components/overlays/ModalHost';
import { useTheme } from '../../contexts/ThemeContext';
import { useNativeAppearance } from './useNativeAppearance';

const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};
// Stack screens, not native modals, which would cover ModalHost on iOS.
const SLIDE_UP = { animation: 'slide_from_bottom' };
// On iOS 26 a swipe anywhere goes back by default, which competes with dragging the color crosshair.
const CAMERA_OPTIONS = { animation: 'fade', fullScreenGestureEnabled: false };

export function RootLayout() {
  const { colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = areFontsLoaded || Boolean(fontError);
  useNativeAppearance();

  useEffect(() => {
    if (isReady) {
      hideAsync();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.background }]}>
      <ModalBackground>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="camera" options={CAMERA_OPTIONS} />
          <Stack.Screen name="crop/[scanId]" options={{ gestureEnabled: false }} />
          <Stack.Screen name="result/[scanId]" options={SLIDE_UP} />
          <Stack.Screen name="upgrade" options={SLIDE_UP} />
        </Stack>
      </ModalBackground>
      <ModalHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
