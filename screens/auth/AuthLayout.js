import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/basic/AppText';
import Logo from '../../components/basic/Logo';
import BottomBar from '../../components/layout/BottomBar';
import Column from '../../components/layout/Column';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { colors, spacing } from '../../constants/theme';

export default function AuthLayout({ title, introduction, footer, children }) {
  return (
    <Screen isWhite>
      <View style={{ height: useSafeAreaInsets().top }} />
      <ScrollContent gap="lg" style={styles.content}>
        <Logo />
        <Column gap="sm" style={styles.heading}>
          <AppText variant="hero" role="heading">
            {title}
          </AppText>
          <AppText color={colors.secondaryText} style={styles.introduction}>
            {introduction}
          </AppText>
        </Column>
        {children}
      </ScrollContent>
      {footer && <BottomBar>{footer}</BottomBar>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.xl, paddingTop: 36 },
  heading: { marginTop: spacing.xl, marginBottom: spacing.sm },
  introduction: { fontSize: 16, lineHeight: 23 },
});
