import { useDispatch, useSelector } from 'react-redux';
import Row from '../../components/Row.js';
import Stepper from '../../components/Stepper.js';
import { READING_SIZE } from '../../config/tokens.js';
import { t } from '../../i18n/index.js';
import { changePrefs } from '../../store/commands/settings.js';

export default function TextSizeRow() {
  const dispatch = useDispatch();
  const textSize = useSelector(({ prefs }) => prefs.textSize);
  const resize = (label, size) => ({
    label: t(label),
    disabled: size < READING_SIZE.min || size > READING_SIZE.max,
    onPress: () => dispatch(changePrefs({ textSize: size })),
  });
  return (
    <Row
      title={t('settings.textSize')}
      control={
        <Stepper
          value={textSize}
          less={resize('settings.smallerText', textSize - READING_SIZE.step)}
          more={resize('settings.largerText', textSize + READING_SIZE.step)}
        />
      }
    />
  );
}
