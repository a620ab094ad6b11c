import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState.js';
import Page from '../../components/Page.js';
import QueryState from '../../components/QueryState.js';
import { t } from '../../i18n/index.js';
import { useItemQuery } from '../../store/queries.js';
import { readerClosed } from '../../store/shell.js';
import OpenItem from './OpenItem.js';

/** A screen of its own on a phone, and with `isPane` the right-hand page of a foldable. */
export default function Reader({ isPane }) {
  const dispatch = useDispatch();
  const id = useSelector(({ shell }) => shell.reader.id);
  const query = useItemQuery(id);
  const exit = { [isPane ? 'onClose' : 'onBack']: () => dispatch(readerClosed()) };

  if (query.currentData) return <OpenItem key={id} item={query.currentData} exit={exit} />;
  return (
    <Page {...exit}>
      <QueryState query={query}>
        <EmptyState icon="leaf-outline" title={t('reader.gone')} message={t('reader.goneDetail')} />
      </QueryState>
    </Page>
  );
}
