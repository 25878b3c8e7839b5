import { DIVERSIONS } from '../constants/hospitals';

export function getAlertAppearance(alert) {
  if (alert.diversion !== 'open')
    return { icon: DIVERSIONS[alert.diversion].icon, tone: DIVERSIONS[alert.diversion].tone };
  return { icon: alert.kind === 'specialtyChanged' ? 'medkit' : 'bed', tone: alert.canAccept ? 'success' : 'danger' };
}

export function formatUnreadCount(unreadCount) {
  return unreadCount > 99 ? '99+' : String(unreadCount);
}
