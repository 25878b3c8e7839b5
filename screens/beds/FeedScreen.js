import { useState } from 'react';

import CopyField from './CopyField';
import AppText from '../../components/basic/AppText';
import Banner from '../../components/basic/Banner';
import Button from '../../components/basic/Button';
import ButtonRow from '../../components/basic/ButtonRow';
import BottomBar from '../../components/layout/BottomBar';
import Card from '../../components/layout/Card';
import CardHeading from '../../components/layout/CardHeading';
import ListRow from '../../components/layout/ListRow';
import RowCard from '../../components/layout/RowCard';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import { useConfirmedAction } from '../../components/overlays/useConfirmedAction';
import QueryContent from '../../components/states/QueryContent';
import { colors } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useHospital, usePublishingRequests } from '../../hooks/useHospitals';
import { useServices } from '../../hooks/useRuntime';
import { formatDate } from '../../utils/time';

const KEY_LOSS_QUESTION = {
  message: 'The system that uses the current key stops publishing at once.',
  isDestructive: true,
};

function FeedSettings({ hospital, onRefresh }) {
  const { apiUrl } = useServices();
  const { createApiKey, revokeApiKey } = usePublishingRequests(hospital.id);
  const [newKey, setNewKey] = useState(null);
  const { apiKeyCreatedAt, apiKeyCreatorName } = hospital.publishing ?? {};

  const showNewKey = async () => setNewKey((await createApiKey()).apiKey);
  const create = useAction(showNewKey);
  const replace = useConfirmedAction(
    { ...KEY_LOSS_QUESTION, title: 'Replace the key?', confirmLabel: 'Replace' },
    showNewKey,
  );
  const revoke = useConfirmedAction(
    { ...KEY_LOSS_QUESTION, title: 'Revoke the key?', confirmLabel: 'Revoke' },
    async () => {
      await revokeApiKey();
      setNewKey(null);
    },
  );

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {newKey && (
          <Card>
            <CopyField label="API key" text={newKey} />
            <Banner tone="warning" icon="warning" message="Copy it now. It won’t be shown again." />
          </Card>
        )}
        <RowCard>
          {apiKeyCreatedAt ? (
            <ListRow
              icon="key"
              title="A key is active"
              description={`Created by ${apiKeyCreatorName} on ${formatDate(apiKeyCreatedAt)}. It ends with their bed-manager access.`}
            />
          ) : (
            <ListRow icon="key-outline" title="No key yet" description="Your status is published by hand." />
          )}
        </RowCard>
        <Card>
          <CardHeading title="Let your bed system publish" />
          <AppText color={colors.secondaryTextOnGrey}>
            Give your IT team a key and this address. The key can publish this hospital’s status and nothing else.
          </AppText>
          <CopyField label="Feed address" text={`${apiUrl}/hospitals/${hospital.id}/beds`} />
        </Card>
      </ScrollContent>
      <BottomBar>
        {apiKeyCreatedAt ? (
          <ButtonRow>
            <Button label="Replace key" variant="secondary" isLoading={replace.isPending} onPress={replace.run} />
            <Button label="Revoke key" variant="danger" isLoading={revoke.isPending} onPress={revoke.run} />
          </ButtonRow>
        ) : (
          <Button label="Create key" icon="key" isLoading={create.isPending} onPress={create.run} />
        )}
      </BottomBar>
    </>
  );
}

export default function FeedScreen({ route }) {
  const query = useHospital(route.params.hospitalId);
  return (
    <Screen>
      <ScreenHeader exit="back" title="Automatic feed" subtitle={query.data?.name} />
      <QueryContent query={query}>
        {(hospital) => <FeedSettings hospital={hospital} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}
