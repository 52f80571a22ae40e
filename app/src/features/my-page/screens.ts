import type { ScreenRegistry } from '../../navigation/types';
import { MyPageScreen } from './my-page-screen';

declare global {
  interface ScreenParameters {
    MyPage: undefined;
  }
}

export const myPageScreens = {
  MyPage: { component: MyPageScreen },
} satisfies Partial<ScreenRegistry>;
