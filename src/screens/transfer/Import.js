import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner.js';
import Column from '../../components/Column.js';
import EmptyState from '../../components/EmptyState.js';
import Page from '../../components/Page.js';
import RowGroup from '../../components/RowGroup.js';
import { t } from '../../i18n/index.js';
import { readFile, chooseFile, confirmImport, resetImport } from '../../store/commands/transfer.js';
import { selectIsTransferring } from '../../store/transfer.js';
import ExportRow from './ExportRow.js';
import ImportProgress from './ImportProgress.js';
import ImportResults from './ImportResults.js';

const selectAllButProgress = ({ transfer: { progress, ...rest } }) => rest;

export default function Import({ navigation }) {
  const dispatch = useDispatch();
  const transfer = useSelector(selectAllButProgress, shallowEqual);
  const isBusy = useSelector(selectIsTransferring);
  const { step, cause } = transfer;
  const button = (key, action) => ({ label: t(key), onPress: () => dispatch(action) });

  return (
    <Page title={t('transfer.title')} onBack={navigation.goBack}>
      {step === 'done' ? (
        <ImportResults {...transfer} onDone={navigation.goBack} />
      ) : (
        <Column>
          <EmptyState {...STEPS[step](transfer, button)} />
          {isBusy && <ImportProgress />}
          {step === 'preview' && cause && <Banner icon="alert-circle-outline" message={cause} />}
          {step === 'choose' && (
            <RowGroup title={t('transfer.export')}>
              <ExportRow kind="opml" />
              <ExportRow kind="backup" />
            </RowGroup>
          )}
        </Column>
      )}
    </Page>
  );
}

const STEPS = {
  choose: (_, button) => ({
    icon: 'download-outline',
    title: t('transfer.choose'),
    message: t('transfer.chooseDetail'),
    actions: [button('transfer.chooseFile', chooseFile())],
  }),
  reading: ({ name }) => ({
    icon: 'document-text-outline',
    title: t('transfer.reading'),
    message: name,
  }),
  storing: ({ name }) => ({ icon: 'library-outline', title: t('transfer.storing'), message: name }),
  askDateOrder: ({ cause }, button) => ({
    icon: 'calendar-outline',
    title: t('transfer.dateOrder'),
    message: cause,
    actions: ['dayFirst', 'monthFirst'].map((order) => ({
      ...button(`transfer.${order}`, readFile(order)),
      kind: 'primary',
    })),
  }),
  preview: ({ name, kind, size }, button) => ({
    icon: 'file-tray-full-outline',
    title: describeSize(size),
    message: t(`transfer.${kind}Preview`, { name }),
    actions: [
      button(`transfer.${kind}Confirm`, confirmImport()),
      button('common.cancel', resetImport()),
    ],
  }),
  failed: ({ cause }, button) => ({
    icon: 'alert-circle-outline',
    title: t('transfer.unreadable'),
    message: cause,
    actions: [button('transfer.chooseAnother', chooseFile())],
  }),
};

function describeSize({ articles, sites }) {
  const words = (noun, size) =>
    t(`transfer.${noun}${size === 1 ? '' : 's'}`, { size: size.toLocaleString() });
  const parts = { articles: words('article', articles), sites: words('site', sites) };
  if (articles > 0 && sites > 0) return t('transfer.both', parts);
  return sites > 0 ? parts.sites : parts.articles;
}
