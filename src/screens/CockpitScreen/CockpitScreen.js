import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { CorrectDistanceSheet, SheetBackground } from '../../components';
import { useExitWhenRallyEnds, useLayoutSize } from '../../hooks';
import { changeCockpitView, invalidateTags, selectCockpit, selectIsRallyActive } from '../../redux';
import { useServices } from '../../services';
import { colors, spacing } from '../../theme';
import { getCockpitGeometry } from './cockpitGeometry';
import { CockpitHeader } from './CockpitHeader';
import { CockpitMessageRow } from './CockpitMessageRow';
import { CompactReadout } from './CompactReadout';
import { DriverReadout } from './DriverReadout';
import { NotesSheet } from './NotesSheet';
import { ChronometerButton } from './regularity/ChronometerButton';
import { ChronometerPanel } from './regularity/ChronometerPanel';
import { ResetTarget } from './ResetTarget';
import { StopDialog } from './StopDialog';

const MODES = ['normal', 'regularity'];

/** Both pages stay mounted, so the one out of view is hidden from screen readers. */
function Page({ isCurrent, geometry, children }) {
  const gap = geometry.isCompact ? spacing.sm : spacing.md;
  return (
    <View aria-hidden={!isCurrent} collapsable={false} style={[styles.flexible, { gap }]}>
      {children}
    </View>
  );
}

function CockpitPager({ geometry, onCorrect }) {
  const dispatch = useDispatch();
  const { Pager } = useServices();
  const { mode, layout } = useSelector(selectCockpit);
  return (
    <Pager
      pageIndex={MODES.indexOf(mode)}
      onPageChange={(pageIndex) => dispatch(changeCockpitView({ mode: MODES[pageIndex] }))}
    >
      <Page isCurrent={mode === 'normal'} geometry={geometry}>
        {layout === 'driver' ? (
          <DriverReadout geometry={geometry} onCorrect={onCorrect} />
        ) : (
          <>
            <CompactReadout geometry={geometry} hasStatistics onCorrect={onCorrect} />
            <NotesSheet />
          </>
        )}
      </Page>
      <Page isCurrent={mode === 'regularity'} geometry={geometry}>
        <CompactReadout geometry={geometry} testIDPrefix="regularity-" onCorrect={onCorrect} />
        <ChronometerPanel geometry={geometry} />
      </Page>
    </Pager>
  );
}

/** The large targets are siblings above the pager, because the pager cancels a sliding tap. */
function CockpitTargets({ geometry, hasMessageRow }) {
  const dispatch = useDispatch();
  const { mode, layout } = useSelector(selectCockpit);
  const handleSwipe = (direction) =>
    dispatch(changeCockpitView({ mode: direction === 'left' ? 'regularity' : 'normal' }));
  return (
    <View style={styles.targets}>
      {mode === 'regularity' ? (
        <ChronometerButton geometry={geometry} onSwipe={handleSwipe} />
      ) : null}
      <View style={styles.opaque}>
        <View style={[styles.messageRow, { height: geometry.messageRowHeight }]}>
          {hasMessageRow ? <CockpitMessageRow /> : null}
        </View>
        <ResetTarget
          isLarge={mode === 'normal' && layout === 'driver'}
          geometry={geometry}
          onSwipe={handleSwipe}
        />
      </View>
    </View>
  );
}

function Cockpit({ size }) {
  const insets = useSafeAreaInsets();
  const [correctionTarget, setCorrectionTarget] = useState(null);
  const [isStopping, setIsStopping] = useState(false);
  const geometry = getCockpitGeometry(size, insets);
  const paddingBottom = geometry.messageRowHeight + geometry.resetStripHeight;

  return (
    <>
      <SheetBackground isCovered={correctionTarget !== null}>
        <View style={[styles.flexible, { paddingTop: insets.top, paddingBottom }]}>
          <CockpitHeader geometry={geometry} onStop={() => setIsStopping(true)} />
          <CockpitPager geometry={geometry} onCorrect={setCorrectionTarget} />
        </View>
        <CockpitTargets geometry={geometry} hasMessageRow={correctionTarget === null} />
      </SheetBackground>
      {correctionTarget ? (
        <CorrectDistanceSheet
          initialTarget={correctionTarget}
          onClose={() => setCorrectionTarget(null)}
        />
      ) : null}
      {isStopping ? <StopDialog onClose={() => setIsStopping(false)} /> : null}
    </>
  );
}

export function CockpitScreen() {
  const dispatch = useDispatch();
  const isRallyActive = useSelector(selectIsRallyActive);
  const [size, handleLayout] = useLayoutSize();
  useExitWhenRallyEnds();

  // Home and History hold the total that they read before the cockpit covered them.
  useFocusEffect(useCallback(() => () => dispatch(invalidateTags(['Rallies'])), [dispatch]));

  return (
    <View style={[styles.flexible, styles.opaque]} onLayout={handleLayout}>
      {isRallyActive ? <Cockpit size={size} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  opaque: { backgroundColor: colors.background },
  targets: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  messageRow: { justifyContent: 'center', paddingHorizontal: spacing.md },
});
