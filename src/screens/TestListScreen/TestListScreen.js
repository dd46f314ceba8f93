import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  Button,
  ErrorText,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScreenScrollView,
  SheetBackground,
  StateView,
  TestsLoadGate,
} from '../../components';
import { useAsyncAction, useExitWhenRallyEnds } from '../../hooks';
import {
  changeCockpitView,
  chooseTest,
  copyPreviousTests,
  selectCurrentTest,
  selectRally,
  selectTests,
  showToast,
  useCopyableTestsQuery,
} from '../../redux';
import { TestCard } from './TestCard';
import { TestMenu } from './TestMenu';

function CopyButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { data: copyableTests } = useCopyableTestsQuery(useSelector(selectRally)?.id);
  const { runAction, isBusy, hasFailed } = useAsyncAction();
  if (!copyableTests?.length) return null;
  return (
    <>
      <ErrorText>{hasFailed && t('tests.copyFailed')}</ErrorText>
      <Button
        isLarge
        variant="secondary"
        icon="content-copy"
        label={t('tests.copy', { count: copyableTests.length })}
        isBusy={isBusy}
        onPress={() => runAction(() => dispatch(copyPreviousTests()))}
      />
    </>
  );
}

export function TestListScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const tests = useSelector(selectTests);
  const currentTest = useSelector(selectCurrentTest);
  const [menuTestId, setMenuTestId] = useState(null);
  const menuTest = tests.find(({ id }) => id === menuTestId);
  useExitWhenRallyEnds();

  function showInChronometer(test) {
    if (currentTest.state === 'running' && currentTest.id !== test.id) {
      dispatch(showToast('tests.finishFirst'));
      return;
    }
    dispatch(chooseTest(test.id));
    dispatch(changeCockpitView({ mode: 'regularity' }));
    navigation.popTo('Cockpit');
  }

  return (
    <>
      <SheetBackground isCovered={Boolean(menuTest)}>
        <Screen>
          <ScreenHeader title={t('tests.title')} />
          <TestsLoadGate>
            {tests.length === 0 ? (
              <StateView
                icon="timer-outline"
                title={t('tests.emptyTitle')}
                body={t('tests.emptyBody')}
              />
            ) : (
              <ScreenScrollView>
                {tests.map((test) => (
                  <TestCard
                    key={test.id}
                    test={test}
                    isSelected={test.id === currentTest.id}
                    onSelect={() => showInChronometer(test)}
                    onOpenMenu={() => setMenuTestId(test.id)}
                  />
                ))}
              </ScreenScrollView>
            )}
            <ScreenFooter>
              <CopyButton />
              <Button
                isLarge
                icon="plus"
                label={t('tests.add')}
                onPress={() => navigation.navigate('TestEditor')}
              />
            </ScreenFooter>
          </TestsLoadGate>
        </Screen>
      </SheetBackground>
      {menuTest ? <TestMenu test={menuTest} onClose={() => setMenuTestId(null)} /> : null}
    </>
  );
}
