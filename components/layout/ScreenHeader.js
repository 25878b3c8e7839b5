import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Column from './Column';
import Row from './Row';
import { colors, fontScaleLimits, sizes, spacing } from '../../constants/theme';
import AppText from '../basic/AppText';
import IconButton from '../basic/IconButton';

const EXIT_BUTTONS = { back: { icon: 'chevron-back', label: 'Back' }, close: { icon: 'close', label: 'Close' } };

function HeaderCaption({ lineCount, children }) {
  return (
    <AppText variant="caption" numberOfLines={lineCount} maxFontSizeMultiplier={fontScaleLimits.title}>
      {children}
    </AppText>
  );
}

/**
 * `exit` is "back" or "close" on a stack screen, and absent on a tab.
 * `status` has its own line, so that a long subtitle cannot cut it off.
 */
export default function ScreenHeader({ title, subtitle, status, exit, actions, children }) {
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
          {Boolean(subtitle) && <HeaderCaption lineCount={status ? 1 : 2}>{subtitle}</HeaderCaption>}
          {status && <HeaderCaption lineCount={2}>{status}</HeaderCaption>}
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
