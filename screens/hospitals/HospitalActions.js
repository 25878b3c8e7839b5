import { useNavigation } from '@react-navigation/native';

import ProjectPickerSheet from './ProjectPickerSheet';
import Button from '../../components/basic/Button';
import ButtonRow from '../../components/basic/ButtonRow';
import BottomBar from '../../components/layout/BottomBar';
import { useAction } from '../../hooks/useAction';
import { useCallHospital } from '../../hooks/useCallHospital';
import { useStartNote } from '../../hooks/useNotes';
import { useShowOverlay } from '../../hooks/useOverlay';
import { useProjectRequests } from '../../hooks/useProjects';

function getCallLabel(hospital) {
  if (!hospital.transferPhone) return 'No number listed';
  return hospital.isMainLine ? 'Call main line' : 'Call transfer center';
}

export default function HospitalActions({ hospital, projectId, isWatched }) {
  const navigation = useNavigation();
  const showOverlay = useShowOverlay();
  const startNote = useStartNote();
  const callHospital = useCallHospital(projectId);
  const { watchHospital, unwatchHospital } = useProjectRequests();

  /** Without a project it asks for one, and the screen then stays with that project. */
  async function resolveProjectId() {
    if (projectId) return projectId;
    const project = await showOverlay(ProjectPickerSheet);
    if (project) navigation.setParams({ projectId: project.id });
    return project?.id;
  }

  const toggleWatch = useAction(async () => {
    const targetId = await resolveProjectId();
    if (targetId) await (isWatched ? unwatchHospital : watchHospital)(targetId, hospital.id);
  });

  async function logContact() {
    const targetId = await resolveProjectId();
    if (targetId) startNote({ projectId: targetId, hospital, mode: 'new' });
  }

  return (
    <BottomBar>
      <Button
        label={getCallLabel(hospital)}
        icon="call"
        isDisabled={!hospital.transferPhone}
        onPress={() => callHospital(hospital)}
      />
      <ButtonRow>
        <Button
          label={isWatched ? 'Stop watching' : 'Watch for this project'}
          icon={isWatched ? 'eye-off-outline' : 'eye-outline'}
          variant="secondary"
          isCompact
          isLoading={toggleWatch.isPending}
          onPress={toggleWatch.run}
        />
        <Button label="Log contact" icon="create-outline" variant="secondary" isCompact onPress={logContact} />
      </ButtonRow>
    </BottomBar>
  );
}
