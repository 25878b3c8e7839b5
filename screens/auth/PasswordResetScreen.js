import { useState } from 'react';

import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import Button from '../../components/basic/Button';
import LinkButton from '../../components/basic/LinkButton';
import EmailField from '../../components/forms/EmailField';
import PasswordField from '../../components/forms/PasswordField';
import SubmitError from '../../components/forms/SubmitError';
import TextField from '../../components/forms/TextField';
import { useAuthRequests } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { resetConfirmationSchema, resetRequestSchema } from '../../utils/schemas';
import { showSuccessToast } from '../../utils/toast';

function RequestForm({ initialEmail, onSent }) {
  const { requestPasswordReset } = useAuthRequests();
  const form = useValidatedForm({
    defaultValues: { email: initialEmail },
    schema: resetRequestSchema,
    async onSubmit({ email }) {
      await requestPasswordReset(email);
      onSent(email.trim());
    },
  });
  return (
    <>
      <EmailField {...form.getFieldProps('email')} />
      <SubmitError error={form.submitError} />
      <Button label="Send code" variant="gradient" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

function ConfirmationForm({ email }) {
  const { requestPasswordReset, resetPassword } = useAuthRequests();
  const form = useValidatedForm({
    defaultValues: { code: '', password: '' },
    schema: resetConfirmationSchema,
    onSubmit: (values) => resetPassword({ ...values, email }),
  });
  const resend = useAction(async () => {
    await requestPasswordReset(email);
    showSuccessToast('A new code is on its way');
  });
  return (
    <>
      <TextField
        label="Code"
        icon="key-outline"
        placeholder="8 digits"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.getFieldProps('code', { nextField: 'password' })}
      />
      <PasswordField isNew label="New password" {...form.getFieldProps('password')} />
      <SubmitError error={form.submitError} />
      <Button label="Set password and sign in" variant="gradient" isLoading={form.isSubmitting} onPress={form.submit} />
      <AuthLink question="No e-mail?" label="Send a new code" isLoading={resend.isPending} onPress={resend.run} />
    </>
  );
}

export default function PasswordResetScreen({ navigation, route }) {
  const [recipient, setRecipient] = useState(null);
  const heading = recipient
    ? {
        title: 'Enter your code',
        introduction: `If ${recipient} has an account, we sent it a code that works for 15 minutes.`,
      }
    : { title: 'Reset your password', introduction: 'We’ll e-mail you a code to choose a new one.' };
  return (
    <AuthLayout {...heading}>
      {recipient ? (
        <ConfirmationForm email={recipient} />
      ) : (
        <RequestForm initialEmail={route.params.email} onSent={setRecipient} />
      )}
      <LinkButton label="Back to sign in" icon="chevron-back" onPress={navigation.goBack} />
    </AuthLayout>
  );
}
