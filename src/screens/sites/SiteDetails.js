import { useDispatch } from 'react-redux';
import Banner from '../../components/Banner.js';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import SectionTitle from '../../components/SectionTitle.js';
import ToggleRow from '../../components/ToggleRow.js';
import { t } from '../../i18n/index.js';
import { findSiteTrouble } from '../../rules/siteHealth.js';
import { changeSite } from '../../store/commands/sites.js';
import { formatDate, formatTime } from '../../text/calendar.js';

export default function SiteDetails({ site, now }) {
  const dispatch = useDispatch();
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
        {['playFirst', 'saveEvery'].map((name) => (
          <ToggleRow
            key={name}
            title={t(`site.${name}`)}
            detail={t(`site.${name}Detail`)}
            isOn={site[name]}
            onChange={(isOn) => dispatch(changeSite(site.id, { [name]: isOn }))}
          />
        ))}
        <Row title={site.title} detail={site.feedUrl} />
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
