import Row from '../../components/Row.js';
import Spinner from '../../components/Spinner.js';
import { t } from '../../i18n/index.js';
import { backUp, exportOpml } from '../../store/commands/transfer.js';
import { useBusyDispatch } from '../useBusyDispatch.js';

const EXPORTS = {
  opml: { icon: 'logo-rss', share: exportOpml },
  backup: { icon: 'archive-outline', share: backUp },
};

export default function ExportRow({ kind }) {
  const { icon, share } = EXPORTS[kind];
  const [isBusy, run] = useBusyDispatch(share());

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
