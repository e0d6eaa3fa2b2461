import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Glyph } from "../../../src/components/Glyph.js";
import { useMay } from "../../../src/hooks/runtime.js";
import { useWording } from "../../../src/hooks/wording.js";
import { fonts, palette } from "../../../src/theme/index.js";

const tab = (title, icon) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused, color }) => (
    <Glyph name={focused ? icon : `${icon}-outline`} size={24} color={color} />
  ),
});

export default function HomeTabs() {
  const { say } = useWording();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.brand,
        tabBarInactiveTintColor: palette.secondText,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.semibold,
          fontWeight: "normal",
          fontSize: 11,
          lineHeight: 15,
        },
        tabBarStyle: { height: 58 + bottom, borderTopColor: palette.hairline },
      }}
    >
      <Tabs.Screen name="index" options={tab(say("common.tabs.exams"), "calendar")} />
      <Tabs.Screen name="devices" options={tab(say("common.tabs.devices"), "tv")} />
      <Tabs.Screen name="reports" options={tab(say("common.tabs.reports"), "stats-chart")} />
      <Tabs.Screen name="plans" options={tab(say("common.tabs.plans"), "book")} />
      <Tabs.Protected guard={useMay("school.write")}>
        <Tabs.Screen name="admin" options={tab(say("common.tabs.admin"), "settings")} />
      </Tabs.Protected>
    </Tabs>
  );
}
