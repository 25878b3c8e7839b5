import { ActivityIndicator } from 'react-native';

import OptionRow from '../../components/forms/OptionRow';
import SwitchRow from '../../components/forms/SwitchRow';
import RowCard from '../../components/layout/RowCard';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionTitle from '../../components/layout/SectionTitle';
import NotificationBanner from '../../components/NotificationBanner';
import { PUSH_SCOPES } from '../../constants/accounts';
import { colors } from '../../constants/theme';
import { useAccountRequests } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCurrentUser } from '../../hooks/useRuntime';
import { toOptions } from '../../utils/text';

export default function NotificationSettingsScreen() {
  const user = useCurrentUser();
  const update = useAction(useAccountRequests().updateProfile);
  return (
    <Screen>
      <ScreenHeader
        exit="back"
        title="Notifications"
        subtitle="They never show a project label or a note"
        actions={update.isPending && <ActivityIndicator color={colors.primary} aria-label="Saving" />}
      />
      <NotificationBanner />
      <ScrollContent>
        <SectionTitle title="Notify me about" />
        <RowCard role="radiogroup" aria-label="Notify me about">
          {toOptions(PUSH_SCOPES).map((option) => (
            <OptionRow
              key={option.value}
              option={option}
              isSelected={option.value === user.pushScope}
              onSelect={(pushScope) => update.run({ pushScope })}
            />
          ))}
        </RowCard>
        {user.hospitalId && (
          <>
            <SectionTitle title="Bed counts" />
            <RowCard>
              <SwitchRow
                title="Remind me by e-mail"
                description="30 minutes before your counts turn stale"
                value={user.isReminderMailEnabled}
                onChange={(isReminderMailEnabled) => update.run({ isReminderMailEnabled })}
              />
            </RowCard>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
