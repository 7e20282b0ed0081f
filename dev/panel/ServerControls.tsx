import { useEffect, useState, type ReactElement } from 'react';
import { Button, Text } from 'react-native';
import { SITTINGS_PER_MONTH } from '../../src/domain/oral/quota';
import type { DeveloperTools } from '../DeveloperTools';
import { LOCAL_SERVER_URL } from '../localServer';
import { SwitchRow } from './SwitchRow';

type Faults = Record<string, unknown>;

/** `fault` is the field of `PUT /dev/faults`. Leaving a field out restores its default. */
const FAULT_SWITCHES: { label: string; fault: string; value: unknown }[] = [
  { label: 'Drop before the first question', fault: 'drop', value: 'before_question' },
  { label: 'Drop after an answer', fault: 'drop', value: 'after_answer' },
  { label: 'Delay responses past the timeout', fault: 'responseDelayMs', value: 30_000 },
  { label: 'Delay the models', fault: 'modelDelayMs', value: 3_000 },
  { label: 'Delay the report', fault: 'isReportDelayed', value: true },
  { label: 'Refuse: not subscribed', fault: 'refusal', value: 'not_subscribed' },
  { label: 'Refuse: quota spent', fault: 'refusal', value: 'quota_spent' },
  { label: 'Refuse: rate limited', fault: 'refusal', value: 'rate_limited' },
  { label: 'Refuse: store unavailable', fault: 'refusal', value: 'store_unavailable' },
  { label: 'Fail transcription', fault: 'failingModels', value: ['recognizer'] },
  { label: 'Fail synthesis', fault: 'failingModels', value: ['synthesizer'] },
  { label: 'Fail marking', fault: 'failingModels', value: ['grader'] },
];

async function callServer(method: string, path: string, body?: object): Promise<Faults> {
  const response = await fetch(`${LOCAL_SERVER_URL}/dev/${path}`, {
    method,
    ...(body && { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) }),
  });
  if (!response.ok) throw new Error(`${method} /dev/${path} returned ${response.status}`);
  return (await response.json()) as Faults;
}

export function ServerControls({ tools }: { tools: DeveloperTools }): ReactElement {
  const [faults, setFaults] = useState<Faults>({});
  const [error, setError] = useState<unknown>(null);

  useEffect(() => void callServer('GET', 'faults').then(setFaults, setError), []);

  function runAction(action: Promise<unknown>): void {
    action.then(() => setError(null), setError);
  }

  async function setUsedCount(used: number): Promise<void> {
    const subscription = await tools.services.billing.currentEntitlement();
    await callServer('PUT', 'quota', { receipt: subscription?.receipt, used });
    tools.relaunch();
  }

  return (
    <>
      <Text>Oral examiner: {error === null ? LOCAL_SERVER_URL : String(error)}</Text>
      {FAULT_SWITCHES.map(({ label, fault, value }) => (
        <SwitchRow
          key={label}
          label={label}
          value={JSON.stringify(faults[fault]) === JSON.stringify(value)}
          onChange={(isOn) => {
            const nextFaults = { ...faults, [fault]: isOn ? value : undefined };
            runAction(callServer('PUT', 'faults', nextFaults).then(setFaults));
          }}
        />
      ))}
      <Button title="Drop the live sitting" onPress={() => runAction(callServer('POST', 'drop'))} />
      <Button
        title="Spend this month's sittings"
        onPress={() => runAction(setUsedCount(SITTINGS_PER_MONTH))}
      />
      <Button title="Restore this month's sittings" onPress={() => runAction(setUsedCount(0))} />
    </>
  );
}
