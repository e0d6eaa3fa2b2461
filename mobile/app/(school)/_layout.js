import { may } from "@chalkbell/shared/roles.js";
import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { useMemo } from "react";
import { useStore } from "zustand";
import { ScreenCrashPage } from "../../src/components/CrashPage.js";
import { PanelHost } from "../../src/components/PanelHost.js";
import { SignedInContext, useRuntime } from "../../src/hooks/runtime.js";

// A screen opened by a link still has the tabs to go back to.
export const unstable_settings = { anchor: "(tabs)" };

export default function SignedInLayout() {
  const { profile, workspace } = useStore(useRuntime().account.store);
  const signedIn = useMemo(() => ({ ...profile, ...workspace }), [profile, workspace]);

  if (!workspace) return null;
  return (
    <SignedInContext value={signedIn}>
      <QueryClientProvider client={workspace.queryClient}>
        <PanelHost>
          <Stack
            unstable_screenErrorBoundary={ScreenCrashPage}
            screenOptions={{ headerShown: false }}
          >
            <Stack.Screen name="(tabs)" />
            <Stack.Protected guard={may(profile.user, "sessions.write")}>
              <Stack.Screen name="sessions/new" />
              <Stack.Screen name="sessions/[id]/edit" />
              <Stack.Screen name="exams/new" />
              <Stack.Screen name="exams/round" />
              <Stack.Screen name="exams/[id]/edit" />
              <Stack.Screen name="exam-weeks/new" />
            </Stack.Protected>
            <Stack.Protected guard={may(profile.user, "school.write")}>
              <Stack.Screen name="manage" />
            </Stack.Protected>
          </Stack>
        </PanelHost>
      </QueryClientProvider>
    </SignedInContext>
  );
}
