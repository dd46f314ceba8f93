import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { selectIsRallyActive, selectRally, selectReading } from '../redux';

/** Leaves a screen of the active rally once it ends: to its detail after Stop, or else to Home. */
export function useExitWhenRallyEnds() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isActive = useSelector(selectIsRallyActive);
  const stoppedRallyId = useSelector((state) =>
    selectReading(state)?.endReason === 'user' ? selectRally(state).id : null,
  );

  useEffect(() => {
    if (isActive || !isFocused) return;
    const routes = [navigation.getState().routes[0]];
    if (stoppedRallyId) routes.push({ name: 'RallyDetail', params: { rallyId: stoppedRallyId } });
    navigation.reset({ index: routes.length - 1, routes });
  }, [isActive, isFocused, navigation, stoppedRallyId]);
}
