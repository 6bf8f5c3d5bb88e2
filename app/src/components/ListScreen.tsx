import type {ReactElement, ReactNode, Ref} from 'react';
import {FlatList, View} from 'react-native';
import type {Page} from '@supply/contract/fields';
import {usePullToRefresh} from '../hooks/use-pull-to-refresh';
import {type Loadable, Loaded} from './Loaded';
import {type FrameProps, paddingFor, ScreenFrame} from './Screen';
import {Skeleton} from './Skeleton';

interface Common<Item> extends Omit<FrameProps, 'children'> {
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** These scroll with the rows. */
  before?: ReactNode;
  after?: ReactNode;
  empty?: ReactNode;
  listRef?: Ref<FlatList<Item>>;
}

interface ListProps<Item> extends Common<Item> {
  items: readonly Item[];
  onRefresh?: () => Promise<unknown>;
  onEndReached?: () => void;
}

const Gap = () => <View className="h-3" />;

/** A page around one list, of which only the rows near the viewport are mounted. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  before,
  after,
  empty,
  listRef,
  onRefresh,
  onEndReached,
  ...frame
}: ListProps<Item>) {
  return (
    <ScreenFrame {...frame}>
      <FlatList
        ref={listRef}
        data={items}
        keyExtractor={keyOf}
        renderItem={({item}) => renderItem(item)}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={before ? <View className="gap-3 pb-3">{before}</View> : null}
        ListFooterComponent={after ? <View className="gap-4 pt-4">{after}</View> : null}
        ListEmptyComponent={<View>{empty}</View>}
        refreshControl={usePullToRefresh(onRefresh)}
        onEndReached={onEndReached}
        onEndReachedThreshold={1.5}
        initialNumToRender={8}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName={paddingFor(frame.shopping)}
      />
    </ScreenFrame>
  );
}

interface PagedQuery<Item> extends Loadable<{pages: Page<Item>[]}> {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/** A `ListScreen` over an infinite query, with its loading, failed and offline states. */
export function PagedScreen<Item>({
  query,
  before,
  empty,
  ...list
}: Omit<Common<Item>, 'after'> & {query: PagedQuery<Item>}) {
  const failedAtEnd = query.isFetchNextPageError;
  const hasTrouble = !query.data || (!!query.error && !failedAtEnd);
  return (
    <ListScreen
      {...list}
      items={query.data?.pages.flatMap(page => page.items) ?? []}
      before={
        (before || hasTrouble) && (
          <>
            {before}
            {hasTrouble && <Loaded query={query} />}
          </>
        )
      }
      after={
        query.isFetchingNextPage ? (
          <Skeleton rows={1} />
        ) : (
          failedAtEnd && <Loaded query={{...query, refetch: query.fetchNextPage}} />
        )
      }
      empty={query.data && empty}
      onRefresh={query.refetch}
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && !failedAtEnd && void query.fetchNextPage()
      }
    />
  );
}
