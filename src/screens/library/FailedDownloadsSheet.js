import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Sheet from '../../components/Sheet.js';
import { t } from '../../i18n/index.js';
import { needsFetch, obstacleOf } from '../../rules/fullText.js';
import { download } from '../../store/commands/downloads.js';
import { useFailedDownloadsQuery } from '../../store/queries.js';

const explain = (item) =>
  t(
    obstacleOf(item) || needsFetch(item)
      ? `reason.${obstacleOf(item) ?? 'loadFailed'}`
      : 'download.picturesFailed',
  );

export default function FailedDownloadsSheet({ onClose }) {
  const dispatch = useDispatch();
  const { data: items = [] } = useFailedDownloadsQuery();

  function retry() {
    onClose();
    dispatch(download(items.map(({ id }) => id)));
  }

  return (
    <Sheet title={t('download.failedTitle')} isTall onClose={onClose}>
      <Button kind="tinted" label={t('common.tryAgain')} onPress={retry} />
      <RowGroup>
        {items.map((item) => (
          <Row key={item.id} title={item.title} detail={explain(item)} lines={2} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
