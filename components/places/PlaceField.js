import TextField from '../forms/TextField';

const PROMPTS = { origins: 'Origin city or hospital', hospitals: 'Hospital name' };

export default function PlaceField({ scope, value, onChangeText, autoFocus }) {
  return (
    <TextField
      aria-label={PROMPTS[scope]}
      placeholder={PROMPTS[scope]}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoFocus={autoFocus}
      autoCorrect={false}
      maxLength={100}
      returnKeyType="search"
      action={value ? { icon: 'close-circle', label: 'Clear', onPress: () => onChangeText('') } : undefined}
    />
  );
}
