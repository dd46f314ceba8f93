import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Blocks navigation away from a form while `isDirty`, until the user confirms. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isSavedRef.current) navigation.dispatch(action);
    else setPendingAction(action);
  });

  return {
    isConfirming: pendingAction !== null,
    keepEditing: () => setPendingAction(null),
    discardChanges() {
      setPendingAction(null);
      navigation.dispatch(pendingAction);
    },
    leaveAfterSave() {
      isSavedRef.current = true;
      navigation.goBack();
    },
  };
}
