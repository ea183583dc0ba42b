import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../styles/theme';
import { Loaded, Spinner } from './Loaded';

// New rows arrive at the top, and must push the list down to be seen.
const SHOW_NEW_ROWS = { disabled: true };

const idOf = (item) => item.id;

/** A long list of `items`, by default the query's, that loads further pages as it nears its end. */
export function List({
  query,
  items = query.data?.items,
  header,
  empty,
  renderItem,
  gap = space.m,
  ...rest
}) {
  const slot = (content) => (
    <View style={[layout.column, styles.slot, { paddingTop: gap }]}>{content}</View>
  );
  return (
    <FlashList
      tabIndex={0}
      data={items ?? []}
      keyExtractor={idOf}
      renderItem={({ item, index }) => slot(renderItem(item, index))}
      ListHeaderComponent={header ? slot(header) : null}
      ListEmptyComponent={slot(<Loaded query={query}>{() => empty}</Loaded>)}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : <View style={styles.end} />}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: space.m, gap: space.m },
  end: { height: space.l },
});
