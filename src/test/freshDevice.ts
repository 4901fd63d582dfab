import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { resetGenericPassword } from 'react-native-keychain';
import { openQuestion } from '../components/overlays/confirm';
import { currentToast } from '../components/overlays/toast';

// Timers are fake, so this is time on the app's clock however slow the machine is.
configure({ asyncUtilTimeout: 5_000 });

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  onlineManager.setOnline(true);
  currentToast.set(null);
  openQuestion.set(null);
  await AsyncStorage.clear();
  await resetGenericPassword();
});
