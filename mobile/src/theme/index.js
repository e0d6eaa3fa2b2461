import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { mapValues } from "es-toolkit";
import { configureFonts, DefaultTheme } from "react-native-paper";

export const palette = {
  brand: "#2563EB",
  brandTint: "#EFF6FF",
  brandText: "#1E40AF",
  page: "#F8FAFC",
  surface: "#FFFFFF",
  hairline: "#E2E8F0",
  outline: "#8A99AE",
  text: "#0F172A",
  secondText: "#475569",
  faintText: "#64748B",
  onDark: "#FFFFFF",
  scrim: "#0F172A73",
};

const kind = (edge, tint, line, solid, figure) => ({ edge, tint, line, solid, figure });

/** One accent for each kind of thing. White reads on `solid`, and `figure` reads on `tint`. */
export const kinds = {
  brand: kind("#2563EB", "#EFF6FF", "#BFDBFE", "#2563EB", "#1E40AF"),
  exams: kind("#D97706", "#FFFBEB", "#F3D9A4", "#B45309", "#92400E"),
  devices: kind("#0D9488", "#F0FDFA", "#A7E3DA", "#0F766E", "#115E59"),
  reports: kind("#4F46E5", "#EEF2FF", "#C7D2FE", "#4F46E5", "#3730A3"),
  plans: kind("#7C3AED", "#F5F3FF", "#DDD6FE", "#7C3AED", "#5B21B6"),
  messages: kind("#0284C7", "#F0F9FF", "#BAE6FD", "#0369A1", "#075985"),
  admin: kind("#475569", "#F1F5F9", "#CBD5E1", "#475569", "#1E293B"),
  good: kind("#16A34A", "#F0FDF4", "#A7E8BD", "#15803D", "#166534"),
  bad: kind("#DC2626", "#FEF2F2", "#FECACA", "#B91C1C", "#991B1B"),
};

Object.assign(kinds, {
  warning: kinds.exams,
  rules: kinds.devices,
  classes: kinds.reports,
  staff: kinds.plans,
  rooms: kinds.messages,
  subjects: kinds.admin,
  neutral: kinds.admin,
  students: kinds.brand,
});

export const sizes = {
  gutter: 16,
  gap: 10,
  cardPadding: 14,
  cardRadius: 16,
  controlRadius: 12,
  touch: 44,
};

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

// Each weight is its own family, since Android ignores fontWeight on a loaded font.
export const fonts = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
};

const style = (fontFamily, fontSize, lineHeight, color = palette.text) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const typeScale = {
  figure: style(fonts.bold, 22, 28),
  title: style(fonts.bold, 20, 26),
  cardTitle: style(fonts.bold, 15, 21),
  body: style(fonts.regular, 15, 21),
  strong: style(fonts.semibold, 15, 21),
  second: style(fonts.regular, 13, 18, palette.secondText),
  label: style(fonts.semibold, 13, 18, palette.secondText),
  small: style(fonts.regular, 11, 14, palette.secondText),
  tag: style(fonts.semibold, 12, 16),
};

// DefaultTheme is MD3LightTheme, whose own name would bring all of Paper into a release.
export const paperTheme = {
  ...DefaultTheme,
  roundness: 3,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: "normal", letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: palette.brand,
    primaryContainer: palette.brandTint,
    onPrimaryContainer: palette.brandText,
    secondary: palette.brand,
    secondaryContainer: palette.brandTint,
    onSecondaryContainer: palette.brandText,
    tertiary: palette.brand,
    tertiaryContainer: palette.brandTint,
    onTertiaryContainer: palette.brandText,
    background: palette.page,
    onBackground: palette.text,
    surface: palette.surface,
    onSurface: palette.text,
    surfaceVariant: palette.hairline,
    onSurfaceVariant: palette.secondText,
    surfaceDisabled: palette.hairline,
    onSurfaceDisabled: palette.faintText,
    outline: palette.outline,
    outlineVariant: palette.hairline,
    inverseSurface: palette.text,
    inverseOnSurface: palette.onDark,
    inversePrimary: kinds.brand.line,
    error: kinds.bad.solid,
    backdrop: palette.scrim,
    elevation: {
      ...mapValues(DefaultTheme.colors.elevation, () => palette.surface),
      level0: "transparent",
    },
  },
};
