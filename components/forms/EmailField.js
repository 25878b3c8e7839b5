import TextField from './TextField';

export default function EmailField(props) {
  return (
    <TextField
      label="E-mail address"
      icon="mail-outline"
      placeholder="you@hospital.org"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
