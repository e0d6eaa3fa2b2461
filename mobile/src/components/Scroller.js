import { useState } from "react";
import { FlatList, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { useSignedIn } from "../hooks/runtime.js";
import { palette, sizes } from "../theme/index.js";

function usePullToRefresh() {
  const { queryClient } = useSignedIn();
  const [isRefreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await queryClient.invalidateQueries();
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[palette.brand]}
      tintColor={palette.brand}
    />
  );
}

/** A screen's scrolling body, for a known, small number of cards. */
export function Scroller({ canRefresh = true, ...props }) {
  const refreshControl = usePullToRefresh();
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={canRefresh ? refreshControl : undefined}
      {...props}
    />
  );
}

/** A screen's body as a virtualised list. Pass a usePagedList read as `paged` to fetch while scrolling. */
export function CardList({
  items,
  renderItem,
  keyOf = (item) => item.id,
  header,
  empty,
  paged,
  ...props
}) {
  const fetchMore = () => paged?.hasNextPage && !paged.isFetching && paged.fetchNextPage();
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={empty}
      ListFooterComponent={paged?.isFetchingNextPage ? <ActivityIndicator /> : null}
      onEndReached={fetchMore}
      // Android would detach a field that the keyboard pushes out of view, and so close the keyboard.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // The last card can scroll clear of a floating button.
  content: { gap: sizes.gap, padding: sizes.gutter, paddingBottom: 88 },
  header: { gap: sizes.gap },
});
