// eslint-disable-next-line no-restricted-imports -- This is the wrapper that the rule asks for.
import { memo } from 'react';
import { useLanguage } from '../context/AppContext';

/**
 * Like `memo`, but also renders `Component` again when the language changes. `t` subscribes to nothing, so every
 * screen and memoized component passes through this, and keeps its state.
 */
export function withLanguageUpdates(Component) {
  return memo(function LanguageSubscriber(props) {
    useLanguage();
    return <Component {...props} />;
  });
}
