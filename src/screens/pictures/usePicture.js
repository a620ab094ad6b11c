import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadPicture } from '../../store/commands/reading.js';
import { selectIsOnline } from '../../store/shell.js';

// A row that is flung past in less time than this asks for nothing.
const SETTLING_TIME = 100;
const MOST_REMEMBERED = 500;
// So that a row that comes back into view draws its picture at once.
const remembered = new Map();

/** The picture at a `source` (see rules/pictures.js): undefined while it loads, and null if there is none. */
export function usePicture(source) {
  const dispatch = useDispatch();
  const setting = useSelector(({ prefs }) => prefs.pictures);
  const isOnline = useSelector(selectIsOnline);
  const key = source && JSON.stringify(source);
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!key || remembered.get(key)) return;
    let isWanted = true;
    const timer = setTimeout(async () => {
      const picture = await dispatch(loadPicture(JSON.parse(key), () => isWanted));
      if (!isWanted) return;
      if (remembered.size > MOST_REMEMBERED) remembered.delete(remembered.keys().next().value);
      remembered.set(key, picture);
      setResult({ key, picture });
    }, SETTLING_TIME);
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [dispatch, key, setting, isOnline]);

  if (!key) return null;
  return result.key === key ? result.picture : remembered.get(key);
}
