import { ThemeProvider, useTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { signOutCountAtom } from '../api/state';
import { TITLE_FONT_FAMILY, useColors } from '../ui/theme';
import { SCREENS } from './screens';
import type { ScreenName } from './types';

const Stack = createNativeStackNavigator();

/** One tab's stack. It holds every screen, so that following a link never switches the tab. */
export function TabStack({ firstScreen }: { firstScreen: ScreenName }): ReactNode {
  const colors = useColors();
  const theme = useTheme();
  const signOutCount = useAtomValue(signOutCountAtom);

  return (
    // The navigation bar is dark in both color schemes. iOS styles the bar's buttons by the theme's `dark`.
    <ThemeProvider value={{ ...theme, dark: true }}>
      <Stack.Navigator
        initialRouteName={firstScreen}
        // A link to the screen on top only replaces its parameters. The key discards the state of the previous record.
        screenLayout={({ route, children }) => <Fragment key={route.path}>{children}</Fragment>}
        screenOptions={{
          title: '',
          headerStyle: { backgroundColor: colors.header },
          headerTintColor: colors.onHeader,
          headerTitleStyle: { fontFamily: TITLE_FONT_FAMILY, fontSize: 18, fontWeight: '600' },
          headerTitleAlign: 'center',
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
        }}
      >
        <Stack.Group navigationKey={String(signOutCount)}>
          {Object.entries(SCREENS).map(([name, { component }]) => (
            // ScreenRegistry has already matched each component with its name; Object.entries loses that pairing.
            <Stack.Screen key={name} name={name} component={component as ComponentType} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </ThemeProvider>
  );
}
