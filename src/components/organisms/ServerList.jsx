import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import LoadState from '@components/molecules/LoadState';
import NoticeBanner from '@components/molecules/NoticeBanner';
import { useWorkspace } from '@context/SessionContext';
import { useApiResource } from '@hooks/useApiResource';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useRefreshControl } from '@hooks/useRefreshControl';
import RecordList from './RecordList';
import ScrollContent from './ScrollContent';

/** Keeps the loaded items that follow a refreshed first page, unless they no longer connect to it. */
function mergePages(firstPage, loadedPages) {
  const lastId = firstPage.items.at(-1)?.id;
  const overlapIndex = loadedPages.items.findIndex(({ id }) => id === lastId);
  if (overlapIndex === -1) return firstPage;
  return { ...loadedPages, items: [...firstPage.items, ...loadedPages.items.slice(overlapIndex + 1)] };
}

function PagedList({ url, renderHeader, actionBar, ...listProps }) {
  const { t } = useTranslation('sync');
  const { api } = useWorkspace();
  const { data: firstPage, error, reload } = useApiResource(api, url);
  const refreshControl = useRefreshControl(reload);
  const [loadedPages, setLoadedPages] = useState({ items: [] });
  const pages = firstPage && mergePages(firstPage, loadedPages);

  const [loadMore, isLoading] = useAsyncAction(async () => {
    const nextPage = await api.sendRequest({ url, params: { cursor: pages.nextCursor } });
    setLoadedPages({ ...nextPage, items: [...pages.items, ...nextPage.items] });
  });

  if (!pages) {
    return (
      <ScrollContent>
        <LoadState error={error} onRetry={reload} />
      </ScrollContent>
    );
  }
  return (
    <>
      {error && <NoticeBanner tone="neutral" icon="refresh" message={t('reloadFailed')} onPress={reload} />}
      <RecordList
        {...listProps}
        data={pages.items}
        ListHeaderComponent={renderHeader?.(pages.items)}
        refreshControl={refreshControl}
        olderRecords={{ hasMore: pages.nextCursor !== null, isLoading, loadMore }}
        renderItem={({ item, index }) => listProps.renderItem(item, pages.items[index - 1])}
      />
      {pages.items.length > 0 && actionBar}
    </>
  );
}

/**
 * A RecordList of the pages at `url`, which the phone does not cache. It calls `renderItem(item, previousItem)`, and
 * `renderHeader(items)` if given. `actionBar` is shown below a list that has items.
 */
export default function ServerList(props) {
  return <PagedList key={props.url} {...props} />;
}
