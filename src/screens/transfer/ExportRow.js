import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Row from '../../components/Row.js';
import Spinner from '../../components/Spinner.js';
import { t } from '../../i18n/index.js';
import { backUp, exportOpml } from '../../store/commands/transfer.js';

const EXPORTS = {
  opml: { icon: 'logo-rss', share: exportOpml },
  backup: { icon: 'archive-outline', share: backUp },
};

export default function ExportRow({ kind }) {
  const dispatch = useDispatch();
  const [isBusy, setIsBusy] = useState(false);
  const { icon, share } = EXPORTS[kind];

  async function run() {
    setIsBusy(true);
    await dispatch(share());
    setIsBusy(false);
  }

  return (
    <Row
      icon={icon}
      title={t(`export.${kind}`)}
      detail={t(`export.${kind}Detail`)}
      mark={isBusy ? <Spinner /> : 'share-outline'}
      disabled={isBusy}
      onPress={run}
    />
  );
}
