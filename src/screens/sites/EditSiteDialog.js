import { useDispatch } from 'react-redux';
import TextDialog from '../../components/TextDialog.js';
import { t } from '../../i18n/index.js';
import { changeAddress, groupSite, renameSite } from '../../store/commands/sites.js';

const FIELDS = {
  title: { icon: 'pencil-outline', change: renameSite },
  feedUrl: { icon: 'link', change: changeAddress, inputMode: 'url', autoCapitalize: 'none' },
  groupName: { icon: 'folder-outline', change: groupSite },
};

export default function EditSiteDialog({ site, field, onClose }) {
  const dispatch = useDispatch();
  const { change, ...props } = FIELDS[field];
  return (
    <TextDialog
      {...props}
      title={t(`site.${field}Edit`)}
      label={t(`site.${field}`)}
      actionLabel={t('common.save')}
      initial={site[field] ?? ''}
      onSubmit={(text) => dispatch(change(site.id, text))}
      onClose={onClose}
    />
  );
}
