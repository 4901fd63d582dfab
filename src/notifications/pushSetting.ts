import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from '../utils/store';

const KEY = 'chalkweek.push';

/** Profile's toggle. It is undefined until it has been read from the device. */
export const pushWanted = createStore<boolean | undefined>(undefined);
export const pushRefused = createStore(false);

export async function loadPushWanted() {
  pushWanted.set((await AsyncStorage.getItem(KEY)) !== 'off');
}

export function savePushWanted(wanted: boolean) {
  pushWanted.set(wanted);
  return AsyncStorage.setItem(KEY, wanted ? 'on' : 'off');
}
