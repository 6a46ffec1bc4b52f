import { ScreenHomeNameContext, useTenancy } from '../context/AppContext';
import { useHomeName } from '../hooks/useHomes';

/** Has the header and dialogs of the screen inside it name their home. */
export function HomeNameScope({ children }) {
  return <ScreenHomeNameContext value={useHomeName(useTenancy().id)}>{children}</ScreenHomeNameContext>;
}
