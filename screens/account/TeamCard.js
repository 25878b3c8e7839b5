import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import InviteCodePanel from './InviteCodePanel';
import AppText from '../../components/basic/AppText';
import Badge from '../../components/basic/Badge';
import Card from '../../components/layout/Card';
import CardHeading from '../../components/layout/CardHeading';
import Divider from '../../components/layout/Divider';
import ListRow from '../../components/layout/ListRow';
import { spacing } from '../../constants/theme';
import { useCurrentUser } from '../../hooks/useRuntime';

export default function TeamCard({ team }) {
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const requestCount = team.members.filter((member) => member.requestedHospitalId).length;
  return (
    <Card style={styles.card}>
      <CardHeading title={team.name} />
      {team.inviteCode && <InviteCodePanel team={team} />}
      <View>
        <ListRow icon="people" title="Members" hasChevron onPress={() => navigation.navigate('Members')}>
          {isAdmin && requestCount > 0 ? (
            <Badge label={`${requestCount} to approve`} tone="warning" />
          ) : (
            <AppText variant="caption">{team.members.length}</AppText>
          )}
        </ListRow>
        <Divider />
        <ListRow icon="business" title="Our hospitals" hasChevron onPress={() => navigation.navigate('TeamHospitals')}>
          <AppText variant="caption">{team.hospitals.length}</AppText>
        </ListRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
});
