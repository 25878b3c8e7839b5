import { registerRootComponent } from 'expo';

import App from './App';
import { parseApiUrl } from './services/apiUrl';
import { createCrashReporter } from './services/crashReporter';
import { createDeviceServices } from './services/deviceServices';
import { createNotifications } from './services/notifications';

const services = {
  crashReporter: createCrashReporter(),
  notifications: createNotifications(),
  ...createDeviceServices(parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ })),
};

registerRootComponent(() => <App services={services} />);
