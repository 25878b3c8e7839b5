import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import AppText from '../../components/basic/AppText';
import Icon from '../../components/basic/Icon';
import IconTile from '../../components/basic/IconTile';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { colors, radii, spacing } from '../../constants/theme';
import { getAlertAppearance } from '../../utils/alerts';
import { joinPhrases } from '../../utils/text';
import { formatTimeOfDay } from '../../utils/time';

const MARK_READ_ACTIONS = [{ name: 'markRead', label: 'Mark read' }];

function renderSwipeHint() {
  return (
    <View aria-hidden style={styles.swipeHint}>
      <Icon name="checkmark-done" color={colors.primary} />
      <AppText variant="badge" color={colors.primary}>
        Read
      </AppText>
    </View>
  );
}

function AlertCard({ alert, onOpen, onMarkRead }) {
  const swipeableRef = useRef(null);
  // The card moves with the finger, so a swipe also ends as a press on it.
  const isSwipingRef = useRef(false);
  const time = formatTimeOfDay(alert.updatedAt);
  const hasChanged = alert.before !== alert.after;

  function handleSwipe() {
    swipeableRef.current.close();
    onMarkRead(alert);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={!alert.read}
      renderRightActions={renderSwipeHint}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableOpen={handleSwipe}
      onSwipeableClose={() => (isSwipingRef.current = false)}
    >
      <Card
        aria-label={joinPhrases(
          !alert.read && 'Unread',
          alert.title,
          alert.hospitalName,
          hasChanged && `from ${alert.before} to ${alert.after}`,
          alert.projectLabel,
          time,
        )}
        accessibilityActions={alert.read ? undefined : MARK_READ_ACTIONS}
        onAccessibilityAction={() => onMarkRead(alert)}
        onPress={() => !isSwipingRef.current && onOpen(alert)}
      >
        <Row gap="md" isTopAligned>
          <IconTile {...getAlertAppearance(alert)} />
          <Column isFlexible gap="xs">
            <Row isSpread isTopAligned>
              <AppText variant="cardTitle">{alert.title}</AppText>
              <Row>
                <AppText variant="caption">{time}</AppText>
                {!alert.read && <View style={styles.unreadDot} />}
              </Row>
            </Row>
            <AppText color={colors.secondaryTextOnGrey} style={styles.hospitalName}>
              {alert.hospitalName}
            </AppText>
            {hasChanged && (
              <Row canWrap style={styles.change}>
                <AppText variant="caption">{alert.before}&nbsp;→</AppText>
                <AppText variant="strongCaption">{alert.after}</AppText>
              </Row>
            )}
            <Row gap="xs">
              <Icon name="folder-outline" size={14} />
              <AppText variant="caption">{alert.projectLabel}</AppText>
            </Row>
          </Column>
        </Row>
      </Card>
    </ReanimatedSwipeable>
  );
}

export default memo(AlertCard);

const styles = StyleSheet.create({
  swipeHint: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.xl },
  unreadDot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.primary },
  hospitalName: { marginTop: -spacing.xs, fontSize: 14 },
  change: { columnGap: 6, rowGap: 0 },
});
