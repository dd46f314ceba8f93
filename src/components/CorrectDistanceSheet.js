import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  formatDistanceDelta,
  getCorrectionStepsM,
  parseTypedDistance,
  splitDistanceDelta,
} from '../format';
import { useIsKeyboardVisible, useLiveReading } from '../hooks';
import { adjustDistance, enterDistance, selectUnits, zeroDistances } from '../redux';
import { useServices } from '../services';
import { colors, radii, spacing } from '../theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Digits } from './Digits';
import { MessageBar } from './messages/MessageBar';
import { useUndoMessage } from './messages/useUndoMessage';
import { SegmentedControl } from './SegmentedControl';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

function TargetSelector({ target, onChange }) {
  const { t } = useTranslation();
  const { intervalText, totalText } = useLiveReading();
  const options = [
    { value: 'interval', label: t('cockpit.interval'), detail: intervalText },
    { value: 'total', label: t('cockpit.total'), detail: totalText },
  ];
  return (
    <SegmentedControl
      label={t('correct.title')}
      options={options}
      value={target}
      onChange={onChange}
    />
  );
}

function Steppers({ units, onStep }) {
  return (
    <View style={styles.row}>
      {getCorrectionStepsM(units).map((deltaM) => (
        <Touchable
          key={deltaM}
          aria-label={formatDistanceDelta(deltaM, units)}
          style={styles.stepper}
          onPress={() => onStep(deltaM)}
        >
          <Digits {...splitDistanceDelta(deltaM, units)} size={units === 'km' ? 26 : 21} />
        </Touchable>
      ))}
    </View>
  );
}

function DistanceEntry({ target, units, onSubmit }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState(null);
  const label = t(`correct.setTo.${target}`);

  function handleChange(changedText) {
    setText(changedText);
    setError(null);
  }

  function handleSubmit() {
    const result = parseTypedDistance(text, units);
    if (result.error) setError(t(`correct.errors.${result.error}`));
    else onSubmit(result.valueM);
  }

  return (
    <View style={styles.row}>
      <TextField
        label={label}
        placeholder={label}
        suffix={units}
        value={text}
        error={error}
        keyboardType="decimal-pad"
        style={styles.field}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
      />
      <Button isLarge label={t('correct.set')} style={styles.setButton} onPress={handleSubmit} />
    </View>
  );
}

export function CorrectDistanceSheet({ initialTarget, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clock } = useServices();
  const units = useSelector(selectUnits);
  const isKeyboardVisible = useIsKeyboardVisible();
  const undoMessage = useUndoMessage();
  const [target, setTarget] = useState(initialTarget);
  // A typed value is what the roadbook said at this moment, however long the typing takes.
  const [entryT, setEntryT] = useState(clock.now);

  function handleStep(deltaM) {
    dispatch(adjustDistance(target, deltaM));
    setEntryT(clock.now());
  }

  function applyAndClose(action) {
    dispatch(action);
    onClose();
  }

  const hint = { id: 'hint', tone: 'muted', icon: 'information-outline', text: t('correct.hint') };
  return (
    <BottomSheet title={t('correct.title')} keepsScreenVisible onClose={onClose}>
      <View style={styles.content}>
        <TargetSelector target={target} onChange={setTarget} />
        {isKeyboardVisible ? null : <Steppers units={units} onStep={handleStep} />}
        <DistanceEntry
          target={target}
          units={units}
          onSubmit={(valueM) => applyAndClose(enterDistance(target, valueM, entryT))}
        />
        <MessageBar message={undoMessage ?? hint} />
        {isKeyboardVisible ? null : (
          <Button
            variant="text"
            label={t('correct.zero')}
            onPress={() => applyAndClose(zeroDistances())}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  stepper: {
    flex: 1,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.largeButton,
    backgroundColor: colors.outline,
  },
  field: { flex: 1 },
  setButton: { minWidth: 68 },
});
