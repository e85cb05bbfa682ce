import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFeedback } from '../../hooks/useFeedback';
import type { ConfirmationRequest } from '../../store/confirmationStore';

export function useLeaveConfirmation(isRequired: boolean, request: ConfirmationRequest): void {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  usePreventRemove(isRequired, async ({ data }) => {
    if (await requestConfirmation(request)) navigation.dispatch(data.action);
  });
}
