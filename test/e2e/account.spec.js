import { expect, test } from './support/fixtures';
import { addMember, buildLogin, createAdmin, listMails, sendRequest } from './support/server';

const NEW_PASSWORD = 'a different password';

async function readMailedCode(email) {
  await expect.poll(() => listMails(email)).toHaveLength(1);
  return (await listMails(email))[0].code;
}

async function openAccount(openPhone, user) {
  const phone = await openPhone(user);
  await phone.openTab('Account');
  return phone;
}

test('a mailed code resets the password and signs in', async ({ openPhone }) => {
  const { email } = await createAdmin();
  const phone = await openPhone();

  await phone.tapButton('Forgot password?');
  await phone.fillField('E-mail address', email);
  await phone.tapButton('Send code');
  await phone.fillField('Code', await readMailedCode(email));
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.tapButton('Set password and sign in');

  await phone.expectText('No transfers yet');
});

test('a changed password works after signing out', async ({ openPhone }) => {
  const user = await createAdmin();
  const phone = await openAccount(openPhone, user);
  await phone.tapButton('Password and devices');
  await phone.tapButton('Change password');
  await phone.fillField('Current password', user.password);
  await phone.fillField('New password', NEW_PASSWORD);
  await phone.tapButton('Save password');
  await phone.tapButton('Back');
  await phone.tapButton('Sign out');
  await phone.expectText('Sign out?');
  await phone.tapButton('Sign out');

  await phone.submitSignIn({ email: user.email, password: NEW_PASSWORD });

  await phone.expectText('No transfers yet');
});

test('ending another device’s session invalidates its token', async ({ openPhone }) => {
  const user = await createAdmin();
  const phone = await openAccount(openPhone, user);
  await phone.tapButton('Password and devices');

  await phone.tapButton('Sign out Ward tablet');
  await phone.tapButton('Sign out');

  await expect(phone.page.getByText('Ward tablet')).toHaveCount(0);
  await expect(sendRequest(user, 'GET', '/me')).rejects.toThrow('401');
});

test('an edited display name is shown', async ({ openPhone }) => {
  const phone = await openAccount(openPhone, await createAdmin());

  await phone.tapButton('Edit profile');
  await phone.fillField('Display name', 'Renamed Admin');
  await phone.tapButton('Save');

  await phone.expectText('Renamed Admin');
});

test('an invitation mails the invite code', async ({ openPhone }) => {
  const admin = await createAdmin();
  const { email } = buildLogin();
  const phone = await openAccount(openPhone, admin);

  await phone.tapButton('Invite by e-mail');
  await phone.fillField('E-mail address', email);
  await phone.tapButton('Send invitation');

  expect(await readMailedCode(email)).toBe(admin.inviteCode);
});

test('a removed member’s phone returns to Sign in', async ({ openPhone }) => {
  const admin = await createAdmin();
  const memberPhone = await openPhone(await addMember(admin));
  const adminPhone = await openAccount(openPhone, admin);
  await adminPhone.openCard('Members');

  await adminPhone.openCard('Test Member');
  await adminPhone.tapButton('Remove from team');
  await adminPhone.tapButton('Remove');

  await memberPhone.expectText('Your session has ended. Sign in again.');
});

test('the last admin cannot leave a team that has members', async ({ openPhone }) => {
  const admin = await createAdmin();
  await addMember(admin);
  const phone = await openAccount(openPhone, admin);
  await phone.openCard('Members');

  await phone.tapButton('Leave team');
  await phone.tapButton('Leave');

  await phone.expectText('Make another member an admin before you leave.');
});

test('signing in after a deletion request offers to cancel it', async ({ openPhone }) => {
  const user = await createAdmin();
  const phone = await openAccount(openPhone, user);
  await phone.tapButton('Request data deletion');
  await phone.expectText('What goes');
  await phone.tapButton('Request data deletion');
  await phone.tapButton('Delete my data');
  await phone.expectText(/will be deleted in 7 days/);

  await phone.submitSignIn(user);
  await phone.tapButton('Cancel deletion');

  await phone.expectText('No transfers yet');
});
