import { millisecondsInDay } from 'date-fns/constants';
import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Button, Modal, Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import type { DeveloperTools } from '../DeveloperTools';
import type { SimulatedConditions } from '../fakes/DeviceSimulator';
import { createFakeSubscription } from '../fakes/FakeBilling';
import { ServerControls } from './ServerControls';
import { SwitchRow } from './SwitchRow';

const SAMPLE_HISTORY_DAYS = 42;
const PURCHASE_OUTCOMES: SimulatedConditions['nextPurchase'][] = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
];

function PanelControls({ tools }: { tools: DeveloperTools }): ReactElement {
  const { simulator, services } = tools;
  const conditions = useSyncExternalStore(simulator.subscribe, simulator.getConditions);

  function setClockOffset(clockOffsetMs: number): void {
    simulator.update({ clockOffsetMs });
    tools.relaunch();
  }

  return (
    <>
      <SwitchRow
        label="Offline"
        value={conditions.isOffline}
        onChange={(isOffline) => simulator.update({ isOffline })}
      />
      <SwitchRow
        label="Microphone denied"
        value={conditions.isMicrophoneDenied}
        onChange={(isMicrophoneDenied) => simulator.update({ isMicrophoneDenied })}
      />
      <SwitchRow
        label="Notifications denied"
        value={conditions.areNotificationsDenied}
        onChange={(areNotificationsDenied) => simulator.update({ areNotificationsDenied })}
      />
      <SwitchRow
        label="Microphone taken by a phone call"
        value={conditions.isMicrophoneBusy}
        onChange={(isMicrophoneBusy) => simulator.update({ isMicrophoneBusy })}
      />
      <SwitchRow
        label="Store unavailable"
        value={conditions.isStoreUnavailable}
        onChange={(isStoreUnavailable) => simulator.update({ isStoreUnavailable })}
      />
      <SwitchRow
        label="Subscribed"
        value={conditions.subscription !== null}
        onChange={(isSubscribed) =>
          simulator.update({
            subscription: isSubscribed ? createFakeSubscription(services.clock.now()) : null,
          })
        }
      />
      {PURCHASE_OUTCOMES.map((nextPurchase) => (
        <SwitchRow
          key={nextPurchase}
          label={`Next purchase: ${nextPurchase}`}
          value={conditions.nextPurchase === nextPurchase}
          onChange={() => simulator.update({ nextPurchase })}
        />
      ))}
      <Text>Clock: {services.clock.now().toString()}</Text>
      <Button
        title="Advance the clock one day"
        onPress={() => setClockOffset(conditions.clockOffsetMs + millisecondsInDay)}
      />
      <Button title="Reset the clock" onPress={() => setClockOffset(0)} />
      <Button
        title="Load a six-week sample history"
        onPress={() => void tools.loadScenario({ historyDayCount: SAMPLE_HISTORY_DAYS })}
      />
    </>
  );
}

export function DeveloperPanel({ tools }: { tools: DeveloperTools }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Text style={styles.handleLabel}>DEV</Text>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <ScrollView contentContainerStyle={styles.panel}>
          <Button title="Close" onPress={() => setIsOpen(false)} />
          <PanelControls tools={tools} />
          <ServerControls tools={tools} />
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    end: 0,
    padding: 6,
    backgroundColor: 'crimson',
    opacity: 0.7,
  },
  handleLabel: { color: 'white', fontSize: 12 },
  panel: { gap: 12, padding: 16, paddingTop: 60, backgroundColor: 'white' },
});
