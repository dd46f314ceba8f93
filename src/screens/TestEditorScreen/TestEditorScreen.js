import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  Button,
  DiscardDialog,
  ErrorText,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  SectionLabel,
  TextField,
  useNameError,
} from '../../components';
import { normalizeName } from '../../format';
import { useAsyncAction, useDiscardGuard, useIsKeyboardVisible, useLayoutSize } from '../../hooks';
import { saveTest, selectTests } from '../../redux';
import { areTargetsValid, getLegs, getNewTargetMs } from '../../regularity';
import { useServices } from '../../services';
import { COMPACT_HEIGHT, spacing } from '../../theme';
import { TimeWheels } from './TimeWheels';
import { useWaypointList } from './useWaypointList';
import { WaypointRow } from './WaypointRow';

function useInitialTest(testId) {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const tests = useSelector(selectTests);
  const [initialTest] = useState(
    () =>
      tests.find(({ id }) => id === testId) ?? {
        id: generateId(),
        name: t('testEditor.defaultName', { number: tests.length + 1 }),
        targetsMs: [getNewTargetMs([])],
      },
  );
  return initialTest;
}

function WaypointRows({ list }) {
  const legs = getLegs(list.targetsMs);
  return list.waypoints.map(({ key, targetMs }, index) => (
    <WaypointRow
      key={key}
      number={index + 1}
      targetMs={targetMs}
      leg={legs[index]}
      isSelected={index === list.selectedIndex}
      onSelect={() => {
        Keyboard.dismiss();
        list.selectWaypoint(key);
      }}
      onRemove={() => list.removeWaypoint(key)}
    />
  ));
}

export function TestEditorScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const initialTest = useInitialTest(route.params?.testId);
  const [name, setName] = useState(initialTest.name);
  const list = useWaypointList(initialTest.targetsMs);
  const { runAction, isBusy, hasFailed } = useAsyncAction();
  const [{ height }, handleLayout] = useLayoutSize();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollRef = useRef(null);
  const shouldScrollToEndRef = useRef(false);

  const { targetsMs, selectedIndex } = list;
  const selected = list.waypoints[selectedIndex];
  const nameError = useNameError(name);
  const guard = useDiscardGuard(
    name !== initialTest.name || targetsMs.join() !== initialTest.targetsMs.join(),
  );

  async function handleSave() {
    const test = { id: initialTest.id, name: normalizeName(name), targetsMs };
    if (await runAction(() => dispatch(saveTest(test)))) guard.leaveAfterSave();
  }

  function handleAdd() {
    Keyboard.dismiss();
    shouldScrollToEndRef.current = true;
    list.addWaypoint();
  }

  function handleContentSizeChange() {
    if (shouldScrollToEndRef.current) scrollRef.current.scrollToEnd();
    shouldScrollToEndRef.current = false;
  }

  return (
    <Screen onLayout={handleLayout}>
      <ScreenHeader isForm title={t(route.params?.testId ? 'testEditor.edit' : 'testEditor.new')}>
        <Button
          label={t('common.save')}
          isBusy={isBusy}
          disabled={Boolean(nameError) || !areTargetsValid(targetsMs)}
          onPress={handleSave}
        />
      </ScreenHeader>
      {hasFailed ? <ErrorText style={styles.saveError}>{t('errors.saveFailed')}</ErrorText> : null}
      <ScreenScrollView
        ref={scrollRef}
        contentStyle={styles.content}
        onContentSizeChange={handleContentSizeChange}
      >
        <TextField label={t('common.name')} value={name} error={nameError} onChangeText={setName} />
        <SectionLabel>{t('testEditor.waypoints')}</SectionLabel>
        <WaypointRows list={list} />
        <ErrorText>{targetsMs.length === 0 && t('testEditor.noWaypoints')}</ErrorText>
        <Button variant="text" icon="plus" label={t('testEditor.add')} onPress={handleAdd} />
      </ScreenScrollView>
      {selected && !isKeyboardVisible ? (
        <TimeWheels
          key={selected.key}
          title={t('testEditor.waypoint', { number: selectedIndex + 1 })}
          targetMs={selected.targetMs}
          isCompact={height < COMPACT_HEIGHT}
          onChange={(fields) => list.changeTime(selected.key, fields)}
        />
      ) : null}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  saveError: { marginHorizontal: spacing.lg },
});
