import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { colors, shadows, spacing } from '../../constants/theme';
import AppText from '../basic/AppText';
import IconTile from '../basic/IconTile';
import Card from '../layout/Card';
import Column from '../layout/Column';

// A toast appears below a header's title row, so that it never covers the back button.
const TITLE_ROW_HEIGHT = 68;

function ToastMessage({ title, detail, icon, tone, onPress }) {
  function handlePress() {
    Toast.hide();
    onPress?.();
  }

  return (
    <Card onPress={handlePress} style={styles.toast}>
      <IconTile icon={icon} tone={tone} size={36} />
      <Column isFlexible>
        <AppText variant="label" color={colors.inverseText}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" color={colors.strongBorder}>
            {detail}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader would still find it.
const TOAST_TYPES = { message: ({ isVisible, props }) => isVisible && <ToastMessage {...props} /> };

export default function ToastHost() {
  return <Toast config={TOAST_TYPES} type="message" topOffset={useSafeAreaInsets().top + TITLE_ROW_HEIGHT} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    marginHorizontal: spacing.lg,
    padding: spacing.md,
    borderWidth: 0,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
});
