import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

declare global {
  /** The parameters of every screen, by name. Each feature adds its screens in its `screens.ts`. */
  interface ScreenParameters {
    ResultsHome: undefined;
  }
}

export type ScreenName = keyof ScreenParameters;
export type StackParameters = { [Name in ScreenName]: ScreenParameters[Name] };
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<StackParameters, Name>;
export type StackNavigation = NativeStackNavigationProp<StackParameters>;

export type ScreenRegistry = {
  [Name in ScreenName]: {
    component: ComponentType<ScreenProps<Name>>;
    /** The path of links that open the screen, such as `groups/:groupId`. Parameters from a link are strings. */
    linkPath?: string;
  };
};

export function useStackNavigation(): StackNavigation {
  return useNavigation<StackNavigation>();
}
