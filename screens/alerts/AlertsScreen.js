import { useCallback } from 'react';

import AlertCard from './AlertCard';
import AppText from '../../components/basic/AppText';
import Button from '../../components/basic/Button';
import LinkButton from '../../components/basic/LinkButton';
import CardList from '../../components/layout/CardList';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import NotificationBanner from '../../components/NotificationBanner';
import EmptyState from '../../components/states/EmptyState';
import QueryContent from '../../components/states/QueryContent';
import { tones } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useAlerts, useMarkAlertsRead, useOpenAlert } from '../../hooks/useAlerts';
import { useIsLive, useIsOnline, useNowMs } from '../../hooks/useRuntime';
import { formatUnreadCount } from '../../utils/alerts';
import { joinDetails } from '../../utils/text';
import { formatRelativeDay, sortNewestFirst } from '../../utils/time';
import { showErrorToast } from '../../utils/toast';

function getConnectionState(isOnline, isLive) {
  if (!isOnline) return { label: 'Offline', tone: 'danger' };
  return isLive ? { label: 'Live', tone: 'success' } : { label: 'Reconnecting', tone: 'warning' };
}

function ConnectionSummary({ unreadCount }) {
  const { label, tone } = getConnectionState(useIsOnline(), useIsLive());
  return (
    <>
      <AppText variant="caption" color={tones[tone].accent} aria-hidden>
        {'● '}
      </AppText>
      {joinDetails(label, unreadCount > 0 && `${formatUnreadCount(unreadCount)} unread`)}
    </>
  );
}

export default function AlertsScreen({ navigation }) {
  const query = useAlerts();
  const nowMs = useNowMs();
  const openAlert = useOpenAlert();
  const markAlertsRead = useMarkAlertsRead();
  const alerts = sortNewestFirst(query.data?.items ?? [], 'updatedAt');
  const unreadCount = query.data?.unreadCount ?? 0;
  const markAllRead = useAction(() => markAlertsRead({ updatedAt: alerts[0].updatedAt }));
  const markOneRead = useCallback((alert) => markAlertsRead(alert).catch(showErrorToast), [markAlertsRead]);

  const renderAlerts = () =>
    alerts.length > 0 ? (
      <CardList
        items={alerts}
        query={query}
        getSectionTitle={(alert) => formatRelativeDay(alert.updatedAt, nowMs)}
        renderCard={(alert) => <AlertCard alert={alert} onOpen={openAlert} onMarkRead={markOneRead} />}
      />
    ) : (
      <ScrollContent onRefresh={query.refetch}>
        <EmptyState
          icon="notifications-outline"
          title="Watch a hospital to get alerts"
          message="You’ll hear the moment its beds, diversion or specialties change."
        >
          <Button label="Go to projects" variant="secondary" onPress={() => navigation.navigate('Projects')} />
        </EmptyState>
      </ScrollContent>
    );

  return (
    <Screen>
      <ScreenHeader
        title="Alerts"
        subtitle={<ConnectionSummary unreadCount={unreadCount} />}
        actions={
          unreadCount > 0 && (
            <LinkButton label="Mark all read" isLoading={markAllRead.isPending} onPress={markAllRead.run} />
          )
        }
      />
      <NotificationBanner />
      <QueryContent query={query}>{renderAlerts}</QueryContent>
    </Screen>
  );
}
