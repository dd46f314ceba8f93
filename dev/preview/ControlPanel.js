import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, Button, ErrorText, SectionLabel, Touchable } from '../../src/components';
import { colors, radii, spacing } from '../../src/theme';

const SPEED_LABELS = { 1: '×1', 10: '×10', 60: '×60' };
const ACCESS_LABELS = {
  always: 'Always',
  whileUsing: 'While using',
  undetermined: 'Not asked',
  denied: 'Denied',
  approximate: 'Approximate',
  servicesOff: 'Services off',
};
const DRIVE_TOGGLES = {
  stopped: 'Stop the car',
  gpsLost: 'Lose GPS',
  poorAccuracy: 'Poor accuracy',
  jump: 'Position jump',
};
const PHONE_TOGGLES = {
  locked: 'Lock the screen',
  offline: 'Offline',
  failWrites: 'Failing writes',
  cameraDenied: 'Camera denied',
};

function Chip({ label, isOn, onPress }) {
  return (
    <Touchable aria-pressed={isOn} style={[styles.chip, isOn && styles.chipOn]} onPress={onPress}>
      <AppText variant="chip" color={isOn ? colors.onPrimary : colors.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

function ChipGroup({ title, children }) {
  return (
    <>
      <SectionLabel>{title}</SectionLabel>
      <View style={styles.chips}>{children}</View>
    </>
  );
}

function SampleLoader({ onLoad }) {
  const [status, setStatus] = useState({});

  function handlePress() {
    setStatus({ isBusy: true });
    onLoad().then(
      () => location.reload(),
      (error) => setStatus({ error }),
    );
  }

  return (
    <>
      <SectionLabel>Data</SectionLabel>
      <Button
        variant="raised"
        label={status.isBusy ? 'Driving four rallies…' : 'Load sample rallies'}
        disabled={status.isBusy}
        onPress={handlePress}
      />
      <ErrorText>{status.error?.message}</ErrorText>
    </>
  );
}

export function ControlPanel({ values, preview }) {
  const renderChoices = (name, labels, parseValue) =>
    Object.entries(labels).map(([value, label]) => (
      <Chip
        key={value}
        label={label}
        isOn={String(values[name]) === value}
        onPress={() => preview.setControls({ [name]: parseValue(value) })}
      />
    ));
  const renderToggles = (labels) =>
    Object.entries(labels).map(([name, label]) => (
      <Chip
        key={name}
        label={label}
        isOn={values[name]}
        onPress={() => preview.setControls({ [name]: !values[name] })}
      />
    ));

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <AppText variant="title">Simulator</AppText>
      <AppText variant="caption">
        A simulated car drives a mountain road from Sospel while a rally runs.
      </AppText>
      <ChipGroup title="Time">{renderChoices('speed', SPEED_LABELS, Number)}</ChipGroup>
      <ChipGroup title="Drive">{renderToggles(DRIVE_TOGGLES)}</ChipGroup>
      <ChipGroup title="Phone">{renderToggles(PHONE_TOGGLES)}</ChipGroup>
      <ChipGroup title="Location access">
        {renderChoices('access', ACCESS_LABELS, String)}
      </ChipGroup>
      <SampleLoader onLoad={preview.loadSampleRallies} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 330, maxHeight: '100%' },
  content: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { padding: spacing.md, borderRadius: radii.message, backgroundColor: colors.outline },
  chipOn: { backgroundColor: colors.primary },
});
