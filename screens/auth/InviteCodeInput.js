import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import AppText from '../../components/basic/AppText';
import { inputStyles } from '../../components/forms/inputStyles';
import Row from '../../components/layout/Row';
import { INVITE_CODE_LENGTH } from '../../constants/accounts';

function normalizeInviteCode(text) {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, INVITE_CODE_LENGTH);
}

/** One invisible text input covers the boxes, so pasting and deleting work as in any field. */
export default function InviteCodeInput({ value, onChangeText, onSubmit }) {
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = Math.min(value.length, INVITE_CODE_LENGTH - 1);
  return (
    <View>
      <Row aria-hidden style={styles.boxes}>
        {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[inputStyles.box, styles.box, isFocused && index === cursorIndex && inputStyles.focused]}
          >
            <AppText variant="detailTitle">{value[index]}</AppText>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Invite code"
        value={value}
        onChangeText={(text) => onChangeText(normalizeInviteCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSubmit}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { columnGap: 6 },
  box: { flex: 1, justifyContent: 'center', paddingHorizontal: 0 },
  // iOS ignores touches on, and VoiceOver skips, a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
