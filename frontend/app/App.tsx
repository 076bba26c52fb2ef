import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { CrashScreen } from "@/components/CrashScreen";
import { ToastHost } from "@/components/ToastHost";
import { startServices } from "@/hooks/services";
import { resetTrip } from "@/hooks/useTripStore";
import { ICON_FONT } from "./icons";
import { Navigation } from "./Navigation";
import { layout } from "./styles/theme";

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement {
  // Android draws a map marker once, so its icon has to be there by then.
  const [hasIcons, iconError] = useFonts(ICON_FONT);
  const isReady = hasIcons || iconError !== null;
  useEffect(startServices, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={layout.page}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ErrorBoundary FallbackComponent={CrashScreen} onReset={resetTrip}>
          {isReady && <Navigation />}
        </ErrorBoundary>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
