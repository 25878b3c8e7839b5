import TabNavigator from './TabNavigator';
import SearchScreen from '../screens/hospitals/SearchScreen';

export default function CoordinatorTabs() {
  return <TabNavigator roleTab={{ name: 'Search', component: SearchScreen }} />;
}
