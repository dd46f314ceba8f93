import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { MessageRow } from '../../components';
import { useNow } from '../../hooks';
import {
  changeCockpitView,
  selectCockpit,
  selectCurrentTest,
  useStorageSummaryQuery,
} from '../../redux';

const HINTED_RALLY_COUNT = 3;
const HINT_DURATION_MS = 8000;
const HOLD_HINT = { icon: 'gesture-tap-hold', translationKey: 'messages.holdHint' };
const SWIPE_HINT = { icon: 'gesture-swipe-horizontal', translationKey: 'messages.swipeHint' };

function useHint(isNormalMode) {
  const { t } = useTranslation();
  const { data: summary } = useStorageSummaryQuery();
  const isSwipeHintDue = Math.floor(useNow(HINT_DURATION_MS) / HINT_DURATION_MS) % 2 === 1;
  if (!summary || summary.rallyCount > HINTED_RALLY_COUNT) return null;
  const { icon, translationKey } = isSwipeHintDue && isNormalMode ? SWIPE_HINT : HOLD_HINT;
  return { id: 'hint', tone: 'muted', icon, text: t(translationKey) };
}

function useRunningTestNotice(isNormalMode) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const test = useSelector(selectCurrentTest);
  if (!isNormalMode || test?.state !== 'running') return null;
  return {
    id: 'runningTest',
    tone: 'neutral',
    icon: 'timer-outline',
    text: t('messages.testRunning', { name: test.name }),
    action: {
      label: t('messages.show'),
      onPress: () => dispatch(changeCockpitView({ mode: 'regularity' })),
    },
  };
}

export function CockpitMessageRow() {
  const isNormalMode = useSelector(selectCockpit).mode === 'normal';
  return <MessageRow notice={useRunningTestNotice(isNormalMode)} hint={useHint(isNormalMode)} />;
}
