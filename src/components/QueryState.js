import { t } from '../i18n/index.js';
import EmptyState from './EmptyState.js';
import Waiting from './Waiting.js';

/** Shows its children once `query` has an answer, and otherwise that it is loading or failed. */
export default function QueryState({ query, waiting, children }) {
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        message={query.error}
        actions={[{ label: t('common.tryAgain'), onPress: () => query.refetch() }]}
      />
    );
  }
  return query.currentData === undefined ? <Waiting message={waiting} /> : children;
}
