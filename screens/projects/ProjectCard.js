import { memo } from 'react';

import AppText from '../../components/basic/AppText';
import Avatar from '../../components/basic/Avatar';
import Badge from '../../components/basic/Badge';
import Icon from '../../components/basic/Icon';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Divider from '../../components/layout/Divider';
import Row from '../../components/layout/Row';
import { OUTCOMES, PROJECT_STATUSES, URGENCIES } from '../../constants/projects';
import { colors } from '../../constants/theme';
import { useNowMs } from '../../hooks/useRuntime';
import { isCallbackOverdue, isSeekingHospital } from '../../utils/callList';
import { formatNeed } from '../../utils/hospitalStatus';
import { formatCount, joinPhrases } from '../../utils/text';
import { formatDataAge, formatElapsedTime } from '../../utils/time';

function describeProgress(project, nowMs) {
  const contact = project.acceptance ?? project.latestContact;
  if (!contact) {
    return project.watchCount > 0
      ? { icon: 'eye-outline', text: `Watching ${formatCount(project.watchCount, 'hospital')}` }
      : null;
  }
  if (isSeekingHospital(project) && isCallbackOverdue(contact, nowMs)) {
    const text = `No callback from ${contact.hospitalName} for ${formatElapsedTime(contact.at, nowMs)}`;
    return { icon: 'alert-circle', text, color: colors.errorText };
  }
  const { icon, summary } = OUTCOMES[contact.outcome];
  return { icon, text: `${summary} ${contact.hospitalName}` };
}

function ProjectCard({ project, onOpen }) {
  const nowMs = useNowMs();
  const status = PROJECT_STATUSES[project.status];
  const urgency = URGENCIES[project.urgency];
  const progress = describeProgress(project, nowMs);
  const age = `updated ${formatDataAge(project.updatedAt, nowMs)}`;
  const assignment = project.assigneeName ? `assigned to ${project.assigneeName}` : 'unassigned';

  return (
    <Card
      aria-label={joinPhrases(
        project.label,
        formatNeed(project),
        status.label,
        urgency.label,
        progress?.text,
        age,
        assignment,
      )}
      onPress={() => onOpen(project.id)}
    >
      <Row isTopAligned>
        <Column isFlexible>
          <AppText variant="cardTitle">{project.label}</AppText>
          <AppText variant="caption">{formatNeed(project)}</AppText>
        </Column>
        <Badge {...status} />
      </Row>
      {progress && (
        <Row>
          <Icon name={progress.icon} size={16} color={progress.color} />
          <AppText variant="caption" color={progress.color ?? colors.secondaryTextOnGrey}>
            {progress.text}
          </AppText>
        </Row>
      )}
      <Divider />
      <Row>
        <Column isFlexible>
          <Row canWrap>
            <Badge {...urgency} />
            <AppText variant="caption">{age}</AppText>
          </Row>
        </Column>
        {project.assigneeName && <Avatar name={project.assigneeName} />}
      </Row>
    </Card>
  );
}

export default memo(ProjectCard);
