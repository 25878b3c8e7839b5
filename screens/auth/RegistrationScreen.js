import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import Button from '../../components/basic/Button';
import EmailField from '../../components/forms/EmailField';
import PasswordField from '../../components/forms/PasswordField';
import SubmitError from '../../components/forms/SubmitError';
import TextField from '../../components/forms/TextField';
import { useAuthRequests } from '../../hooks/useAccount';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { registrationSchema } from '../../utils/schemas';

export default function RegistrationScreen({ navigation }) {
  const { registerUser } = useAuthRequests();
  const form = useValidatedForm({
    defaultValues: { displayName: '', email: '', password: '' },
    schema: registrationSchema,
    onSubmit: registerUser,
  });

  return (
    <AuthLayout title="Create your account" introduction="Next you’ll join your team or start a new one.">
      <TextField
        label="Display name"
        icon="person-outline"
        placeholder="As your team knows you"
        autoComplete="name"
        autoCapitalize="words"
        {...form.getFieldProps('displayName', { nextField: 'email' })}
      />
      <EmailField {...form.getFieldProps('email', { nextField: 'password' })} />
      <PasswordField isNew {...form.getFieldProps('password')} />
      <SubmitError error={form.submitError} />
      <Button label="Register" variant="gradient" isLoading={form.isSubmitting} onPress={form.submit} />
      <AuthLink question="Already registered?" label="Sign in" onPress={navigation.goBack} />
    </AuthLayout>
  );
}
