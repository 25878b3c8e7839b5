import { ActivityIndicator } from 'react-native';

import IconTile from './IconTile';
import Touchable from './Touchable';
import { colors } from '../../constants/theme';

export default function IconButton({ icon, label, tone = 'neutral', isLoading, onPress }) {
  return (
    <Touchable aria-label={label} aria-busy={isLoading} disabled={isLoading} onPress={onPress}>
      {isLoading ? <ActivityIndicator color={colors.primary} aria-hidden /> : <IconTile icon={icon} tone={tone} />}
    </Touchable>
  );
}
