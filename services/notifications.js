import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const ANDROID_CHANNEL_ID = 'alerts';

/** Android shows no permission prompt and issues no token until a channel exists. */
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Hospital alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** A push sent directly through APNs or FCM has its data in the trigger, and not always in the content. */
function getPushData({ request }) {
  return { ...request.trigger?.payload, ...request.trigger?.remoteMessage?.data, ...request.content.data };
}

export function createNotifications() {
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => ({
      // In the foreground the socket has already shown an alert as a toast.
      shouldShowBanner: getPushData(notification).type !== 'alert',
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    /** Resolves to "granted", "undetermined" (the app may ask) or "denied" (only the settings can change it). */
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    /** The native token, because an Expo token would route pushes through a hosted service. */
    async getPushToken() {
      await createAndroidChannel();
      return (await Notifications.getDevicePushTokenAsync()).data;
    },

    /** Reports the data of each tapped notification once, including one tapped before the subscription. */
    subscribeToTaps(listener) {
      const reportTap = (response) => {
        Notifications.clearLastNotificationResponse();
        listener(getPushData(response.notification));
      };
      const earlierResponse = Notifications.getLastNotificationResponse();
      if (earlierResponse) reportTap(earlierResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
