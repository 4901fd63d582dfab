import { membershipSchema, profileSchema } from '@chalkweek/contract/api/me';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

const ACCOUNT = 'chalkweek.account';
const SIGN_OUT_OWED = 'chalkweek.signOutOwed';

const accountSchema = z.object({
  user: profileSchema,
  memberships: z.array(membershipSchema),
  membershipId: z.string().optional(),
});
export type Account = z.infer<typeof accountSchema>;

/** What the device remembers of its user, so that the app opens with no network. It holds no secret. */
export const device = {
  readAccount: () =>
    AsyncStorage.getItem(ACCOUNT)
      .then(text => accountSchema.parse(JSON.parse(text ?? '')))
      .catch(() => null),
  keepAccount: (account: Account) =>
    AsyncStorage.setItem(ACCOUNT, JSON.stringify(account)),
  forgetAccount: () => AsyncStorage.removeItem(ACCOUNT),

  /** Leaves only a note that the server has yet to hear of the sign-out. */
  async wipe() {
    await AsyncStorage.setItem(SIGN_OUT_OWED, 'true');
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter(key => key !== SIGN_OUT_OWED));
  },
  owesSignOut: async () => Boolean(await AsyncStorage.getItem(SIGN_OUT_OWED)),
  settleSignOut: () => AsyncStorage.removeItem(SIGN_OUT_OWED),
};
