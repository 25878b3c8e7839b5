import { useState } from 'react';

import Dialog from '../../components/overlays/Dialog';
import { BED_TYPE_LABELS } from '../../constants/hospitals';
import { useFormAction } from '../../hooks/useAction';
import { usePublishingRequests } from '../../hooks/useHospitals';
import { useShowOverlay } from '../../hooks/useOverlay';
import { useIsOnline, useNowMs, useServices } from '../../hooks/useRuntime';
import { isUnreachableError } from '../../utils/errors';
import {
  applyChanges,
  buildStatusInput,
  describeConflicts,
  isStatusPublished,
  listUneditedStaleBedTypes,
  removePublishedEdits,
} from '../../utils/statusForm';
import { showSuccessToast } from '../../utils/toast';

const MAX_ATTEMPT_COUNT = 4;

const CLOSING_QUESTION = {
  title: 'Close to all transfers?',
  message: 'Your hospital will show 0%, and every team that watches it gets an alert.',
  confirmLabel: 'Publish as closed',
  isDestructive: true,
};

function buildStaleQuestion(bedTypes) {
  return {
    title: 'Are the other counts still right?',
    message: `Not updated for over 4 hours: ${bedTypes.map((bedType) => BED_TYPE_LABELS[bedType]).join(', ')}. With “No” they stay marked as stale.`,
    confirmLabel: 'Yes',
    cancelLabel: 'No',
  };
}

function buildConflictQuestion(conflicts) {
  return {
    title: 'Someone else just published',
    message: conflicts.join('\n'),
    confirmLabel: 'Publish mine',
    cancelLabel: 'Review',
  };
}

/** Holds the user's edits of the hospital's status and publishes them. The edits stay until a publish succeeds. */
export function useStatusForm(hospital) {
  const showOverlay = useShowOverlay();
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const { haptics } = useServices();
  const { publishStatus, reloadHospital } = usePublishingRequests(hospital.id);
  const [edits, setEdits] = useState({});
  const isEdited = Object.keys(edits).length > 0;

  /** A request without an answer may have been applied, so the reloaded status decides the result. */
  async function sendStatus(input) {
    try {
      await publishStatus(input);
    } catch (error) {
      if (!isUnreachableError(error)) throw error;
      const reloadedHospital = await reloadHospital().catch(() => null);
      if (!reloadedHospital) throw Object.assign(error, { mayBePublished: isOnline || error.code !== 'offline' });
      if (!isStatusPublished(reloadedHospital, input)) throw error;
    }
  }

  /** Resolves to false when the user prefers to review a conflict. */
  async function publishEdits(latestHospital, omittedBedTypes, attemptCount = 1) {
    const conflicts = describeConflicts(latestHospital, edits);
    if (conflicts.length > 0 && !(await showOverlay(Dialog, buildConflictQuestion(conflicts)))) return false;
    try {
      await sendStatus(buildStatusInput(latestHospital, edits, omittedBedTypes));
      return true;
    } catch (error) {
      if (error.code !== 'versionConflict' || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      return publishEdits(await reloadHospital(), omittedBedTypes, attemptCount + 1);
    }
  }

  const publish = useFormAction(async () => {
    if (edits.diversion?.value === 'closed' && !(await showOverlay(Dialog, CLOSING_QUESTION))) return;
    const staleBedTypes = isEdited ? listUneditedStaleBedTypes(hospital, edits, nowMs) : [];
    const areStaleCountsRight =
      staleBedTypes.length === 0 || (await showOverlay(Dialog, buildStaleQuestion(staleBedTypes)));
    if (areStaleCountsRight === undefined) return;
    if (!(await publishEdits(hospital, areStaleCountsRight ? [] : staleBedTypes))) return;
    setEdits((currentEdits) => removePublishedEdits(currentEdits, edits));
    haptics.signalSuccess();
    showSuccessToast(isEdited ? 'Published' : 'Counts confirmed');
  });

  return {
    edits,
    isEdited,
    publish,
    changeFields: (changes) => setEdits((currentEdits) => applyChanges(hospital, currentEdits, changes)),
    discardEdits: () => setEdits({}),
  };
}
