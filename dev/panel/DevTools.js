import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../src/components/Button.js';
import Row from '../../src/components/Row.js';
import RowGroup from '../../src/components/RowGroup.js';
import Sheet from '../../src/components/Sheet.js';
import ToggleRow from '../../src/components/ToggleRow.js';
import { DAY } from '../../src/config/time.js';
import { follow, refresh } from '../../src/store/commands/sites.js';
import { overlayOpened, selectIsOnline, selectToday } from '../../src/store/shell.js';
import { demoFeeds, demoLinks } from '../demo/sites.js';
import { shiftTime } from '../standIns/shiftedTime.js';

const REMOTE_BUTTONS = {
  'Play or pause': 'toggle',
  '−15 s': 'skipBack',
  '+15 s': 'skipForward',
  Next: 'next',
  Unplug: 'pause',
  'Call starts': 'interrupted',
  'Call ends': 'interruptionEnded',
};

export default function DevTools({ services, onClose }) {
  const { clock, network, playerControls } = services;
  const dispatch = useDispatch();
  const shown = useSelector(() => playerControls.shown);
  const thenClose = (action) => () => {
    onClose();
    action();
  };

  function nextDay() {
    shiftTime(DAY);
    clock.pulse();
    dispatch(refresh());
  }

  return (
    <Sheet title="Dev tools" onClose={onClose}>
      <RowGroup>
        <Row
          icon="logo-rss"
          title="Follow the demo sites"
          onPress={thenClose(() => demoFeeds.forEach((feed) => dispatch(follow(feed))))}
        />
        <Row
          icon="calendar-outline"
          title="Next day"
          detail={useSelector(selectToday)}
          onPress={nextDay}
        />
        <ToggleRow
          icon="airplane-outline"
          title="Offline"
          isOn={!useSelector(selectIsOnline)}
          onChange={(isOffline) => network.setOnline(!isOffline)}
        />
      </RowGroup>
      <RowGroup title="Lock screen and headphones">
        <Row title={shown?.title ?? 'Nothing is playing'} detail={shown?.subtitle} />
        <Buttons choices={REMOTE_BUTTONS} onChoose={playerControls.press} />
      </RowGroup>
      <RowGroup title="Links to paste">
        {demoLinks.map(({ label, url }) => (
          <Row
            key={url}
            title={label}
            detail={url}
            onPress={thenClose(() => dispatch(overlayOpened('add', { shared: url })))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function Buttons({ choices, onChoose }) {
  return (
    <View style={styles.buttons}>
      {Object.entries(choices).map(([label, value]) => (
        <Button key={label} kind="tinted" isSmall label={label} onPress={() => onChoose(value)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 12 },
});
