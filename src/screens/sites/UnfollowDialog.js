import { useDispatch } from 'react-redux';
import Dialog from '../../components/Dialog.js';
import { t } from '../../i18n/index.js';
import { unfollow } from '../../store/commands/sites.js';

export default function UnfollowDialog({ site, onClose }) {
  const dispatch = useDispatch();
  const confirm = () => dispatch(unfollow(site)).then(onClose);
  return (
    <Dialog
      icon="close-circle-outline"
      title={t('site.unfollowTitle', site)}
      message={t('site.unfollowDetail')}
      action={{ kind: 'danger', label: t('site.unfollow'), onPress: confirm }}
      onClose={onClose}
    />
  );
}
