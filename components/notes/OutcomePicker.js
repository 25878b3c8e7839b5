import { StyleSheet, useWindowDimensions } from 'react-native';

import { OUTCOMES } from '../../constants/projects';
import { colors, tones } from '../../constants/theme';
import { toOptions } from '../../utils/text';
import AppText from '../basic/AppText';
import Icon from '../basic/Icon';
import Touchable from '../basic/Touchable';
import { inputStyles } from '../forms/inputStyles';
import Row from '../layout/Row';

const MIN_OPTION_WIDTH = 135;

/** Tapping the selected outcome clears it, because an outcome is optional. */
export default function OutcomePicker({ value, onChange }) {
  const flexBasis = MIN_OPTION_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  return (
    <Row canWrap role="radiogroup" aria-label="Outcome">
      {toOptions(OUTCOMES).map((option) => {
        const isSelected = option.value === value;
        const { background, text } = tones[option.tone];
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => onChange(isSelected ? null : option.value)}
            style={[
              inputStyles.box,
              styles.option,
              { flexBasis },
              isSelected && { backgroundColor: background, borderColor: text, boxShadow: `0 0 0 1px ${text}` },
            ]}
          >
            <Icon
              name={isSelected ? option.icon.replace('-outline', '') : option.icon}
              color={isSelected ? text : colors.secondaryText}
            />
            <AppText variant="rowTitle" color={isSelected ? text : colors.text}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, justifyContent: 'flex-start', backgroundColor: colors.card },
});
