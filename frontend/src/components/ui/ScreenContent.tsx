import { type Ref, useState } from 'react';
import {
  FlatList,
  type FlatListProps,
  RefreshControl,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
} from 'react-native';
import { spacing, tones } from '../../theme';

interface RefreshProps {
  /** Enables pull to refresh. The spinner shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

export function ScrollContent({
  onRefresh,
  ...scrollProps
}: ScrollViewProps & RefreshProps & { ref?: Ref<ScrollView> }) {
  return <ScrollView {...useContentProps(onRefresh)} {...scrollProps} />;
}

/** A virtualised list with the gutters and spacing of `ScrollContent`. */
export function ListContent<Item>({
  onRefresh,
  ...listProps
}: Omit<FlatListProps<Item>, 'onRefresh'> & RefreshProps & { ref?: Ref<FlatList<Item>> }) {
  return (
    <FlatList
      {...useContentProps(onRefresh)}
      ListHeaderComponentStyle={styles.listEdge}
      ListFooterComponentStyle={styles.listEdge}
      windowSize={7}
      {...listProps}
    />
  );
}

function useContentProps(onRefresh: RefreshProps['onRefresh']) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshControl = onRefresh && (
    <RefreshControl
      colors={[tones.primary.foreground]}
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
  return {
    refreshControl,
    style: styles.viewport,
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: 'handled',
  } as const;
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  listEdge: { gap: spacing.sm },
});
