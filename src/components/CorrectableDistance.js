import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../services';
import { colors } from '../theme';

const MAX_PRESS_SLIDE = 30;

/** Wraps the digits of `target`, `interval` or `total`; a long press calls `onCorrect(target)`. */
export function CorrectableDistance({ target, valueText, testID, onCorrect, style, children }) {
  const { t } = useTranslation();
  const { feedback } = useServices();

  function requestCorrection() {
    feedback.vibrate('tap');
    onCorrect(target);
  }

  const longPress = Gesture.LongPress()
    .withTestId(`${testID}-hold`)
    .runOnJS(true)
    .maxDistance(MAX_PRESS_SLIDE)
    .onStart(requestCorrection);

  return (
    <GestureDetector gesture={longPress}>
      <View
        accessible
        role="button"
        aria-label={`${t(`cockpit.${target}`)} ${valueText}`}
        accessibilityHint={t('correct.title')}
        accessibilityActions={[{ name: 'activate', label: t('correct.title') }]}
        onAccessibilityAction={requestCorrection}
        onAccessibilityTap={requestCorrection}
        collapsable={false}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

export function getIntervalColor({ status }) {
  return status === 'paused' ? colors.warning : colors.text;
}
