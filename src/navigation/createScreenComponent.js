import { createElement } from 'react';
import { withLanguageUpdates } from '../components/withLanguageUpdates';

/** Returns a route's component. It calls `getComponent` only when the route opens. */
export const createScreenComponent = (getComponent) =>
  withLanguageUpdates((props) => createElement(getComponent(), props));
