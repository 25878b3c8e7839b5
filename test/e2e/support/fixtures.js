import { test as baseTest, expect } from '@playwright/test';

import { Phone } from './Phone';

export { expect };

export const test = baseTest.extend({
  /** `openPhone(login?)` starts the app in its own browser context. An uncaught error in the app fails the test. */
  openPhone: async ({ browser }, provideFixture) => {
    const contexts = [];
    const uncaughtErrors = [];
    await provideFixture(async (login, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
      await phone.page.goto('/');
      if (login) await phone.signIn(login);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
