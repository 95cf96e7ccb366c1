import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCalendarDate } from '../../domain/time/timeLabels';
import { GUTTER } from '../../theme';
import type { LocalDate } from '../../types/entities';
import type { ResultPage } from '../../types/readModels';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingAddButton';
import { LabelledSection } from './LabelledSection';
import { QueryContent, type QueryState } from './QueryContent';

interface PagedQueryState<Item> extends QueryState<{ pages: ResultPage<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

export interface PagedListSource<Item> {
  query: PagedQueryState<Item>;
  header?: ReactElement;
  emptyState: ReactElement;
}

interface Props<Item> extends PagedListSource<Item> {
  getKey(item: Item): string;
  getDate(item: Item): LocalDate;
  renderItem(item: Item): ReactElement;
}

/** The items of an infinite query under month headings. */
export function PagedList<Item>({
  query,
  header,
  emptyState,
  getKey,
  getDate,
  renderItem,
}: Props<Item>): ReactElement {
  // An update of a list beneath another screen must not delay that screen. The first data renders at once.
  const data = useDeferredValue(query.data) ?? query.data;
  const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? [], [data]);

  function renderRow({ item, index }: { item: Item; index: number }): ReactElement {
    const date = getDate(item);
    const previousItem = items[index - 1];
    const isFirstOfMonth = !previousItem || getDate(previousItem).slice(0, 7) !== date.slice(0, 7);
    return (
      <View style={listStyles.row}>
        {isFirstOfMonth && <LabelledSection label={formatCalendarDate(date, 'MMMM yyyy')} />}
        {renderItem(item)}
      </View>
    );
  }

  return (
    <QueryContent query={query}>
      {() => (
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={renderRow}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
          onEndReachedThreshold={1}
          // A record inserted at the top must come into view instead of preserving the scroll anchor.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={listStyles.content}
        />
      )}
    </QueryContent>
  );
}

export const listStyles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  row: { paddingBottom: 12 },
});
