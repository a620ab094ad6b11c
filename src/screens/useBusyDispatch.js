import { useState } from 'react';
import { useDispatch } from 'react-redux';

/** `[isBusy, run]`, where `run` dispatches `command` and `isBusy` lasts until it has finished. */
export function useBusyDispatch(command) {
  const dispatch = useDispatch();
  const [isBusy, setIsBusy] = useState(false);

  async function run() {
    setIsBusy(true);
    await dispatch(command);
    setIsBusy(false);
  }

  return [isBusy, run];
}
