import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../display/Text';
import { RowGroupCell } from '../layout/Card';
import { KeyboardScrollView } from '../layout/ScrollBody';
import { Column } from '../layout/Stack';
import { useScrollProps } from '../layout/useScrollProps';
import { ListCell } from './ListCell';
import { QueryContent, RefreshErrorBanner } from './QueryContent';
import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

const NO_ITEMS = [];
// FlashList would otherwise scroll to hide rows that are inserted at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

/**
 * The body of a list screen, with its loading, empty, error and offline states, paging and pull
 * to refresh. `items` defaults to those of a paged query. `empty` holds StateMessage props.
 * Items are rows of one card per section (`getSectionTitle`), unless `isCard(item)` says that
 * `renderItem` draws the card itself. `header` scrolls with the list and shows in every state.
 */
export function QueryList({
  query,
  items = query.items ?? NO_ITEMS,
  renderItem,
  getSectionTitle,
  isCard,
  header,
  empty,
  errorTitle,
}) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps(query);

  function isSameGroup(first, second) {
    if (!first || !second || isCard?.(first) || isCard?.(second)) return false;
    return getSectionTitle?.(first) === getSectionTitle?.(second);
  }

  function renderCell({ item, index }) {
    const previousItem = items[index - 1];
    const sectionTitle = getSectionTitle?.(item);
    const startsSection = !previousItem || getSectionTitle?.(previousItem) !== sectionTitle;
    const isFirst = !isSameGroup(previousItem, item);
    return (
      <Column gap="sm" style={isFirst && index > 0 && styles.spaceAbove}>
        {startsSection && Boolean(sectionTitle) && (
          <Text role="heading" variant="label" color="textSecondary">
            {sectionTitle}
          </Text>
        )}
        {isCard?.(item) ? (
          renderItem(item)
        ) : (
          <RowGroupCell isFirst={isFirst} isLast={!isSameGroup(item, items[index + 1])}>
            {renderItem(item)}
          </RowGroupCell>
        )}
      </Column>
    );
  }

  return (
    <FlashList
      {...scrollProps}
      contentContainerStyle={{ ...contentContainerStyle, flexGrow: 1 }}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      renderScrollComponent={KeyboardScrollView}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          {items.length > 0 && <RefreshErrorBanner query={query} />}
          <View />
        </Column>
      }
      ListEmptyComponent={
        <QueryContent query={query} errorTitle={errorTitle}>
          {() => <StateMessage {...empty} />}
        </QueryContent>
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <View style={styles.spaceAbove}>
            <Skeleton rowCount={1} />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  spaceAbove: { paddingTop: spacing.md },
});
