import { useReducer, useState } from 'react';
import { Button, Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import { DAY_MS } from '../src/domain/dates';
import { BILLING_MODES } from './billing.fake';
import { IS_BROWSER, type Environment } from './environment';
import { SCENARIO_NAMES } from './scenarios';
import { STORAGE_FAULTS } from './storage.fake';

interface ControlGroup {
  title: string;
  actions: Record<string, () => unknown>;
  /** Whether the app must start again to notice the change. */
  needsRelaunch?: boolean;
}

function createActions<Value extends string>(
  values: readonly Value[],
  applyValue: (value: Value) => unknown,
) {
  return Object.fromEntries(values.map(value => [value, () => applyValue(value)]));
}

function listControlGroups(environment: Environment): ControlGroup[] {
  const { billing, clock, reminders, storage } = environment;
  const reminderGroup: ControlGroup = {
    title: `Notification permission: ${reminders.getPermission()}`,
    actions: {
      ...createActions(['undetermined', 'granted', 'denied'], reminders.setPermission),
      'tap reminder': reminders.emitTap,
    },
  };
  return [
    {
      title: 'App',
      actions: { relaunch: () => {}, reinstall: environment.clearStorage },
      needsRelaunch: true,
    },
    {
      title: 'Scenario',
      actions: createActions(SCENARIO_NAMES, environment.applyScenario),
      needsRelaunch: true,
    },
    {
      title: `Clock: ${clock.getNow().toLocaleString()}`,
      actions: {
        '+1 hour': () => clock.advanceTime(DAY_MS / 24),
        '+1 day': () => clock.advanceTime(DAY_MS),
        '+30 days': () => clock.advanceTime(30 * DAY_MS),
        reset: clock.resetTime,
      },
      needsRelaunch: true,
    },
    {
      title: `Store: ${billing.getMode()}`,
      actions: {
        ...createActions(BILLING_MODES, billing.setMode),
        'approve pending': billing.approvePendingPurchase,
      },
    },
    {
      title: `Storage fault: ${storage.getFault()}`,
      actions: createActions(STORAGE_FAULTS, storage.setFault),
    },
    ...(IS_BROWSER ? [reminderGroup] : []),
  ];
}

export function DevControls({
  environment,
  onRelaunch,
}: {
  environment: Environment;
  onRelaunch: () => void;
}) {
  const [isOpen, setIsOpen] = useState(false);
  const [, redrawControls] = useReducer((count: number) => count + 1, 0);

  const runAction = async (action: () => unknown, needsRelaunch = false) => {
    await action();
    if (needsRelaunch) onRelaunch();
    redrawControls();
  };

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Developer controls"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
    );
  }
  return (
    <Modal onRequestClose={() => setIsOpen(false)}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        {listControlGroups(environment).map(({ title, actions, needsRelaunch }, index) => (
          <View key={index} style={styles.group}>
            <Text style={styles.title}>{title}</Text>
            {Object.entries(actions).map(([label, action]) => (
              <Button key={label} title={label} onPress={() => runAction(action, needsRelaunch)} />
            ))}
          </View>
        ))}
        <Button title="Close" onPress={() => setIsOpen(false)} />
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 10,
    height: 56,
    borderRadius: 5,
    backgroundColor: '#7B61FF',
  },
  panel: { backgroundColor: '#FFFFFF' },
  content: { gap: 20, padding: 20, paddingVertical: 64 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  title: { width: '100%', fontWeight: 'bold' },
});
