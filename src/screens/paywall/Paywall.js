import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Button from '../../components/Button.js';
import ChoiceRow from '../../components/ChoiceRow.js';
import Column from '../../components/Column.js';
import IconTile from '../../components/IconTile.js';
import Page from '../../components/Page.js';
import QueryState from '../../components/QueryState.js';
import RowGroup from '../../components/RowGroup.js';
import { space } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { buyPlan, restorePlan } from '../../store/commands/plan.js';
import { usePlansQuery } from '../../store/lookups.js';
import { usePurchase } from './usePurchase.js';

export default function Paywall({ navigation }) {
  const { bottom } = useSafeAreaInsets();
  const query = usePlansQuery();
  const plans = query.data ?? [];
  const [chosenId, setChosenId] = useState(null);
  const chosen = plans.find(({ id }) => id === chosenId) ?? plans[0];
  const { isBusy, message, send } = usePurchase();

  return (
    <Page title={t('paywall.title')} onClose={navigation.goBack}>
      <Column style={[styles.narrow, { paddingBottom: bottom + space.large }]}>
        <IconTile name="earleaf" size={72} isRound style={styles.mark} />
        <AppText role="heading" variant="display" isCentred>
          {t('paywall.headline')}
        </AppText>
        <AppText tone="secondary" isCentred style={styles.closer}>
          {t('paywall.pitch')}
        </AppText>
        <QueryState query={query} waiting={t('paywall.loading')}>
          <RowGroup role="radiogroup" aria-label={t('paywall.plans')}>
            {plans.map((plan) => (
              <ChoiceRow
                key={plan.id}
                title={t(`plan.${plan.id}`)}
                detail={describePrice(plan)}
                isChosen={plan === chosen}
                onPress={() => setChosenId(plan.id)}
              />
            ))}
          </RowGroup>
        </QueryState>
        {message && <Banner message={message} />}
        {chosen && (
          <>
            <Button
              label={t(
                chosen.trialDays > 0 ? 'paywall.startTrial' : `plan.${chosen.id}Buy`,
                chosen,
              )}
              isBusy={isBusy}
              onPress={() => send(buyPlan(chosen.id))}
            />
            <AppText variant="caption" tone="secondary" isCentred>
              {t(chosen.id === 'lifetime' ? 'paywall.oneOffTerms' : 'paywall.renewalTerms', {
                price: describePrice(chosen),
              })}
            </AppText>
          </>
        )}
        <Button
          kind="plain"
          label={t('paywall.restore')}
          disabled={isBusy}
          style={styles.closer}
          onPress={() => send(restorePlan())}
        />
        <View style={styles.legal}>
          {['privacy', 'terms'].map((document) => (
            <Button
              key={document}
              kind="plain"
              isSmall
              label={t(`legal.${document}`)}
              onPress={() => navigation.navigate('Legal', { document })}
            />
          ))}
        </View>
      </Column>
    </Page>
  );
}

function describePrice(plan) {
  const price = t(`plan.${plan.id}Price`, plan);
  return plan.trialDays > 0 ? t('plan.afterTrial', { ...plan, price }) : price;
}

const styles = StyleSheet.create({
  narrow: { maxWidth: 480 },
  mark: { alignSelf: 'center', marginTop: space.small },
  legal: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -space.gutter,
  },
  closer: { marginTop: -space.small },
});
