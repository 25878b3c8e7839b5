import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../../constants/theme';

/** An icon is decorative: the control or text beside it carries the name. */
export default function Icon({ name, size = 20, color = colors.secondaryText }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
