import { useEffect, useMemo, useState } from 'react';

const ROWS_PER_FRAME = 12;

/** The first of `rows`, and more at each frame, for a long list that can't be virtualised. */
export function useGradualList(rows) {
  const [count, setCount] = useState(ROWS_PER_FRAME);
  const hasMore = rows.length > count;

  useEffect(() => {
    if (!hasMore) return;
    const frame = requestAnimationFrame(() => setCount(count + ROWS_PER_FRAME));
    return () => cancelAnimationFrame(frame);
  }, [count, hasMore]);

  return useMemo(() => rows.slice(0, count), [rows, count]);
}
