import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { AppText, Touchable } from '../../components';
import { useLayoutSize } from '../../hooks';
import { colors, fonts, spacing } from '../../theme';

const MAX_DIAL_SIZE = 298;
const MIN_DIAL_SIZE = 168;
const CAPTION_HEIGHT = 52;
const BUTTON_RATIO = 0.78;
const TICK_ANGLES = Array.from({ length: 60 }, (_, index) => index * 6);

function DialTicks({ size, isDisabled }) {
  return (
    <Svg width={size} height={size} viewBox="-150 -150 300 300" aria-hidden>
      {TICK_ANGLES.map((angle) => {
        const isMajor = angle % 30 === 0;
        return (
          <Line
            key={angle}
            y1={-149}
            y2={isMajor ? -133 : -139}
            stroke={isMajor && !isDisabled ? colors.primary : colors.outline}
            strokeWidth={isMajor ? 3 : 2}
            transform={`rotate(${angle})`}
          />
        );
      })}
    </Svg>
  );
}

export function StartDial({ isDisabled, onPress }) {
  const { t } = useTranslation();
  const [{ width, height }, handleLayout] = useLayoutSize();
  const size = Math.max(MIN_DIAL_SIZE, Math.min(MAX_DIAL_SIZE, width, height - CAPTION_HEIGHT));
  const buttonSize = size * BUTTON_RATIO;
  const buttonStyle = {
    width: buttonSize,
    height: buttonSize,
    borderRadius: buttonSize / 2,
    backgroundColor: isDisabled ? colors.surfaceVariant : colors.primary,
  };
  const labelStyle = {
    fontSize: buttonSize * 0.23,
    color: isDisabled ? colors.mutedText : colors.onPrimary,
  };

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View style={[StyleSheet.absoluteFill, styles.centered, styles.content]}>
        <View style={styles.centered}>
          <DialTicks size={size} isDisabled={isDisabled} />
          <Touchable
            disabled={isDisabled}
            style={[styles.centered, styles.button, buttonStyle]}
            onPress={onPress}
          >
            <Text allowFontScaling={false} style={[styles.label, labelStyle]}>
              {t('home.start')}
            </Text>
          </Touchable>
        </View>
        {isDisabled ? null : (
          <AppText color={colors.mutedText} align="center">
            {t('home.tagline')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: MIN_DIAL_SIZE + CAPTION_HEIGHT },
  centered: { alignItems: 'center', justifyContent: 'center' },
  content: { gap: spacing.lg },
  button: { position: 'absolute' },
  label: { fontFamily: fonts.numericBold, letterSpacing: 3 },
});
