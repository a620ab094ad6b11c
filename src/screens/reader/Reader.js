import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../components/EmptyState.js';
import Page from '../../components/Page.js';
import QueryState from '../../components/QueryState.js';
import { AppearanceProvider, useScheme } from '../../context/appearance.js';
import { t } from '../../i18n/index.js';
import { prepareContent } from '../../store/commands/reading.js';
import { useItemQuery } from '../../store/queries.js';
import OpenItem from './OpenItem.js';

/** A screen of its own on a phone, and with `onClose` the right-hand page of a foldable. */
export default function Reader({ route, navigation, onClose }) {
  const { id } = route.params;
  const dispatch = useDispatch();
  const query = useItemQuery(id);
  const scheme = useScheme();
  const isSepia = useSelector(({ prefs }) => prefs.pageColour === 'sepia');
  const exit = onClose ? { onClose } : { onBack: navigation.goBack };

  useEffect(() => {
    dispatch(prepareContent(id));
  }, [dispatch, id]);

  if (query.currentData) {
    return (
      <AppearanceProvider choice={isSepia ? 'sepia' : scheme}>
        {isSepia && !onClose && <StatusBar style="dark" />}
        <OpenItem key={id} item={query.currentData} exit={exit} />
      </AppearanceProvider>
    );
  }
  return (
    <Page {...exit}>
      <QueryState query={query}>
        <EmptyState icon="leaf-outline" title={t('reader.gone')} message={t('reader.goneDetail')} />
      </QueryState>
    </Page>
  );
}
