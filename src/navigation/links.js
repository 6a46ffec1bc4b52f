import { getStateFromPath } from '@react-navigation/native';
import * as v from 'valibot';
import { requiredId } from '../../functions/domain/recordFields';

/** The deep link table. A notification's `path` and a `porchlight://` URL both name one of these. */
const LINK_CONFIG = {
  screens: {
    Tabs: {
      screens: { Home: 'home', Requests: 'requests', Pay: 'pay', Documents: 'documents', Account: 'account' },
    },
    ScanInvite: 'invite/:code',
    RequestDetail: 'requests/:requestId',
    ChargeDetail: 'charges/:chargeId',
    PaymentDetail: 'payments/:paymentId',
    Autopay: 'autopay',
    DocumentViewer: 'documents/:documentId',
    Lease: 'lease',
    Insurance: 'insurance',
    Report: 'reports/:reportId',
    ReportComparison: 'comparison',
  },
};

// A name and at most one parameter, in the characters that encodeURIComponent produces.
const PATH_PATTERN = /^[a-z]+(\/[\w.!~*'()%-]+)?$/;

/** A parameter becomes part of a Firestore path, so it must decode to a document id, which has no slash. */
function isValidPath(linkPath) {
  try {
    const segments = linkPath.split('/').map(decodeURIComponent);
    return PATH_PATTERN.test(linkPath) && segments.every((segment) => v.is(requiredId, segment));
  } catch {
    // decodeURIComponent throws for a malformed escape.
    return false;
  }
}

/** Returns `{ name, params }` for a link's `route`, `path` or `url`, or null if the table has no such entry. */
export function getRouteForLink({ route: resolvedRoute, path, url }) {
  if (resolvedRoute) return resolvedRoute;
  const linkPath = String(path ?? url).replace(/^porchlight:\/\//, '');
  const route = isValidPath(linkPath) && getStateFromPath(linkPath, LINK_CONFIG)?.routes[0];
  if (!route) return null;
  return { name: route.name, params: route.state ? { screen: route.state.routes[0].name } : route.params };
}

export const openRoute = (navigation, { name, params }) => navigation.navigate(name, params, { pop: true });
