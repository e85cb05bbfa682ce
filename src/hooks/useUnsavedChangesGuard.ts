import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppServices } from './useAppServices';
import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Asks before leaving a screen with unsaved changes. Call `allowLeaving` once they are saved. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const { platform } = useAppServices();
  const confirmDiscard = useDiscardConfirmation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  useEffect(
    () => (hasUnsavedChanges ? platform.guardUnload?.() : undefined),
    [hasUnsavedChanges, platform],
  );

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
