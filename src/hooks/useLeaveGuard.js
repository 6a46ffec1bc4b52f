import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '../../functions/domain/translation';
import { useConfirm } from './useConfirm';
import { useScreenNavigation } from './useScreenNavigation';

const getDiscardPrompt = () => ({
  title: t('Discard your changes?'),
  message: t('What you entered hasn’t been saved.'),
  confirmLabel: t('Discard'),
  cancelLabel: t('Keep editing'),
});

/** Asks before the back button or gesture leaves the screen. Returns a function that leaves without asking. */
export function useLeaveGuard(isActive, prompt = getDiscardPrompt()) {
  const navigation = useNavigation();
  const { closeScreen } = useScreenNavigation();
  const askConfirmation = useConfirm();
  const isLeaving = useRef(false);

  usePreventRemove(isActive, async ({ data }) => {
    if (isLeaving.current || (await askConfirmation(prompt))) navigation.dispatch(data.action);
  });

  return function leaveScreen() {
    isLeaving.current = true;
    closeScreen();
  };
}
