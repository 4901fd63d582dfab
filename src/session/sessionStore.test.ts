import { fixedMemberships } from '../../dev/app/fixedMemberships';
import { createMemoryApi } from '../../dev/app/memoryApi';
import { createSessionStore } from './sessionStore';

test('losing a role clears what the device has read, and gaining one does not', async () => {
  const memberships = fixedMemberships('school_admin');
  const forgetReplies = jest.fn();
  const { start, actions } = createSessionStore(
    { api: createMemoryApi(), memberships },
    forgetReplies,
  );
  await start();
  forgetReplies.mockClear();

  Object.assign(memberships, fixedMemberships('school_admin', 'teacher'));
  await actions.sync();
  expect(forgetReplies).not.toHaveBeenCalled();
  Object.assign(memberships, fixedMemberships('teacher'));
  await actions.sync();
  expect(forgetReplies).toHaveBeenCalledTimes(1);
});
