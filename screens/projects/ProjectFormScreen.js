import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import OriginField from './OriginField';
import Button from '../../components/basic/Button';
import ChipGroup from '../../components/forms/ChipGroup';
import Field from '../../components/forms/Field';
import IdentifierWarning from '../../components/forms/IdentifierWarning';
import PickerField from '../../components/forms/PickerField';
import SegmentedControl from '../../components/forms/SegmentedControl';
import SubmitError from '../../components/forms/SubmitError';
import TextField from '../../components/forms/TextField';
import BottomBar from '../../components/layout/BottomBar';
import Screen from '../../components/layout/Screen';
import ScreenHeader from '../../components/layout/ScreenHeader';
import ScrollContent from '../../components/layout/ScrollContent';
import OptionSheet from '../../components/overlays/OptionSheet';
import { useDiscardGuard } from '../../components/overlays/useDiscardGuard';
import { BED_TYPE_LABELS, SPECIALTY_LABELS } from '../../constants/hospitals';
import { MAX_LABEL_LENGTH, URGENCIES } from '../../constants/projects';
import { useShowOverlay } from '../../hooks/useOverlay';
import { useProjectForm } from '../../hooks/useProjectForm';
import { toOptions } from '../../utils/text';

export default function ProjectFormScreen({ navigation, route }) {
  const project = route.params?.project;
  const showOverlay = useShowOverlay();
  const [savedProjectId, setSavedProjectId] = useState(null);
  const form = useProjectForm(project, setSavedProjectId);
  const { label, specialty, bedType, urgency, origin } = form.values;

  const runUnlessEdited = useDiscardGuard(form.isEdited);
  usePreventRemove(form.isEdited && !savedProjectId, ({ data }) =>
    runUnlessEdited(() => navigation.dispatch(data.action)),
  );
  // Navigating in an effect lets the guard above turn off first.
  useEffect(() => {
    if (savedProjectId) navigation.popTo('ProjectDetail', { projectId: savedProjectId });
  }, [navigation, savedProjectId]);

  async function chooseSpecialty() {
    const choice = await showOverlay(OptionSheet, {
      title: 'Required specialty',
      options: toOptions(SPECIALTY_LABELS),
      value: specialty,
    });
    if (choice) form.setValue('specialty', choice);
  }

  return (
    <Screen isWhite>
      <ScreenHeader title={project ? 'Edit project' : 'New project'} exit="close" />
      <ScrollContent gap="lg">
        <TextField
          {...form.getFieldProps('label', { validatesWhileTyping: true })}
          label="Label"
          placeholder="For example: STEMI, ED bay 4"
          hint="No patient names"
          characterLimit={MAX_LABEL_LENGTH}
          autoFocus={!project}
          returnKeyType={specialty ? 'done' : 'next'}
          onSubmitEditing={specialty ? undefined : chooseSpecialty}
        />
        <IdentifierWarning text={label} />
        <PickerField
          label="Required specialty"
          icon="medkit-outline"
          value={SPECIALTY_LABELS[specialty]}
          placeholder="Choose a specialty"
          onPress={chooseSpecialty}
        />
        <ChipGroup
          label="Bed type"
          options={toOptions(BED_TYPE_LABELS)}
          value={bedType}
          onChange={(value) => form.setValue('bedType', value)}
        />
        <Field label="Urgency">
          <SegmentedControl
            label="Urgency"
            options={toOptions(URGENCIES)}
            value={urgency}
            onChange={(value) => form.setValue('urgency', value)}
          />
        </Field>
        <OriginField origin={origin} onChange={(value) => form.setValue('origin', value)} />
      </ScrollContent>
      <BottomBar>
        <SubmitError error={form.submitError} />
        <Button label="Save" isDisabled={!form.isValid} isLoading={form.isSubmitting} onPress={form.submit} />
      </BottomBar>
    </Screen>
  );
}
