import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import Row from '../../components/Row.js';
import RowGroup from '../../components/RowGroup.js';
import Spinner from '../../components/Spinner.js';
import { t } from '../../i18n/index.js';
import { isUnlimited } from '../../rules/freeGate.js';
import { manageSubscription, restorePlan } from '../../store/commands/plan.js';
import { useEntitlementQuery } from '../../store/queries.js';
import { selectNow } from '../../store/shell.js';
import { usePurchase } from '../paywall/usePurchase.js';

export default function PlanSettings() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const now = useSelector(selectNow);
  const { data: entitlement } = useEntitlementQuery();
  const { isBusy, message, send } = usePurchase();
  const hasPlan = Boolean(entitlement) && isUnlimited(entitlement, now);

  return (
    <RowGroup title={t('settings.plan')}>
      {hasPlan ? (
        <Row
          icon="infinite"
          title={t('paywall.title')}
          detail={t(`plan.${entitlement.source}Held`)}
        />
      ) : (
        <Row
          icon="infinite"
          title={t('settings.freePlan')}
          detail={t('settings.freePlanDetail')}
          mark="chevron-forward"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {hasPlan && entitlement.source !== 'lifetime' && (
        <Row
          icon="card-outline"
          title={t('plan.manage')}
          detail={t('plan.manageDetail')}
          mark="open-outline"
          onPress={() => dispatch(manageSubscription(entitlement.source))}
        />
      )}
      <Row
        icon="refresh"
        title={t('paywall.restore')}
        detail={message}
        mark={isBusy && <Spinner />}
        disabled={isBusy}
        onPress={() => send(restorePlan())}
      />
    </RowGroup>
  );
}
