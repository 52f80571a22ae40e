import { StackActions, useRoute } from '@react-navigation/native';
import { useStackNavigation, type ScreenName } from './types';

export type NextScreen = { [Name in ScreenName]: { name: Name; params: ScreenParameters[Name] } }[ScreenName];

/**
 * Returns a function that removes this screen, or replaces it with `nextScreen`. Use it after a request: `goBack` and
 * `replace` act on the top screen, which is another one if the user navigated while the request was pending.
 */
export function useCloseScreen(): (nextScreen?: NextScreen) => void {
  const navigation = useStackNavigation();
  const routeKey = useRoute().key;

  return (nextScreen) => {
    const stack = navigation.getState();
    if (!stack.routes.some((route) => route.key === routeKey)) return;

    const action = nextScreen ? StackActions.replace(nextScreen.name, nextScreen.params) : StackActions.pop();
    navigation.dispatch({ ...action, source: routeKey, target: stack.key });
  };
}
