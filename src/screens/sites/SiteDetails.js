import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import Banner from '../../components/Banner.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import SectionTitle from '../../components/SectionTitle.js';
import ToggleRow from '../../components/ToggleRow.js';
import { t } from '../../i18n/index.js';
import { findSiteTrouble } from '../../rules/siteHealth.js';
import { changeSite } from '../../store/commands/sites.js';
import { overlayOpened } from '../../store/shell.js';
import { formatDate, formatTime } from '../../text/calendar.js';

export default function SiteDetails({ site, now }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const trouble = findSiteTrouble(site, now);
  const checkedAt = site.lastSuccessAt;
  return (
    <>
      {trouble && (
        <Banner
          icon="alert-circle-outline"
          message={t(trouble.isUnreachable ? 'site.unreachable' : 'site.stale', {
            date: formatDate(trouble.since),
          })}
        />
      )}
      <RowGroup>
        {['playFirst', 'saveEvery', 'isLeftOut'].map((name) => (
          <ToggleRow
            key={name}
            title={t(`site.${name}`)}
            detail={t(`site.${name}Detail`)}
            isOn={site[name]}
            onChange={(isOn) => dispatch(changeSite(site.id, { [name]: isOn }))}
          />
        ))}
        <Row
          title={t('muting.title')}
          mark="chevron-forward"
          onPress={() => navigation.navigate('MutedWords', { siteId: site.id })}
        />
        {['title', 'groupName', 'feedUrl'].map((field) => (
          <Row
            key={field}
            title={t(`site.${field}`)}
            detail={site[field] ?? t('site.noGroup')}
            lines={2}
            mark="pencil-outline"
            onPress={() => dispatch(overlayOpened('editSite', { site, field }))}
          />
        ))}
        <Row
          title={t('site.lastCheck')}
          detail={
            checkedAt
              ? `${formatDate(checkedAt)}, ${formatTime(checkedAt)}`
              : t('site.neverChecked')
          }
        />
      </RowGroup>
      <SectionTitle>{t('site.posts')}</SectionTitle>
    </>
  );
}
