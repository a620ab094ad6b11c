import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../src/components/Button.js';
import Row from '../../src/components/Row.js';
import RowGroup from '../../src/components/RowGroup.js';
import Sheet from '../../src/components/Sheet.js';
import ToggleRow from '../../src/components/ToggleRow.js';
import { DAY } from '../../src/config/time.js';
import { checkPlan } from '../../src/store/commands/plan.js';
import { follow, refresh } from '../../src/store/commands/sites.js';
import { selectHasNetwork, selectToday } from '../../src/store/shell.js';
import { demoFeeds, demoLinks } from '../demo/sites.js';
import { fileOf } from '../standIns/files.js';
import { shiftTime } from '../standIns/shiftedTime.js';

const REMOTE_BUTTONS = {
  'Play or pause': 'toggle',
  '−15 s': 'skipBack',
  '+15 s': 'skipForward',
  Previous: 'previous',
  Next: 'next',
  Unplug: 'interrupted',
  'Call starts': 'interrupted',
  'Call ends': 'interruptionEnded',
};

const DEMO_FILES = { OPML: 'sites.opml', 'Pocket export': 'pocket.csv', PDF: 'mud.pdf' };

const planButtons = (billing) => ({
  Grant: () => billing.grant('yearly'),
  Expire: billing.expire,
  Reset: billing.reset,
  'Cancel the next purchase': () => (billing.nextOutcome = 'cancelled'),
  'Refuse it': () => (billing.nextOutcome = 'refused'),
  'Leave it pending': () => (billing.nextOutcome = 'pending'),
});

export default function DevTools({ services, onClose }) {
  const { billing, clock, links, network, playerControls, shareInbox } = services;
  const dispatch = useDispatch();
  const [isWeak, setIsWeak] = useState(network.isWeak);
  const shown = useSelector(() => playerControls.shown);
  const thenClose = (action) => () => {
    onClose();
    action();
  };

  async function shareFile(name) {
    onClose();
    const response = await fetch(`/demo/${name}`);
    shareInbox.share({ file: fileOf(name, new Uint8Array(await response.arrayBuffer())) });
  }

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
        <Row
          icon="apps-outline"
          title="Tap the widget"
          detail="earleaf://play"
          onPress={thenClose(() => links.arrive('earleaf://play'))}
        />
        <ToggleRow
          icon="airplane-outline"
          title="Offline"
          isOn={!useSelector(selectHasNetwork)}
          onChange={(isOffline) => network.setOnline(!isOffline)}
        />
        <ToggleRow
          icon="cellular-outline"
          title="Weak signal"
          detail="Online, but nothing answers"
          isOn={isWeak}
          onChange={(isOn) => {
            network.setWeak(isOn);
            setIsWeak(isOn);
          }}
        />
      </RowGroup>
      <RowGroup title="Lock screen and headphones">
        <Row title={shown?.title ?? 'Nothing is playing'} detail={shown?.subtitle} />
        <Buttons choices={REMOTE_BUTTONS} onChoose={playerControls.press} />
      </RowGroup>
      <RowGroup title="Plan">
        <Buttons
          choices={planButtons(billing)}
          onChoose={async (change) => {
            await change();
            dispatch(checkPlan());
          }}
        />
      </RowGroup>
      <RowGroup title="Files to share">
        <Buttons choices={DEMO_FILES} onChoose={shareFile} />
      </RowGroup>
      <RowGroup title="Links to paste">
        {demoLinks.map(({ label, url }) => (
          <Row
            key={url}
            title={label}
            detail={url}
            onPress={thenClose(() => shareInbox.share({ text: url }))}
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
