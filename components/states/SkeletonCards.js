import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import Card from '../layout/Card';
import Column from '../layout/Column';
import Divider from '../layout/Divider';
import Row from '../layout/Row';

export default function SkeletonCards({ cardCount = 4 }) {
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.block, styles.tile]} />
            <Column isFlexible gap="sm">
              <View style={[styles.block, styles.longLine]} />
              <View style={[styles.block, styles.shortLine]} />
            </Column>
            <View style={styles.ring} />
          </Row>
          <Divider />
          <Row>
            <View style={[styles.block, styles.badge]} />
            <View style={[styles.block, styles.shortLine]} />
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.badge, backgroundColor: colors.divider },
  tile: { width: 60, height: 60, borderRadius: radii.tile },
  longLine: { width: '80%', height: 14 },
  shortLine: { width: '45%', height: spacing.md },
  badge: { width: 64, height: spacing.xl },
  ring: { width: 54, height: 54, borderWidth: 5, borderColor: colors.divider, borderRadius: radii.round },
});
