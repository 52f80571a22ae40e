import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useServices } from '../services-context';
import { Icon } from '../ui/icon';
import { useColors } from '../ui/theme';
import { createLinkingOptions } from './linking';
import { TabStack } from './tab-stack';

const Tabs = createBottomTabNavigator();

const TABS = [
  { name: 'results', firstScreen: 'ResultsHome', icon: 'trophy' },
  { name: 'groups', firstScreen: 'GroupSearch', icon: 'people' },
  { name: 'concerts', firstScreen: 'ConcertList', icon: 'musical-notes' },
  { name: 'favorites', firstScreen: 'Favorites', icon: 'star' },
  { name: 'myPage', firstScreen: 'MyPage', icon: 'person-circle' },
] as const;

function useNavigationTheme(): Theme {
  const { accent, background, surface, text, border, danger } = useColors();
  return {
    dark: useColorScheme() === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary: accent, background, card: surface, text, border, notification: danger },
  };
}

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const colors = useColors();
  const theme = useNavigationTheme();
  const [linking] = useState(() => createLinkingOptions(services));

  return (
    <NavigationContainer theme={theme} linking={linking}>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.textSecondary,
          // The bar has a fixed height, in which Android would clip scaled labels.
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: { flexShrink: 0, lineHeight: 12 },
        }}
      >
        {TABS.map(({ name, firstScreen, icon }) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{
              title: t(`tabs.${name}`),
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarButtonTestID: `tab-${name}`,
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : `${icon}-outline`}
                  color={focused ? 'accent' : 'textSecondary'}
                  size={24}
                />
              ),
            }}
          >
            {() => <TabStack firstScreen={firstScreen} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
