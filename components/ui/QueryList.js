import { isValidElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useIsOldCopy } from '../../hooks/useIsOldCopy';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useContentStyle } from './layout';
import { OldCopyNotice, QueryFallback } from './QueryState';

const byId = (item) => String(item.id);

export function QueryList({
  query,
  items,
  renderItem,
  keyOf = byId,
  empty,
  header,
  footer,
  ...rest
}) {
  const { t } = useTranslation();
  const [refreshing, setRefreshing] = useState(false);

  const rows = items ?? query.items ?? query.data?.items ?? [];
  const waiting = Boolean(query) && query.data === undefined;
  const stale = useIsOldCopy(query);
  const more = Boolean(query?.hasNextPage);
  const nothing = isValidElement(empty) ? (
    empty
  ) : (
    <EmptyState title={t('common.nothingYet')} {...empty} />
  );

  async function refresh() {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  function loadMore() {
    if (more && !query.isFetching) query.fetchNextPage();
  }

  return (
    <FlatList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
      ListHeaderComponentStyle={styles.edge}
      ListHeaderComponent={
        header || stale ? (
          <>
            {header}
            {stale && <OldCopyNotice query={query} />}
          </>
        ) : null
      }
      ListEmptyComponent={waiting ? <QueryFallback query={query} /> : nothing}
      ListFooterComponentStyle={styles.edge}
      ListFooterComponent={
        <>
          {more && (
            <Button
              variant="quiet"
              label={t('common.loadMore')}
              busy={query.isFetchingNextPage}
              onPress={loadMore}
            />
          )}
          {footer}
        </>
      }
      onEndReached={stale ? undefined : loadMore}
      refreshing={refreshing}
      onRefresh={query?.refetch ? refresh : undefined}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ edge: { gap: space.md } });
