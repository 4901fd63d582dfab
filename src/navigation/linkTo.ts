import { type GestureResponderEvent, Platform } from 'react-native';
import { pathTo } from './linking';
import { openScreen } from './navigationRef';
import type { ScreenTarget } from './routes';

type Press = GestureResponderEvent &
  Partial<Pick<MouseEvent, 'metaKey' | 'ctrlKey' | 'shiftKey'>>;

/** Props that make a `Tappable` a real link, which a browser can also open in a new tab. */
export const linkTo = (...target: ScreenTarget) => ({
  role: 'link' as const,
  href: Platform.OS === 'web' ? pathTo(target[0], target[1]) : undefined,
  onPress(press?: Press) {
    if (!press?.metaKey && !press?.ctrlKey && !press?.shiftKey) {
      press?.preventDefault();
      openScreen(...target);
    }
  },
});
