import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While `isRequired`, Back leaves the screen only if `confirmLeaving()` resolves with true. */
export function useLeaveConfirmation(isRequired, confirmLeaving) {
  const navigation = useNavigation();
  usePreventRemove(isRequired, async ({ data }) => {
    if (await confirmLeaving()) {
      navigation.dispatch(data.action);
    }
  });
}
