import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { borderWidths } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';
import { TabButton, type TabDefinition } from './TabButton';

export function RoleTabs({ tabs }: { tabs: TabDefinition[] }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      // The tab bar takes the bottom inset, so the screens above it have none.
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>
      )}
      tabBar={({ state, navigation }) => (
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
          {tabs.map((tab) => (
            <TabButton
              key={tab.name}
              tab={tab}
              isSelected={state.routes[state.index]?.name === tab.name}
              onPress={() => navigation.navigate(tab.name)}
            />
          ))}
        </View>
      )}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: borderWidths.regular,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  }),
);
