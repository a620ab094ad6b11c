import { useDispatch } from 'react-redux';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Row from '../../components/Row.js';
import { t } from '../../i18n/index.js';
import { siteAt } from '../../rules/siteAddress.js';
import { askToUnfollow, follow } from '../../store/commands/sites.js';
import { useSitesQuery } from '../../store/queries.js';
import { hostOf } from '../../text/addresses.js';

export default function FollowRow({ feed }) {
  const dispatch = useDispatch();
  const site = siteAt(useSitesQuery().data ?? [], feed.feedUrl);
  const action = t(site ? 'site.following' : 'site.follow');
  return (
    <Card>
      <Row
        title={feed.title}
        detail={hostOf(feed.homeUrl)}
        lines={2}
        control={
          <Button
            isSmall
            kind={site ? 'plain' : 'tinted'}
            icon={site ? 'checkmark' : 'add'}
            label={action}
            aria-label={t('item.actionOn', { action, title: feed.title })}
            onPress={() => dispatch(site ? askToUnfollow(site) : follow(feed))}
          />
        }
      />
    </Card>
  );
}
