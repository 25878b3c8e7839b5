import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import Banner from '../../components/basic/Banner';
import Button from '../../components/basic/Button';
import LinkButton from '../../components/basic/LinkButton';
import EmailField from '../../components/forms/EmailField';
import PasswordField from '../../components/forms/PasswordField';
import SubmitError from '../../components/forms/SubmitError';
import { spacing } from '../../constants/theme';
import { useAuthRequests } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { signInSchema } from '../../utils/schemas';

export default function SignInScreen({ navigation }) {
  const { signIn } = useAuthRequests();
  const signOutNotice = useStore(useRuntime().sessionStore, (state) => state.signOutNotice);
  const form = useValidatedForm({ defaultValues: { email: '', password: '' }, schema: signInSchema, onSubmit: signIn });

  return (
    <AuthLayout
      title={'Find the right bed\nin fewer calls'}
      introduction="Live bed status and shared notes for your transfer team."
    >
      {signOutNotice && <Banner tone="info" icon="information-circle" message={signOutNotice} />}
      <EmailField autoComplete="username" {...form.getFieldProps('email', { nextField: 'password' })} />
      <PasswordField {...form.getFieldProps('password')} />
      <LinkButton
        label="Forgot password?"
        onPress={() => navigation.navigate('PasswordReset', { email: form.values.email })}
        style={styles.resetLink}
      />
      <SubmitError error={form.submitError} />
      <Button label="Sign in" variant="gradient" isLoading={form.isSubmitting} onPress={form.submit} />
      <AuthLink question="New to Wardline?" label="Register" onPress={() => navigation.navigate('Registration')} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
