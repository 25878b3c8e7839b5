import { StyleSheet } from 'react-native';

import TeamCard from './TeamCard';
import AppText from '../../components/basic/AppText';
import Avatar from '../../components/basic/Avatar';
import Badge from '../../components/basic/Badge';
import Banner from '../../components/basic/Banner';
import LinkButton from '../../components/basic/LinkButton';
import Column from '../../components/layout/Column';
import ListRow from '../../components/layout/ListRow';
import Row from '../../components/layout/Row';
import RowCard from '../../components/layout/RowCard';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import PromptSheet from '../../components/overlays/PromptSheet';
import OfflineBanner from '../../components/states/OfflineBanner';
import SkeletonCards from '../../components/states/SkeletonCards';
import { useSignOutAction } from '../../components/useSignOutAction';
import { PUSH_SCOPES, ROLE_LABELS } from '../../constants/accounts';
import { useAccountRequests } from '../../hooks/useAccount';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useShowOverlay } from '../../hooks/useOverlay';
import { useCurrentUser } from '../../hooks/useRuntime';
import { useTeam } from '../../hooks/useTeam';
import { getErrorMessage, isRefusalError } from '../../utils/errors';
import { nameSchema } from '../../utils/schemas';

function AccountHeader({ user }) {
  const showOverlay = useShowOverlay();
  const { updateProfile } = useAccountRequests();

  function editProfile() {
    showOverlay(PromptSheet, {
      title: 'Edit profile',
      subtitle: 'Your team sees this name on notes and projects.',
      inputProps: { label: 'Display name', icon: 'person-outline', autoComplete: 'name', autoCapitalize: 'words' },
      initialText: user.displayName,
      schema: nameSchema,
      submitLabel: 'Save',
      onSubmit: (displayName) => updateProfile({ displayName }),
    });
  }

  return (
    <ScreenHeader title="Account" actions={<LinkButton label="Edit profile" onPress={editProfile} />}>
      <Row gap="md">
        <Avatar name={user.displayName} size="large" />
        <Column isFlexible>
          <Row isSpread canWrap style={styles.nameRow}>
            <AppText variant="detailTitle" numberOfLines={1}>
              {user.displayName}
            </AppText>
            <Badge label={ROLE_LABELS[user.role]} tone="info" />
          </Row>
          <AppText variant="caption" numberOfLines={1}>
            {user.email}
          </AppText>
        </Column>
      </Row>
    </ScreenHeader>
  );
}

/** A team that cannot be loaded must not hide sign-out and data deletion, so its states stay inside this section. */
function TeamSection({ query }) {
  if (query.isPending) return <SkeletonCards cardCount={1} />;
  if (query.data && !isRefusalError(query.error)) return <TeamCard team={query.data} />;
  return (
    <Banner
      tone="warning"
      icon="warning"
      message={getErrorMessage(query.error)}
      actionLabel="Retry"
      onAction={query.refetch}
    />
  );
}

export default function AccountScreen({ navigation }) {
  const user = useCurrentUser();
  const teamQuery = useTeam();
  const isNarrow = useIsNarrow();
  const signOut = useSignOutAction();
  const getLinkProps = (screenName) => ({ hasChevron: true, onPress: () => navigation.navigate(screenName) });

  return (
    <Screen>
      <AccountHeader user={user} />
      {teamQuery.data && <OfflineBanner query={teamQuery} />}
      <ScrollContent onRefresh={teamQuery.refetch}>
        <TeamSection query={teamQuery} />
        <RowCard>
          <ListRow icon="notifications" title="Notifications" {...getLinkProps('NotificationSettings')}>
            {!isNarrow && <AppText variant="caption">{PUSH_SCOPES[user.pushScope].label}</AppText>}
          </ListRow>
          <ListRow icon="lock-closed" title="Password and devices" {...getLinkProps('Security')} />
          <ListRow icon="information-circle" title="About Wardline" {...getLinkProps('About')} />
        </RowCard>
        <RowCard>
          <ListRow
            icon="log-out-outline"
            title={signOut.isPending ? 'Signing out…' : 'Sign out'}
            hasChevron
            onPress={signOut.run}
          />
          <ListRow icon="trash-outline" title="Request data deletion" isDestructive {...getLinkProps('DataDeletion')} />
        </RowCard>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  nameRow: { rowGap: 2 },
});
