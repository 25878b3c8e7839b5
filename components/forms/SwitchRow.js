import { Switch } from 'react-native';

import { colors } from '../../constants/theme';
import ListRow from '../layout/ListRow';

const TRACK_COLORS = { false: colors.strongBorder, true: colors.primary };

export default function SwitchRow({ title, description, value, onChange }) {
  return (
    <ListRow title={title} description={description}>
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onChange}
        trackColor={TRACK_COLORS}
        thumbColor={colors.card}
        hitSlop={12}
      />
    </ListRow>
  );
}
