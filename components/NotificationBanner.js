import { useNotificationPermission, useRequestNotificationPermission } from '../hooks/useNotifications';
import { useCurrentUser, useServices } from '../hooks/useRuntime';
import Banner from './basic/Banner';

/** Says why alerts would not reach this phone while it is locked, and offers the remedy. */
export default function NotificationBanner() {
  const { isPushAvailable } = useCurrentUser();
  const { links } = useServices();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const appearance = { isFullWidth: true, tone: 'info', icon: 'notifications-off-outline' };

  if (!isPushAvailable) {
    return (
      <Banner
        {...appearance}
        message="Your Wardline server can’t send notifications. Alerts arrive only while the app is open."
      />
    );
  }
  if (!permission || permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? { actionLabel: 'Open settings', onAction: links.openSettings }
      : { actionLabel: 'Turn on', onAction: requestPermission };
  return <Banner {...appearance} {...action} message="Notifications are off on this phone" />;
}
