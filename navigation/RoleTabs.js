import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import BedManagerTabs from './BedManagerTabs';
import CoordinatorTabs from './CoordinatorTabs';
import NoteEditorSheet from '../components/notes/NoteEditorSheet';
import { useOpenAlert } from '../hooks/useAlerts';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { usePushRegistration } from '../hooks/useNotifications';
import { useShowOverlay } from '../hooks/useOverlay';
import { useBackgroundDirectorySync } from '../hooks/usePlaces';
import { useCurrentUser, useRuntime, useServices } from '../hooks/useRuntime';
import { getAlertAppearance } from '../utils/alerts';
import { showToast } from '../utils/toast';

function useNotificationRouting(openAlert) {
  const navigation = useNavigation();
  const { notifications } = useServices();
  const hasBedsTab = Boolean(useCurrentUser().hospitalId);
  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        if (data.type === 'alert') openAlert({ ...data, id: data.alertId });
        if (data.type === 'assignment') navigation.navigate('ProjectDetail', { projectId: data.projectId });
        if (data.type === 'reminder' && hasBedsTab) navigation.popTo('Tabs', { screen: 'Beds' });
      }),
    [hasBedsTab, navigation, notifications, openAlert],
  );
}

function useDraftEditor() {
  const showOverlay = useShowOverlay();
  const hasDraft = useStore(useRuntime().draftStore, (state) => state.draft !== null);
  useEffect(() => {
    if (hasDraft) showOverlay(NoteEditorSheet);
  }, [hasDraft, showOverlay]);
}

/** The bottom of a team member's stack. It stays mounted, so it also runs what must work on every screen. */
export default function RoleTabs() {
  const { hospitalId } = useCurrentUser();
  const openAlert = useOpenAlert();

  useLiveUpdates((alert) =>
    showToast({
      ...getAlertAppearance(alert),
      title: alert.title,
      detail: alert.hospitalName,
      onPress: () => openAlert(alert),
    }),
  );
  useNotificationRouting(openAlert);
  usePushRegistration();
  useBackgroundDirectorySync();
  useDraftEditor();

  return hospitalId ? <BedManagerTabs key={hospitalId} hospitalId={hospitalId} /> : <CoordinatorTabs />;
}
