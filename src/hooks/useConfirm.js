import { use } from 'react';
import { useScreenHomeName } from '../context/AppContext';
import { ConfirmContext } from '../context/ConfirmContext';

/** Returns `askConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`, which resolves to the answer. */
export function useConfirm() {
  const openDialog = use(ConfirmContext);
  const homeName = useScreenHomeName();
  return (prompt) => openDialog({ ...prompt, homeName });
}
