import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import { APP_LINK_PREFIX } from '@wind-band/contract/app-identity';
import type { PushData } from '@wind-band/contract/notifications';
import type { AppDependencies } from '../dependencies';
import { SCREENS } from './screens';

const PUSH_TARGET_PATHS = { result: 'competitions', concert: 'concerts', other: 'columns' };

export function buildPushPath({ type, targetId, revision }: PushData): string {
  const query = revision === undefined ? '' : `?revision=${revision}`;
  return `${PUSH_TARGET_PATHS[type]}/${targetId}${query}`;
}

/** Links and push taps open in the Results tab, above Results home, so that there is a screen to go back to. */
export function createLinkingOptions({
  serverUrl,
  links,
  push,
}: AppDependencies): LinkingOptions<{ results: NavigatorScreenParams<ParamListBase> }> {
  const linkPaths: Record<string, string> = {};
  for (const [name, { linkPath }] of Object.entries(SCREENS)) {
    if (linkPath !== undefined) linkPaths[name] = linkPath;
  }

  return {
    prefixes: [APP_LINK_PREFIX, serverUrl],
    config: { screens: { results: { initialRouteName: 'ResultsHome', screens: linkPaths } } },
    getInitialURL() {
      const tap = push.getInitialTap();
      return tap === null ? links.getInitialUrl() : APP_LINK_PREFIX + buildPushPath(tap);
    },
    subscribe(listener) {
      const unsubscribeFromUrls = links.subscribeToUrls(listener);
      const unsubscribeFromTaps = push.subscribeToTaps((data) => listener(APP_LINK_PREFIX + buildPushPath(data)));
      return () => {
        unsubscribeFromUrls();
        unsubscribeFromTaps();
      };
    },
  };
}
