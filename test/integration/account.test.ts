import { signOut } from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';
import { expect, it } from 'vitest';
import { readAdminDocument } from '../support/emulators';
import { createGoogleAccount, createTestAccount } from '../support/testAccounts';
import { createTestUser, signInDevice } from '../support/testUsers';

it('creates a profile once and ignores server-only fields in the request', async () => {
  const device = await signInDevice(createGoogleAccount());
  const user = await device.callFunction('createProfile', {
    displayName: ' Ada ',
    country: 'GB',
    isPremium: true,
    packScans: 99,
  });
  expect(user).toMatchObject({
    id: device.userId,
    authSubject: device.account.id,
    displayName: 'Ada',
    isPremium: false,
    packScans: 0,
  });
  expect(
    await device.callFunction('createProfile', { displayName: 'Other', country: 'US' }),
  ).toEqual(user);
  expect(await readAdminDocument(`publicProfiles/${user.id}`)).not.toHaveProperty('authSubject');
});

it('rejects invalid, offline and signed-out calls with typed codes', async () => {
  const device = await signInDevice(createGoogleAccount());
  const createProfile = (displayName) =>
    device.callFunction('createProfile', { displayName, country: 'US' });
  await expect(createProfile('x'.repeat(51))).rejects.toMatchObject({ code: 'invalid_request' });
  await signOut(device.auth);
  await expect(createProfile('Ada')).rejects.toMatchObject({ code: 'unauthenticated' });
  device.network.setOnline(false);
  await expect(createProfile('Ada')).rejects.toMatchObject({ code: 'offline' });
});

it('copies a changed display name to the public profile', async () => {
  const user = await createTestUser();
  await updateDoc(doc(user.firestore, 'users', user.userId), { displayName: 'Renamed' });
  await expect
    .poll(() => readAdminDocument(`publicProfiles/${user.userId}`))
    .toMatchObject({ displayName: 'Renamed' });
});

it.each([
  ['Venmo me 503-555-0142', 'Collector'],
  ['\u200B', 'Collector'],
  ['Dick Grayson', 'Dick Grayson'],
])('publishes the display name %j as %j', async (displayName, expectedName) => {
  const { userId } = await createTestAccount({ displayName });
  expect(await readAdminDocument(`publicProfiles/${userId}`)).toMatchObject({
    displayName: expectedName,
  });
});
