import { usePreventRemove, useNavigation } from '@react-navigation/native';

/** Makes the system's back gesture call `onBack` instead of leaving the screen. */
export function useBackAction(onBack) {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') onBack();
    else navigation.dispatch(action);
  });
}
