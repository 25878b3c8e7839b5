import { StyleSheet } from 'react-native';

import AppText from '../../components/basic/AppText';
import IconButton from '../../components/basic/IconButton';
import EmailField from '../../components/forms/EmailField';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import PromptSheet from '../../components/overlays/PromptSheet';
import { useConfirmedAction } from '../../components/overlays/useConfirmedAction';
import { colors, radii, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useShowOverlay } from '../../hooks/useOverlay';
import { useServices } from '../../hooks/useRuntime';
import { useTeamRequests } from '../../hooks/useTeam';
import { emailSchema } from '../../utils/schemas';
import { showSuccessToast } from '../../utils/toast';

const REPLACE_QUESTION = {
  title: 'Replace the invite code?',
  message: 'The current code stops working. Members who have already joined stay.',
  confirmLabel: 'Replace',
  isDestructive: true,
};

export default function InviteCodePanel({ team }) {
  const showOverlay = useShowOverlay();
  const { sharing } = useServices();
  const { sendInvitation, replaceInviteCode } = useTeamRequests();
  const replace = useConfirmedAction(REPLACE_QUESTION, replaceInviteCode);
  const share = useAction(() =>
    sharing.shareText(`Join ${team.name} on Wardline with the invite code ${team.inviteCode}`),
  );

  function inviteByMail() {
    showOverlay(PromptSheet, {
      title: 'Invite by e-mail',
      subtitle: 'They get the invite code and can then read your team’s transfers.',
      Input: EmailField,
      inputProps: { placeholder: 'colleague@hospital.org', autoComplete: 'off' },
      schema: emailSchema,
      submitLabel: 'Send invitation',
      async onSubmit(email) {
        await sendInvitation(email);
        showSuccessToast('Invitation sent');
      },
    });
  }

  return (
    <Row isSpread canWrap style={styles.panel}>
      <Column accessible>
        <AppText variant="caption">Invite code</AppText>
        <AppText variant="detailTitle" selectable style={styles.code}>
          {team.inviteCode}
        </AppText>
      </Column>
      <Row>
        <IconButton icon="refresh" label="Replace invite code" isLoading={replace.isPending} onPress={replace.run} />
        <IconButton icon="mail-outline" tone="info" label="Invite by e-mail" onPress={inviteByMail} />
        <IconButton icon="share-outline" tone="info" label="Share invite code" onPress={share.run} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.control, backgroundColor: colors.screen },
  code: { letterSpacing: 4 },
});
