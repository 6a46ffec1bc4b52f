import { createContext } from 'react';

/** Holds `openDialog(prompt)`, which resolves to the answer. Screens use it through `useConfirm`. */
export const ConfirmContext = createContext(null);
