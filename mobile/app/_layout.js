import { isLicenceActive } from "@chalkbell/shared/licence.js";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { useStore } from "zustand";
import { FeedbackHost } from "../src/components/FeedbackHost.js";
import { Glyph } from "../src/components/Glyph.js";
import { useNow } from "../src/hooks/clock.js";
import { useRuntime } from "../src/hooks/runtime.js";
import { FONT_FILES, paperTheme } from "../src/theme/index.js";

export { CrashPage as ErrorBoundary } from "../src/components/CrashPage.js";

const paperSettings = { icon: (props) => <Glyph {...props} /> };

function Gates({ profile }) {
  const now = useNow(60_000);
  const isLicensed = Boolean(profile) && isLicenceActive(profile.institution, now);

  return (
    <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Protected guard={isLicensed}>
        <Stack.Screen name="(school)" />
      </Stack.Protected>
      <Stack.Protected guard={Boolean(profile) && !isLicensed}>
        <Stack.Screen name="licence" />
      </Stack.Protected>
      <Stack.Protected guard={!profile}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export default function AppFrame() {
  const { isLoaded, profile } = useStore(useRuntime().account.store);
  const [hasFonts, fontProblem] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const isReady = isLoaded && (hasFonts || Boolean(fontProblem));

  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <StatusBar style="dark" />
        <FeedbackHost>
          <Gates profile={profile} />
        </FeedbackHost>
      </PaperProvider>
    </GestureHandlerRootView>
  );
}
