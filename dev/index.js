import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';

// Each module imports packages that fail on the other platform, so only one is evaluated.
const services =
  Platform.OS === 'web'
    ? require('./browserServices').createBrowserServices()
    : require('./phoneServices').createPhoneServices();

registerRootComponent(() => <App services={services} />);
