import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/** Holds back every way of leaving a form while `isDirty`, until the user confirms. */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isSavedRef.current) navigation.dispatch(action);
    else setHeldAction(action);
  });

  return {
    isConfirming: heldAction !== null,
    keepEditing: () => setHeldAction(null),
    discardChanges() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
    leaveAfterSave() {
      isSavedRef.current = true;
      navigation.goBack();
    },
  };
}
