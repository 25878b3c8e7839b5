import Button from '../../components/basic/Button';
import PasswordField from '../../components/forms/PasswordField';
import SubmitError from '../../components/forms/SubmitError';
import Sheet from '../../components/overlays/Sheet';
import { useDiscardGuard } from '../../components/overlays/useDiscardGuard';
import { useAccountRequests } from '../../hooks/useAccount';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { passwordChangeSchema } from '../../utils/schemas';
import { showSuccessToast } from '../../utils/toast';

export default function PasswordSheet({ onClose }) {
  const { changePassword } = useAccountRequests();
  const form = useValidatedForm({
    defaultValues: { currentPassword: '', newPassword: '' },
    schema: passwordChangeSchema,
    async onSubmit(values) {
      await changePassword(values);
      showSuccessToast('Password changed');
      onClose();
    },
  });
  const runUnlessEdited = useDiscardGuard(form.isEdited);

  return (
    <Sheet
      title="Change password"
      subtitle="Your other devices will be signed out."
      onDismiss={() => runUnlessEdited(onClose)}
      footer={<Button label="Save password" isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      <PasswordField
        label="Current password"
        autoFocus
        {...form.getFieldProps('currentPassword', { nextField: 'newPassword' })}
      />
      <PasswordField label="New password" isNew {...form.getFieldProps('newPassword')} />
      <SubmitError error={form.submitError} />
    </Sheet>
  );
}
