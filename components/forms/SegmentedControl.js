import { StyleSheet, View } from 'react-native';

import { colors, fontScaleLimits, radii, shadows, spacing, tones } from '../../constants/theme';
import AppText from '../basic/AppText';
import Icon from '../basic/Icon';
import Touchable from '../basic/Touchable';

/** A single choice among a few options. With `isTabs` it switches between views instead of setting a value. */
export default function SegmentedControl({ label, options, value, onChange, isTabs }) {
  return (
    <View role={isTabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const stateProps = isTabs
          ? { role: 'tab', 'aria-selected': isSelected }
          : { role: 'radio', 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.value}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
            {...stateProps}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {isSelected && option.icon && <Icon name={option.icon} size={15} color={tones[option.tone].text} />}
              <AppText
                variant="label"
                color={isSelected ? colors.text : colors.secondaryTextOnGrey}
                maxFontSizeMultiplier={fontScaleLimits.title}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.control, backgroundColor: colors.divider },
  target: { flexGrow: 1, minWidth: '26%', padding: 3 },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: 10,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadows.control },
});
