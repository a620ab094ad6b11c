import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../components/Banner.js';
import ProgressBar from '../../components/ProgressBar.js';
import { t } from '../../i18n/index.js';
import { endDownloads } from '../../store/commands/downloads.js';
import { useDownloadsQuery } from '../../store/queries.js';
import { overlayOpened, selectIsOnline } from '../../store/shell.js';

/** How Download for offline is getting on, or how it ended. */
export default function DownloadStatus() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { total, waiting, failed } = useDownloadsQuery().data ?? {};
  if (!total) return null;

  const end = (key) => ({ label: t(key), onPress: () => dispatch(endDownloads()) });
  if (waiting > 0) {
    const done = total - waiting;
    return (
      <Banner
        icon="cloud-download-outline"
        message={t(isOnline ? 'download.running' : 'download.paused', { done, total })}
        actions={[end('common.cancel')]}
      >
        <ProgressBar label={t('download.title')} fraction={done / total} />
      </Banner>
    );
  }
  const showFailed = {
    label: t('download.showFailed'),
    onPress: () => dispatch(overlayOpened('failedDownloads')),
  };
  return (
    <Banner
      icon={failed > 0 ? 'alert-circle-outline' : 'checkmark-circle-outline'}
      message={failed > 0 ? t('download.someFailed', { failed, total }) : t('download.done')}
      actions={[failed > 0 && showFailed, end('common.done')]}
    />
  );
}
