import pLimit from 'p-limit';
import { useEffect, useState } from 'react';

const BETWEEN_TURNS = 20;
const inTurn = pLimit(1);

/** False for a new `key` until its turn comes, so that slow renders are spread over several frames. */
export function useTurn(key) {
  const [keyInTurn, setKeyInTurn] = useState(null);

  useEffect(() => {
    let isWaiting = true;
    inTurn(async () => {
      if (isWaiting) await new Promise((resolve) => setTimeout(resolve, BETWEEN_TURNS));
      if (isWaiting) setKeyInTurn(key);
    });
    return () => (isWaiting = false);
  }, [key]);

  return keyInTurn === key;
}
