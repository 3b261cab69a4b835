import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  type Theme,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useStore } from 'zustand';
import { darkColors, lightColors, type Colors } from '@/constants/theme';
import { useRuntime } from '@/hooks/useRuntime';
import { ColorsContext } from '@/hooks/useTheme';

interface AppTheme {
  colors: Colors;
  paper: MD3Theme;
  navigation: Theme;
}

function buildTheme(colors: Colors, paper: MD3Theme, navigation: Theme): AppTheme {
  const { primaryText: primary, page: background, card, text, border } = colors;
  return {
    colors,
    paper: {
      ...paper,
      fonts: configureFonts({ config: { letterSpacing: 0 } }),
      colors: {
        ...paper.colors,
        primary,
        background,
        surface: card,
        onSurface: text,
        onSurfaceVariant: colors.muted,
        outline: colors.controlBorder,
        error: colors.dangerText,
        backdrop: colors.scrim,
      },
    },
    navigation: {
      ...navigation,
      colors: { primary, background, card, text, border, notification: colors.danger },
    },
  };
}

const LIGHT_THEME = buildTheme(lightColors, MD3LightTheme, DefaultTheme);
const DARK_THEME = buildTheme(darkColors, MD3DarkTheme, DarkTheme);

/** One palette feeds the UI kit, Paper and navigation. It follows the device until the user chooses. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { preferencesStore, services } = useRuntime();
  const { appearance } = useStore(preferencesStore);
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;

  useEffect(() => services.systemAppearance.setColorScheme(appearance), [services, appearance]);

  return (
    <ColorsContext value={theme.colors}>
      <NavigationThemeProvider value={theme.navigation}>
        <PaperProvider theme={theme.paper}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {children}
        </PaperProvider>
      </NavigationThemeProvider>
    </ColorsContext>
  );
}
