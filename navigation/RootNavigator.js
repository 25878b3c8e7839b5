import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import RoleTabs from './RoleTabs';
import OverlayHost from '../components/overlays/OverlayHost';
import { colors } from '../constants/theme';
import { useCurrentUser } from '../hooks/useRuntime';
import AboutScreen from '../screens/account/AboutScreen';
import DataDeletionScreen from '../screens/account/DataDeletionScreen';
import MembersScreen from '../screens/account/MembersScreen';
import NotificationSettingsScreen from '../screens/account/NotificationSettingsScreen';
import SecurityScreen from '../screens/account/SecurityScreen';
import TeamHospitalsScreen from '../screens/account/TeamHospitalsScreen';
import DeletionPendingScreen from '../screens/auth/DeletionPendingScreen';
import JoinTeamScreen from '../screens/auth/JoinTeamScreen';
import PasswordResetScreen from '../screens/auth/PasswordResetScreen';
import RegistrationScreen from '../screens/auth/RegistrationScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import FeedScreen from '../screens/beds/FeedScreen';
import HospitalDetailScreen from '../screens/hospitals/HospitalDetailScreen';
import ProjectSearchScreen from '../screens/hospitals/ProjectSearchScreen';
import ProjectDetailScreen from '../screens/projects/ProjectDetailScreen';
import ProjectFormScreen from '../screens/projects/ProjectFormScreen';
import UnsentNotesScreen from '../screens/projects/UnsentNotesScreen';

const Stack = createNativeStackNavigator();
const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.screen },
};

function renderScreens(user) {
  if (!user) {
    return (
      <>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Registration" component={RegistrationScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </>
    );
  }
  if (user.deletionRequestedAt) return <Stack.Screen name="DeletionPending" component={DeletionPendingScreen} />;
  if (!user.teamId) {
    return (
      <>
        <Stack.Screen name="JoinTeam" component={JoinTeamScreen} />
        <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
      </>
    );
  }
  return (
    <>
      <Stack.Screen name="Tabs" component={RoleTabs} />
      <Stack.Screen name="ProjectForm" component={ProjectFormScreen} options={{ animation: 'slide_from_bottom' }} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
      <Stack.Screen name="ProjectSearch" component={ProjectSearchScreen} />
      <Stack.Screen name="UnsentNotes" component={UnsentNotesScreen} />
      <Stack.Screen name="HospitalDetail" component={HospitalDetailScreen} />
      <Stack.Screen name="Feed" component={FeedScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="TeamHospitals" component={TeamHospitalsScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Security" component={SecurityScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
    </>
  );
}

export default function RootNavigator() {
  const user = useCurrentUser();
  return (
    <NavigationContainer theme={THEME}>
      <OverlayHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>{renderScreens(user)}</Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
