import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { explain } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';

const SUCCESSES = ['purchased', 'restored'];

/** Sends a purchase or a restore to the app store. `message` says why it came to nothing. */
export function usePurchase() {
  const dispatch = useDispatch();
  const [state, setState] = useState({});

  async function send(request) {
    setState({ isBusy: true });
    try {
      const outcome = await dispatch(request);
      setState(SUCCESSES.includes(outcome) ? {} : { message: t(`paywall.${outcome}`) });
    } catch (error) {
      setState({ message: explain(error) });
    }
  }

  return { ...state, send };
}
