import { StyleSheet } from 'react-native';

import StatusSteps from './StatusSteps';
import { useProjectActions } from './useProjectActions';
import AppText from '../../components/basic/AppText';
import Avatar from '../../components/basic/Avatar';
import Badge from '../../components/basic/Badge';
import IconButton from '../../components/basic/IconButton';
import Touchable from '../../components/basic/Touchable';
import Row from '../../components/layout/Row';
import ScreenHeader from '../../components/layout/ScreenHeader';
import { PROJECT_STATUSES, URGENCIES } from '../../constants/projects';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNowMs } from '../../hooks/useRuntime';
import { formatNeed } from '../../utils/hospitalStatus';
import { getProjectOrigin } from '../../utils/search';
import { joinDetails } from '../../utils/text';
import { formatElapsedTime, formatRecentTime } from '../../utils/time';

/** When room is short, the age and the steps give way to the call list. */
export default function ProjectHeader({ project }) {
  const nowMs = useNowMs();
  const isNarrow = useIsNarrow();
  const { chooseStatus, chooseAssignee, openMenu, isPending } = useProjectActions(project);
  const isClosed = project.status === 'closed';
  const status = PROJECT_STATUSES[project.status];
  const age = isClosed
    ? `opened ${formatRecentTime(project.createdAt, nowMs)}`
    : `open ${formatElapsedTime(project.createdAt, nowMs)}`;

  return (
    <ScreenHeader
      exit="back"
      title={project.label}
      subtitle={joinDetails(formatNeed(project), getProjectOrigin(project).name)}
      actions={
        <IconButton icon="ellipsis-horizontal" label="Project actions" isLoading={isPending} onPress={openMenu} />
      }
    >
      <Row style={styles.summary}>
        <Row canWrap style={styles.badges}>
          <Touchable aria-label={`Status: ${status.label}`} disabled={isClosed} onPress={chooseStatus}>
            <Badge {...status} trailingIcon={isClosed ? undefined : 'chevron-down'} />
          </Touchable>
          <Badge {...URGENCIES[project.urgency]} />
          {!isNarrow && <AppText variant="caption">{age}</AppText>}
        </Row>
        <Touchable
          aria-label={`Assigned to: ${project.assigneeName ?? 'nobody'}`}
          disabled={isClosed}
          onPress={chooseAssignee}
          style={styles.assignee}
        >
          <Avatar name={project.assigneeName} fallbackIcon="person-add" />
        </Touchable>
      </Row>
      {!isClosed && !isNarrow && <StatusSteps status={project.status} />}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: -4 },
  badges: { flex: 1, rowGap: 0 },
  assignee: { alignItems: 'center' },
});
