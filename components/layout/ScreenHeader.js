import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Column from './Column';
import Row from './Row';
import { colors, fontScaleLimits, sizes, spacing } from '../../constants/theme';
import AppText from '../basic/AppText';
import IconButton from '../basic/IconButton';

const EXIT_BUTTONS = { back: { icon: 'chevron-back', label: 'Back' }, close: { icon: 'close', label: 'Close' } };

/** `exit` is "back" or "close" on a stack screen, and absent on a tab. */
export default function ScreenHeader({ title, subtitle, exit, actions, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <Row gap="md" style={styles.titleRow}>
        {exit && <IconButton {...EXIT_BUTTONS[exit]} onPress={navigation.goBack} />}
        <Column isFlexible>
          <AppText variant={exit ? 'detailTitle' : 'screenTitle'} role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" numberOfLines={2} maxFontSizeMultiplier={fontScaleLimits.title}>
              {subtitle}
            </AppText>
          )}
        </Column>
        {actions && <Row>{actions}</Row>}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.card,
  },
  titleRow: { minHeight: sizes.touchTarget },
});
