import { expect, test } from './support/fixtures';
import { createWatchScenario, publishStatus } from './support/server';

async function openAlertsWithOneUnread(openPhone) {
  const { owner, manager, hospital } = await createWatchScenario();
  await publishStatus(manager, hospital, { diversion: 'diverting', diversionReason: 'At capacity' });
  const phone = await openPhone(owner);
  await phone.openTab('Alerts, 1 unread');
  return phone;
}

test('tapping an alert opens the hospital for its project', async ({ openPhone }) => {
  const phone = await openAlertsWithOneUnread(openPhone);

  await phone.openCard('Unread, Now diverting');

  await phone.expectText(/^Diverting since .*: At capacity$/);
  await expect(phone.getButton('Stop watching')).toBeVisible();
});

test('swiping an alert marks it read without opening it', async ({ openPhone }) => {
  const phone = await openAlertsWithOneUnread(openPhone);
  const card = phone.getCard('Unread, Now diverting');
  await card.hover();
  const { x, y, height } = await card.boundingBox();

  await phone.page.mouse.down();
  await phone.page.mouse.move(x, y + height / 2, { steps: 12 });
  await phone.page.mouse.up();

  await expect(phone.getCard('Now diverting')).toBeVisible();
});
