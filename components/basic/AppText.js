import { StyleSheet, Text } from 'react-native';

import { colors, fontScaleLimits, typography } from '../../constants/theme';

const TITLE_VARIANTS = ['hero', 'screenTitle', 'detailTitle'];

export default function AppText({ variant = 'body', color, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={TITLE_VARIANTS.includes(variant) ? fontScaleLimits.title : fontScaleLimits.text}
      style={[styles.text, typography[variant], color && { color }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { color: colors.text, flexShrink: 1 },
});
