import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { explain } from '../../i18n/AppError.js';
import { t } from '../../i18n/index.js';
import { shellChanged } from '../../store/shell.js';

const SUCCESSES = ['purchased', 'restored'];

/** Sends a purchase or a restore to the app store. `message` says why it came to nothing. */
export function usePurchase() {
  const dispatch = useDispatch();
  const [state, setState] = useState({});
  const isStoreReachable = useSelector(({ shell }) => shell.isStoreReachable);

  async function send(request) {
    setState({ isBusy: true });
    try {
      const outcome = await dispatch(request);
      setState(SUCCESSES.includes(outcome) ? {} : { message: t(`paywall.${outcome}`) });
    } catch (error) {
      const wasUnreachable = error.code === 'storeUnreachable';
      if (wasUnreachable) dispatch(shellChanged({ isStoreReachable: false }));
      setState({ message: explain(error), wasUnreachable });
    }
  }

  return { ...(state.wasUnreachable && isStoreReachable ? {} : state), send };
}
