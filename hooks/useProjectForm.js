import { useRef, useState } from 'react';

import { useProjectRequests } from './useProjects';
import { useRuntime } from './useRuntime';
import { useValidatedForm } from './useValidatedForm';
import { projectSchema } from '../utils/schemas';
import { getProjectOrigin } from '../utils/search';

function getDefaultValues(project, lastOrigin) {
  if (!project) return { label: '', specialty: null, bedType: 'icu', urgency: 'urgent', origin: lastOrigin };
  const { label, specialty, bedType, urgency } = project;
  return { label, specialty, bedType, urgency, origin: getProjectOrigin(project) };
}

function toRequestBody({ origin, ...fields }) {
  if (!origin) return fields;
  return {
    ...fields,
    originLat: origin.lat,
    originLng: origin.lng,
    originName: origin.name,
    originHospitalId: origin.hospitalId,
  };
}

/** Only the changed fields are sent, so that an edit keeps what a teammate changed meanwhile. */
function selectChangedValues(values, defaultValues) {
  return Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== defaultValues[name]));
}

/** The form that creates a project, or edits `project`. It calls `onSaved(projectId)`. */
export function useProjectForm(project, onSaved) {
  const { preferencesStore, services } = useRuntime();
  const { createProject, updateProject } = useProjectRequests();
  const [defaultValues] = useState(() => getDefaultValues(project, preferencesStore.getState().lastOrigin));
  const [projectId] = useState(() => project?.id ?? services.createId());
  const attemptCountRef = useRef(0);

  async function saveNewProject(values) {
    attemptCountRef.current++;
    await createProject({ ...toRequestBody(values), id: projectId });
    // An attempt that timed out may have created the project with earlier values.
    if (attemptCountRef.current > 1) await updateProject(projectId, toRequestBody(values));
    // A GPS position is not remembered, because the next patient may be somewhere else.
    preferencesStore.setState({ lastOrigin: values.origin.isFromGps ? null : values.origin });
  }

  async function saveProject(values) {
    await (project
      ? updateProject(projectId, toRequestBody(selectChangedValues(values, defaultValues)))
      : saveNewProject(values));
    services.haptics.signalSuccess();
    onSaved(projectId);
  }

  return useValidatedForm({ defaultValues, schema: projectSchema, onSubmit: saveProject });
}
