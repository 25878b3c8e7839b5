import Dialog from '../../components/overlays/Dialog';
import MenuSheet from '../../components/overlays/MenuSheet';
import { useAction } from '../../hooks/useAction';
import { useShowOverlay } from '../../hooks/useOverlay';
import { useTeamRequests } from '../../hooks/useTeam';

function listMemberActions(member, requests) {
  const name = member.displayName;
  return [
    member.role !== 'admin' && {
      item: { title: 'Make admin', icon: 'shield-checkmark' },
      question: {
        title: `Make ${name} an admin?`,
        message: 'Admins invite and remove members and approve bed managers. This can’t be undone.',
        confirmLabel: 'Make admin',
      },
      request: requests.makeAdmin,
    },
    member.hospitalId && {
      item: { title: 'Revoke bed-manager access', icon: 'bed', isDestructive: true },
      question: {
        title: `Revoke access for ${name}?`,
        message: 'They can no longer publish, and a feed key that they created stops working.',
        confirmLabel: 'Revoke',
      },
      request: requests.revokeBedManager,
    },
    !member.isCurrentUser && {
      item: { title: 'Remove from team', icon: 'person-remove', isDestructive: true },
      question: {
        title: `Remove ${name}?`,
        message: 'They lose access at once, their projects pass to the admin, and the invite code changes.',
        confirmLabel: 'Remove',
      },
      request: requests.removeMember,
    },
  ].filter(Boolean);
}

/** Returns `getMenuOpener(member)`, which is undefined when an admin can do nothing to that member. */
export function useMemberMenu() {
  const showOverlay = useShowOverlay();
  const requests = useTeamRequests();
  const confirmAndRun = useAction(async ({ member, item, question, request }) => {
    if (await showOverlay(Dialog, { ...question, isDestructive: item.isDestructive })) await request(member.id);
  });

  return (member) => {
    const items = listMemberActions(member, requests).map((action) => ({
      ...action.item,
      onPress: () => confirmAndRun.run({ ...action, member }),
    }));
    return items.length > 0
      ? () => showOverlay(MenuSheet, { title: member.displayName, subtitle: member.email, items })
      : undefined;
  };
}
