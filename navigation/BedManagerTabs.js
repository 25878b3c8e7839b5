import TabNavigator from './TabNavigator';
import { useHospital } from '../hooks/useHospitals';
import { useNowMs } from '../hooks/useRuntime';
import BedsScreen from '../screens/beds/BedsScreen';
import { hasStaleUnit } from '../utils/bedReminders';

const STALE_OPTIONS = { tabBarBadge: '!', tabBarAccessibilityLabel: 'Beds, counts are stale' };

export default function BedManagerTabs({ hospitalId }) {
  const { data: hospital } = useHospital(hospitalId);
  const nowMs = useNowMs();
  const options = hospital && hasStaleUnit(hospital, nowMs) ? STALE_OPTIONS : {};
  return <TabNavigator roleTab={{ name: 'Beds', component: BedsScreen, options }} />;
}
