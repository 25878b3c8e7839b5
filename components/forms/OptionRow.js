import { colors } from '../../constants/theme';
import Icon from '../basic/Icon';
import ListRow from '../layout/ListRow';

export default function OptionRow({ option, isSelected, onSelect }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={option.leading}
      title={option.label}
      description={option.description}
      onPress={() => onSelect(option.value)}
    >
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? colors.primary : colors.strongBorder}
      />
    </ListRow>
  );
}
