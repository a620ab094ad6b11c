import { isLoaded, loadAsync } from 'expo-font';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { FONT_FILES } from '../../context/fontFiles.js';
import { selectPrefs } from '../../store/prefs.js';

/** The listener's `{ typeface, textSize, lineSpacing }`, or null until a typeface has loaded. */
export function useReadingType() {
  const { typeface: chosen, textSize, lineSpacing } = useSelector(selectPrefs);
  const [typeface, setTypeface] = useState(
    () => Object.keys(FONT_FILES[chosen]).every(isLoaded) && chosen,
  );

  useEffect(() => {
    let isCurrent = true;
    Promise.allSettled([loadAsync(FONT_FILES[chosen])]).then(
      ([{ status }]) => isCurrent && setTypeface(status === 'fulfilled' ? chosen : 'system'),
    );
    return () => (isCurrent = false);
  }, [chosen]);

  return useMemo(
    () => (typeface ? { typeface, textSize, lineSpacing } : null),
    [typeface, textSize, lineSpacing],
  );
}
