import { useNavigation } from '@react-navigation/native';

import Avatar from '../../components/basic/Avatar';
import Dialog from '../../components/overlays/Dialog';
import MenuSheet from '../../components/overlays/MenuSheet';
import OptionSheet from '../../components/overlays/OptionSheet';
import { useConfirmedAction } from '../../components/overlays/useConfirmedAction';
import { PROJECT_STATUSES } from '../../constants/projects';
import { useAction } from '../../hooks/useAction';
import { useFetchAllNotes } from '../../hooks/useNotes';
import { useShowOverlay } from '../../hooks/useOverlay';
import { useProjectRequests } from '../../hooks/useProjects';
import { useCurrentUser, useRuntime } from '../../hooks/useRuntime';
import { useTeam } from '../../hooks/useTeam';
import { formatCount, toOptions } from '../../utils/text';
import { renderTransferRecord } from '../../utils/transferRecord';

const CLOSE_QUESTION = {
  title: 'Close this project?',
  message: 'Its alerts stop and it can’t be reopened. Its notes stay.',
  confirmLabel: 'Close project',
  isDestructive: true,
};

/** Returns the function that offers to share the user's private outcomes. It resolves to false when dismissed. */
function useOfferToShareOutcomes(projectId) {
  const { noteQueue } = useRuntime();
  const showOverlay = useShowOverlay();
  const fetchAllNotes = useFetchAllNotes();

  return async (message) => {
    const privateNotes = (await fetchAllNotes(projectId)).filter(
      (note) => note.outcome && note.visibility === 'private',
    );
    if (privateNotes.length === 0) return true;
    const title = `Share ${formatCount(privateNotes.length, 'private call note')} first?`;
    const shouldShare = await showOverlay(Dialog, {
      title,
      message,
      confirmLabel: 'Share with team',
      cancelLabel: 'Keep private',
    });
    if (shouldShare) {
      await Promise.all(privateNotes.map((note) => noteQueue.updateNote({ ...note, visibility: 'team' })));
      await noteQueue.flush();
    }
    return shouldShare !== undefined;
  };
}

function listAssigneeOptions(members, user) {
  const memberOptions = members.map(({ id, displayName }) => ({
    value: id,
    label: id === user.id ? `${displayName} (you)` : displayName,
    leading: <Avatar name={displayName} />,
  }));
  return [{ value: null, label: 'Nobody', leading: <Avatar /> }, ...memberOptions];
}

export function useProjectActions(project) {
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();
  const user = useCurrentUser();
  const { api, clockStore, services } = useRuntime();
  const { updateProject } = useProjectRequests();
  const members = useTeam().data?.members ?? [user];
  const fetchAllNotes = useFetchAllNotes();
  const offerToShareOutcomes = useOfferToShareOutcomes(project.id);

  const close = useConfirmedAction(CLOSE_QUESTION, () => updateProject(project.id, { status: 'closed' }));
  const update = useAction((patch) => updateProject(project.id, patch));

  const handOver = useAction(async (assigneeId) => {
    if (await offerToShareOutcomes('Whoever takes over can’t see them, and may call the same hospitals again.')) {
      await updateProject(project.id, { assigneeId });
    }
  });

  const shareRecord = useAction(async () => {
    if (!(await offerToShareOutcomes('The transfer record leaves out private notes, so these calls would be missing.')))
      return;
    const notes = await fetchAllNotes(project.id);
    const record = {
      project: await api.getProject(project.id),
      notes,
      exporterName: user.displayName,
      nowMs: clockStore.getState().getServerTimeMs(),
    };
    await services.sharing.sharePdf(renderTransferRecord(record));
  });

  async function chooseStatus() {
    const status = await showOverlay(OptionSheet, {
      title: 'Change status',
      options: toOptions(PROJECT_STATUSES),
      value: project.status,
    });
    if (status === 'closed') await close.run();
    else if (status) update.run({ status });
  }

  async function chooseAssignee() {
    const assigneeId = await showOverlay(OptionSheet, {
      title: 'Assign to',
      options: listAssigneeOptions(members, user),
      value: project.assigneeId,
    });
    if (assigneeId === user.id) update.run({ assigneeId });
    else if (assigneeId !== undefined) handOver.run(assigneeId);
  }

  function openMenu() {
    const isActive = project.status !== 'closed';
    showOverlay(MenuSheet, {
      title: project.label,
      items: [
        isActive &&
          project.assigneeId !== user.id && {
            title: 'Take over',
            icon: 'hand-left',
            onPress: () => update.run({ assigneeId: user.id }),
          },
        isActive && { title: 'Assign to a member', icon: 'person-add', onPress: chooseAssignee },
        isActive && { title: 'Change status', icon: 'flag', onPress: chooseStatus },
        isActive && {
          title: 'Edit project',
          icon: 'create',
          onPress: () => navigation.navigate('ProjectForm', { project }),
        },
        {
          title: 'Share transfer record',
          description: 'A PDF for the chart',
          icon: 'document-text',
          onPress: shareRecord.run,
        },
        isActive && { title: 'Close project', icon: 'archive', isDestructive: true, onPress: close.run },
      ],
    });
  }

  const isPending = [close, update, handOver, shareRecord].some((action) => action.isPending);
  return { chooseStatus, chooseAssignee, openMenu, isPending };
}
