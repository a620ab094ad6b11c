import Row from '../../components/Row.js';
import Spinner from '../../components/Spinner.js';
import { t } from '../../i18n/index.js';
import { shareLog } from '../../store/commands/settings.js';
import { backUp, exportOpml } from '../../store/commands/transfer.js';
import { useBusyDispatch } from '../useBusyDispatch.js';

const EXPORTS = {
  opml: { icon: 'logo-rss', share: exportOpml },
  backup: { icon: 'archive-outline', share: backUp },
  log: { icon: 'bug-outline', share: shareLog },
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
