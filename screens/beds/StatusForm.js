import OpenBedsCard from './OpenBedsCard';
import SpecialtyChecklist from './SpecialtyChecklist';
import UnitsSheet from './UnitsSheet';
import AppText from '../../components/basic/AppText';
import Banner from '../../components/basic/Banner';
import Button from '../../components/basic/Button';
import FieldError from '../../components/forms/FieldError';
import SegmentedControl from '../../components/forms/SegmentedControl';
import TextField from '../../components/forms/TextField';
import BottomBar from '../../components/layout/BottomBar';
import Card from '../../components/layout/Card';
import CardHeading from '../../components/layout/CardHeading';
import Column from '../../components/layout/Column';
import Row from '../../components/layout/Row';
import ScrollContent from '../../components/layout/ScrollContent';
import SectionTitle from '../../components/layout/SectionTitle';
import { useDiscardGuard } from '../../components/overlays/useDiscardGuard';
import { DIVERSIONS } from '../../constants/hospitals';
import { useShowOverlay } from '../../hooks/useOverlay';
import { useNowMs } from '../../hooks/useRuntime';
import { listBedReminders } from '../../utils/bedReminders';
import { getErrorMessage } from '../../utils/errors';
import { describeDiversion } from '../../utils/hospitalStatus';
import { getFormValues, validateForm } from '../../utils/statusForm';
import { toOptions } from '../../utils/text';

function DiversionCard({ hospital, values, errors, onChange }) {
  const nowMs = useNowMs();
  return (
    <Card>
      <CardHeading
        title="Diversion"
        period={hospital.diversion === 'open' ? undefined : describeDiversion(hospital, nowMs)}
      />
      <SegmentedControl
        label="Diversion"
        options={toOptions(DIVERSIONS)}
        value={values.diversion}
        onChange={(diversion) => onChange({ diversion })}
      />
      {values.diversion !== 'open' && (
        <TextField
          aria-label="Reason"
          placeholder="Reason, shown to sending teams"
          returnKeyType="done"
          value={values.diversionReason}
          error={errors.diversionReason}
          onChangeText={(diversionReason) => onChange({ diversionReason })}
        />
      )}
    </Card>
  );
}

function describePublishError(error) {
  if (error.mayBePublished) return `This may not have been published. ${getErrorMessage(error)}`;
  return `Not published. ${error.fields?.transferPhone ? 'Enter the complete transfer-center number.' : getErrorMessage(error)}`;
}

function PublishBar({ hospital, form, hasErrors }) {
  const { isEdited, publish, discardEdits } = form;
  const runUnlessEdited = useDiscardGuard(isEdited);
  const isConfirmation = !isEdited && hospital.statusUpdatedAt !== null;
  return (
    <BottomBar>
      {publish.error && <FieldError message={describePublishError(publish.error)} />}
      <Row>
        {isEdited && (
          <Button
            label="Undo"
            aria-label="Undo changes"
            variant="secondary"
            onPress={() => runUnlessEdited(discardEdits)}
          />
        )}
        <Column isFlexible>
          <Button
            label={isConfirmation ? 'Confirm – no changes' : 'Publish'}
            isDisabled={hasErrors}
            isLoading={publish.isPending}
            onPress={publish.run}
          />
        </Column>
      </Row>
    </BottomBar>
  );
}

export default function StatusForm({ hospital, form, onRefresh }) {
  const showOverlay = useShowOverlay();
  const reminders = listBedReminders(hospital, useNowMs());
  const values = getFormValues(hospital, form.edits);
  const errors = validateForm(hospital, values);
  const sectionProps = { hospital, values, errors, onChange: form.changeFields };

  async function editUnits() {
    const changes = await showOverlay(UnitsSheet, { values });
    if (changes) form.changeFields(changes);
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        {reminders.map((reminder) => (
          <Banner key={reminder.icon} {...reminder} />
        ))}
        <DiversionCard {...sectionProps} />
        <SectionTitle title="Open beds" actionLabel="Edit units" onAction={editUnits} />
        <OpenBedsCard {...sectionProps} />
        <SectionTitle title="Specialties available now" />
        <SpecialtyChecklist values={values} onChange={form.changeFields} />
        <Card>
          <TextField
            label="Transfer-center number"
            icon="call-outline"
            placeholder="(315) 555-0100 ext. 12"
            keyboardType="numbers-and-punctuation"
            returnKeyType="done"
            autoCorrect={false}
            value={values.transferPhone}
            error={errors.transferPhone}
            onChangeText={(transferPhone) => form.changeFields({ transferPhone })}
          />
          {hospital.isMainLine && (
            <AppText variant="caption">Until you publish one, sending teams call your main line.</AppText>
          )}
        </Card>
      </ScrollContent>
      <PublishBar hospital={hospital} form={form} hasErrors={Object.keys(errors).length > 0} />
    </>
  );
}
