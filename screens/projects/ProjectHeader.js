import { StyleSheet, useWindowDimensions } from 'react-native';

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
import { useNowMs } from '../../hooks/useRuntime';
import { formatNeed } from '../../utils/hospitalStatus';
import { getProjectOrigin } from '../../utils/search';
import { joinDetails } from '../../utils/text';
import { formatElapsedTime, formatRecentTime } from '../../utils/time';

// On a shorter screen, or with larger text, the steps would leave too little room for the call list.
const MIN_HEIGHT_FOR_STEPS = 640;

export default function ProjectHeader({ project }) {
  const nowMs = useNowMs();
  const { height, fontScale } = useWindowDimensions();
  const { chooseStatus, chooseAssignee, openMenu, isPending } = useProjectActions(project);
  const isClosed = project.status === 'closed';
  const status = PROJECT_STATUSES[project.status];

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
          <AppText variant="caption">
            {isClosed
              ? `opened ${formatRecentTime(project.createdAt, nowMs)}`
              : `open ${formatElapsedTime(project.createdAt, nowMs)}`}
          </AppText>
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
      {!isClosed && height / fontScale >= MIN_HEIGHT_FOR_STEPS && <StatusSteps status={project.status} />}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  summary: { marginVertical: -4 },
  badges: { flex: 1, rowGap: 0 },
  assignee: { alignItems: 'center' },
});
