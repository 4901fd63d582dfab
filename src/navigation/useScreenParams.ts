import {
  type NavigationProp,
  type ParamListBase,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { ScreenName, ScreenParams } from './routes';

const NONE = {};

/** The screen's params, and a way to change some of them, and the address with them. */
export function useScreenParams<Name extends ScreenName>(): [
  params: ScreenParams[Name],
  setParams: (changes: Partial<ScreenParams[Name]>) => void,
] {
  const { params = NONE } = useRoute();
  const { setParams } = useNavigation<NavigationProp<ParamListBase>>();
  return [params as ScreenParams[Name], setParams];
}
