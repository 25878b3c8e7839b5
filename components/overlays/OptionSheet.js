import { View } from 'react-native';

import Sheet from './Sheet';
import OptionRow from '../forms/OptionRow';

/** Closes with the value of the chosen option. */
export default function OptionSheet({ title, subtitle, options, value, onClose }) {
  return (
    <Sheet title={title} subtitle={subtitle} onDismiss={onClose}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <OptionRow key={option.value} option={option} isSelected={option.value === value} onSelect={onClose} />
        ))}
      </View>
    </Sheet>
  );
}
