import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AuthLayout from './AuthLayout';
import InviteCodeInput from './InviteCodeInput';
import AppText from '../../components/basic/AppText';
import Button from '../../components/basic/Button';
import IconTile from '../../components/basic/IconTile';
import LinkButton from '../../components/basic/LinkButton';
import { inputStyles } from '../../components/forms/inputStyles';
import SubmitError from '../../components/forms/SubmitError';
import TextField from '../../components/forms/TextField';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import { useSignOutAction } from '../../components/useSignOutAction';
import { INVITE_CODE_LENGTH } from '../../constants/accounts';
import { colors } from '../../constants/theme';
import { useFormAction } from '../../hooks/useAction';
import { useTeamRequests } from '../../hooks/useTeam';
import { nameSchema } from '../../utils/schemas';

function ChoiceCard({ icon, title, description, isSelected, onSelect, children }) {
  return (
    <Card onPress={isSelected ? undefined : onSelect} style={isSelected ? inputStyles.focused : styles.unselectedCard}>
      <Row gap="md">
        <IconTile icon={icon} tone={isSelected ? 'brand' : 'info'} />
        <Column isFlexible>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="caption" color={colors.secondaryTextOnGrey}>
            {description}
          </AppText>
        </Column>
      </Row>
      {isSelected && children}
    </Card>
  );
}

export default function JoinTeamScreen({ navigation }) {
  const { joinTeam } = useTeamRequests();
  const signOut = useSignOutAction();
  const [isCreating, setIsCreating] = useState(false);
  const [inviteCode, setInviteCode] = useState('');
  const [teamName, setTeamName] = useState('');
  const nameError = nameSchema.safeParse(teamName).error?.issues[0].message;
  const isValid = isCreating ? !nameError : inviteCode.length === INVITE_CODE_LENGTH;
  const join = useFormAction(() => joinTeam({ inviteCode }));
  const create = useFormAction(() => joinTeam({ teamName }));
  const action = isCreating ? create : join;
  const submitForm = () => isValid && action.run();

  return (
    <AuthLayout
      title="Join your team"
      introduction="Your team shares transfers, notes and alerts."
      footer={
        <>
          <SubmitError error={action.error} />
          <Button
            label={isCreating ? 'Create team' : 'Join team'}
            isDisabled={!isValid}
            isLoading={action.isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      <ChoiceCard
        icon="key"
        title="I have an invite code"
        description="6 characters, from your team admin"
        isSelected={!isCreating}
        onSelect={() => setIsCreating(false)}
      >
        <InviteCodeInput value={inviteCode} onChangeText={setInviteCode} onSubmit={submitForm} />
      </ChoiceCard>
      <ChoiceCard
        icon="people"
        title="Create a new team"
        description="You become its admin"
        isSelected={isCreating}
        onSelect={() => setIsCreating(true)}
      >
        <TextField
          aria-label="Team name"
          placeholder="Team name"
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          value={teamName}
          error={teamName ? nameError : undefined}
          onChangeText={setTeamName}
          onSubmitEditing={submitForm}
        />
      </ChoiceCard>
      <Row isSpread canWrap>
        <LinkButton label="Sign out" isLoading={signOut.isPending} onPress={signOut.run} />
        <LinkButton
          label="Request data deletion"
          color={colors.secondaryText}
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </Row>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  unselectedCard: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
});
