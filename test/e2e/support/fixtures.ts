import { test as baseTest, expect } from '@playwright/test';
import { seedCollection } from '../../../dev/seed/seedCollection';
import { adminFirestore } from '../../support/emulators';
import { createTestAccount } from '../../support/testAccounts';
import { openDevice } from './device';

export { expect };

export const test = baseTest.extend({
  /** Opens devices, and fails the test if any of them logs an error. */
  async startDevice({ browser }, provide) {
    const devices = [];
    await provide(async (account, contextOptions) => {
      const device = await openDevice(browser, contextOptions);
      devices.push(device);
      if (account) await device.signIn(account);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect([...new Set(devices.flatMap((device) => device.consoleErrors))]).toEqual([]);
  },

  /** Creates an account with `items` and `armies`, and opens the app as that user. */
  async startUser({ startDevice }, provide) {
    await provide(async ({ items = [], armies = [], contextOptions, ...accountOptions } = {}) => {
      const user = await createTestAccount(accountOptions);
      await seedCollection(adminFirestore, user.userId, { items, armies });
      return { ...user, ...(await startDevice(user.account, contextOptions)) };
    });
  },
});
