import { useState } from 'react';

import TextField from './TextField';

export default function PasswordField({ isNew, ...props }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      icon="lock-closed-outline"
      hint={isNew && !props.error ? 'At least 10 characters' : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      action={{
        icon: isVisible ? 'eye-off-outline' : 'eye-outline',
        label: isVisible ? 'Hide characters' : 'Show characters',
        onPress: () => setIsVisible(!isVisible),
      }}
      {...props}
    />
  );
}
