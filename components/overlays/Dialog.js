import { ScrollView, StyleSheet, View } from 'react-native';

import Backdrop from './Backdrop';
import { colors, radii, shadows, spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../basic/AppText';
import Button from '../basic/Button';
import ButtonRow from '../basic/ButtonRow';

/** Closes with true on confirm, false on the other button, and undefined when dismissed. */
export default function Dialog({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onClose }) {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <Backdrop onDismiss={onClose} />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.text}>
          <AppText variant="detailTitle" role="heading">
            {title}
          </AppText>
          <AppText color={colors.secondaryTextOnGrey}>{message}</AppText>
        </ScrollView>
        <ButtonRow>
          <Button label={cancelLabel} variant="secondary" onPress={() => onClose(false)} />
          <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => onClose(true)} />
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', padding: spacing.lg },
  dialog: {
    gap: 20,
    maxHeight: '85%',
    padding: 20,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  text: { gap: spacing.sm },
});
