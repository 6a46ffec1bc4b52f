import { getStateFromPath } from '@react-navigation/native';

/** The deep link table. A notification's `path` and a `porchlight://` URL both name one of these. */
const LINK_CONFIG = {
  screens: {
    Tabs: {
      screens: { Home: 'home', Requests: 'requests', Pay: 'pay', Documents: 'documents', Account: 'account' },
    },
    ScanInvite: 'invite/:code',
    RequestDetail: 'requests/:requestId',
    PaymentDetail: 'payments/:paymentId',
    Autopay: 'autopay',
    DocumentViewer: 'documents/:documentId',
    Insurance: 'insurance',
  },
};

// Parameters become Firestore paths, so a link may contain only id characters.
const PATH_PATTERN = /^[a-z]+(\/\w[\w.-]*)?$/;

/** Returns `{ name, params }` for a link's `route`, `path` or `url`, or null if the table has no such entry. */
export function getRouteForLink({ route: resolvedRoute, path, url }) {
  if (resolvedRoute) return resolvedRoute;
  const linkPath = String(path ?? url).replace(/^porchlight:\/\//, '');
  const route = PATH_PATTERN.test(linkPath) && getStateFromPath(linkPath, LINK_CONFIG)?.routes[0];
  if (!route) return null;
  return { name: route.name, params: route.state ? { screen: route.state.routes[0].name } : route.params };
}

export const openRoute = (navigation, { name, params }) => navigation.navigate(name, params, { pop: true });
