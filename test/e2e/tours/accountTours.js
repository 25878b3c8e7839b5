import { DEMO_ADMIN, DEMO_BED_MANAGER, DEMO_COORDINATOR } from './demoLogins';
import { buildLogin, createAdmin, sendRequest } from '../support/server';

async function visitSignIn(openPhone) {
  const phone = await openPhone();
  await phone.inspectState('auth-sign-in', 'Forgot password?');
  await phone.submitSignIn(buildLogin());
  await phone.inspectState('auth-sign-in-refused', /password is wrong/);
  await phone.tapButton('Forgot password?');
  await phone.inspectState('auth-reset-request', 'Reset your password');
  await phone.tapButton('Send code');
  await phone.inspectState('auth-reset-confirm', 'Enter your code');
  await phone.tapButton('Back to sign in');
  await phone.tapButton('Register');
  await phone.inspectState('auth-register', 'Create your account');
  await phone.tapButton('Register');
  await phone.inspectState('auth-register-invalid', 'Use at least 10 characters');
}

async function visitNewAccount(openPhone) {
  const phone = await openPhone();
  await phone.register(buildLogin());
  await phone.fillField('Invite code', 'K7M4');
  await phone.inspectState('auth-join-team');
  await phone.fillField('Invite code', 'K7M4AA');
  await phone.tapButton('Join team');
  await phone.inspectState('auth-join-team-refused', /^No team has that code/);
  await phone.openCard('Create a new team');
  await phone.fillField('Team name', 'Night shift');
  await phone.inspectState('auth-create-team');
  await phone.tapButton('Create team');
  await phone.inspectState('projects-empty', 'No transfers yet');
  await phone.openTab('Account');
  await phone.openCard('Our hospitals');
  await phone.inspectState('account-hospitals-empty', 'No hospitals yet');
  await phone.tapButton('Enter a claim code');
  await phone.fillField('Claim code', 'AAAA-BBBB');
  await phone.tapButton('Claim hospital');
  await phone.inspectState('account-claim-refused', /wrong, used or expired/);
}

async function visitTeam(openPhone) {
  const phone = await openPhone(DEMO_ADMIN);
  await phone.openTab('Account');
  await phone.inspectState('account', '1 to approve');
  await phone.tapButton('Edit profile');
  await phone.inspectState('account-profile', 'Display name');
  await phone.tapButton('Close');
  await phone.tapButton('Invite by e-mail');
  await phone.inspectState('account-invite', 'Send invitation');
  await phone.tapButton('Close');
  await phone.tapButton('Replace invite code');
  await phone.inspectState('account-replace-code', 'Replace the invite code?');
  await phone.tapButton('Cancel');
  await phone.openCard('Members');
  await phone.inspectState('account-members', 'To approve');
  await phone.openCard('Dana R.');
  await phone.inspectState('account-member-menu', 'Make admin');
  await phone.tapButton('Remove from team');
  await phone.inspectState('account-remove-member', 'Remove Dana R.?');
  await phone.tapButton('Cancel');
  await phone.tapButton('Leave team');
  await phone.inspectState('account-leave-team', 'Leave this team?');
}

async function visitRoleSettings(openPhone) {
  const coordinatorPhone = await openPhone(DEMO_COORDINATOR);
  await coordinatorPhone.openTab('Account');
  await coordinatorPhone.inspectState('account-coordinator', 'Members');
  await coordinatorPhone.openCard('Our hospitals');
  await coordinatorPhone.inspectState('account-hospitals', 'Request bed-manager access');

  const managerPhone = await openPhone(DEMO_BED_MANAGER);
  await managerPhone.openTab('Account');
  await managerPhone.openCard('Notifications');
  await managerPhone.inspectState('account-notifications', 'Remind me by e-mail');
}

async function visitSecurity(openPhone) {
  const user = await createAdmin();
  const phone = await openPhone(user);
  await phone.openTab('Account');
  await phone.tapButton('About Wardline');
  await phone.inspectState('account-about', 'Data and credits');
  await phone.tapButton('Back');
  await phone.tapButton('Password and devices');
  await phone.inspectState('account-devices', 'This device');
  await phone.tapButton('Change password');
  await phone.inspectState('account-password', 'Current password');
  await phone.tapButton('Close');
  await phone.tapButton('Back');
  await phone.tapButton('Request data deletion');
  await phone.inspectState('account-deletion', 'What goes');
  await phone.tapButton('Request data deletion');
  await phone.inspectState('account-deletion-question', 'Delete your data?');
  await sendRequest(user, 'POST', '/me/deletion');
  await phone.inspectState('auth-session-ended', /session has ended/);
  await phone.submitSignIn(user);
  await phone.inspectState('auth-deletion-pending', 'Keep your account?');
}

export const accountTours = {
  'Sign in': visitSignIn,
  'a new account': visitNewAccount,
  'team administration': visitTeam,
  'the role settings': visitRoleSettings,
  'security and deletion': visitSecurity,
};
