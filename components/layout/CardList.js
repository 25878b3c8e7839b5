import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import Column from './Column';
import SectionTitle from './SectionTitle';
import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useStableOrder } from '../../hooks/useStableOrder';
import Button from '../basic/Button';

const ROW_ENTRANCE = FadeIn.duration(180);

/** Gives each item the title of the section that it starts, if any. */
function toRows(items, getSectionTitle) {
  const titles = items.map((item) => getSectionTitle?.(item));
  return items.map((item, index) => ({
    item,
    sectionTitle: titles[index] === titles[index - 1] ? null : titles[index],
  }));
}

/** A recycling list that loads the next page of `query` at its end, and keeps its order while it is touched. */
export default function CardList({
  items,
  query,
  renderCard,
  getSectionTitle,
  header,
  footer,
  onRefresh = query.refetch,
}) {
  const { orderedItems, touchProps, scrollProps } = useStableOrder(items);
  const { contentInset } = useBottomInset();

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  const nextPageButton = (
    <Button
      label="Show more"
      variant="secondary"
      isCompact
      isLoading={query.isFetchingNextPage}
      onPress={loadNextPage}
    />
  );
  return (
    <Column isFlexible {...touchProps}>
      <FlashList
        data={toRows(orderedItems, getSectionTitle)}
        keyExtractor={(row) => row.item.id}
        renderItem={({ item: row, index }) => (
          <Animated.View entering={ROW_ENTRANCE} style={styles.row}>
            {row.sectionTitle && <SectionTitle title={row.sectionTitle} />}
            {renderCard(row.item, index)}
          </Animated.View>
        )}
        ListHeaderComponent={header ? <Column style={styles.row}>{header}</Column> : null}
        ListFooterComponent={query.hasNextPage ? nextPageButton : footer}
        onEndReached={loadNextPage}
        refreshControl={useRefreshControl(onRefresh)}
        // FlashList would otherwise keep a new first row hidden above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: spacing.lg, paddingBottom: spacing.lg + contentInset }}
        {...scrollProps}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingBottom: spacing.md },
});
