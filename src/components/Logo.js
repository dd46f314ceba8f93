import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors, LOGO } from '../theme';

export function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={colors.primary} />
      <Path
        d={LOGO.path}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={LOGO.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...LOGO.dot} fill={colors.onPrimary} />
    </Svg>
  );
}
