import { useSelector } from 'react-redux';
import ProgressBar from '../../components/ProgressBar.js';
import Spinner from '../../components/Spinner.js';
import { t } from '../../i18n/index.js';

export default function ImportProgress() {
  const progress = useSelector(({ transfer }) => transfer.progress);
  if (progress === undefined) return <Spinner />;
  return <ProgressBar label={t('transfer.progress')} fraction={progress} />;
}
