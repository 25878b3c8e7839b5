import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNoteMenu } from './useNoteMenu';
import AppText from '../../components/basic/AppText';
import Avatar from '../../components/basic/Avatar';
import Badge from '../../components/basic/Badge';
import Icon from '../../components/basic/Icon';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { OUTCOMES, VISIBILITIES } from '../../constants/projects';
import { colors, radii, spacing } from '../../constants/theme';
import { useCurrentUser, useNowMs } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../utils/errors';
import { getOutcomeDetail } from '../../utils/notes';
import { joinDetails, joinPhrases } from '../../utils/text';
import { formatRecentTime } from '../../utils/time';

const SYNC_BADGES = {
  pending: { label: 'pending sync', icon: 'sync', tone: 'warning' },
  refused: { label: 'not sent', icon: 'alert-circle', tone: 'danger' },
};

function NoteCard({ note, isLast }) {
  const openNoteMenu = useNoteMenu();
  const isOwn = note.authorId === useCurrentUser().id;
  const author = isOwn ? 'You' : note.authorName;
  const time = joinDetails(formatRecentTime(note.createdAt, useNowMs()), note.editedAt && 'edited');
  const heading = joinDetails(OUTCOMES[note.outcome]?.label, note.hospitalName, getOutcomeDetail(note));
  const visibility = VISIBILITIES[note.visibility];
  const syncBadge = SYNC_BADGES[note.syncState];
  const refusal = note.errorCode && getErrorMessage({ code: note.errorCode });
  const interactionProps = isOwn
    ? {
        'aria-label': joinPhrases('Your note', time, visibility.label, heading, note.text, syncBadge?.label, refusal),
        onPress: () => openNoteMenu(note),
      }
    : { accessible: true };

  return (
    <View style={styles.row}>
      <View style={styles.timeline}>
        <Avatar name={note.authorId && note.authorName} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <Card style={styles.card} {...interactionProps}>
        <Row isSpread canWrap>
          <AppText variant="label">
            {author} <AppText variant="caption">{time}</AppText>
          </AppText>
          <Row gap="xs">
            <Badge {...visibility} />
            {isOwn && <Icon name="ellipsis-vertical" size={16} />}
          </Row>
        </Row>
        <Column>
          {Boolean(heading) && <AppText variant="label">{heading}</AppText>}
          <AppText>{note.text}</AppText>
        </Column>
        {syncBadge && (
          <Row canWrap>
            <Badge {...syncBadge} />
            {refusal && <AppText variant="caption">{refusal}</AppText>}
          </Row>
        )}
      </Card>
    </View>
  );
}

export default memo(NoteCard);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  timeline: { alignItems: 'center', gap: spacing.xs },
  connector: { flex: 1, width: 2, marginBottom: -spacing.sm, backgroundColor: colors.border },
  card: { flex: 1, gap: 6, padding: spacing.md, borderRadius: radii.tile },
});
