import { createUserFiles } from '../../services/userFiles';
import { removeCachedQueries, removeUserValues } from '../userStorage';

const SESSION_KEY = 'session';
const PENDING_INVITE_KEY = 'pending-invite';
const RETAINED_UID_KEY = 'retained-uid';

/** What the session persists. No method rejects: a full disk must not block signing in or out. */
export function createSessionStorage({ services, localStore, reportError }) {
  const persistValue = (key, value) =>
    (value ? localStore.set(key, value) : localStore.remove(key)).catch(reportError);

  return {
    /** Returns `{ user, activeTenancyId }`, or null. */
    getSession() {
      const session = localStore.get(SESSION_KEY);
      return typeof session?.user?.uid === 'string' ? session : null;
    },
    setSession: (session) => persistValue(SESSION_KEY, session),
    getPendingInvite: () => localStore.get(PENDING_INVITE_KEY),
    setPendingInvite: (invite) => persistValue(PENDING_INVITE_KEY, invite),
    getRetainedUid: () => localStore.get(RETAINED_UID_KEY),
    setRetainedUid: (uid) => persistValue(RETAINED_UID_KEY, uid),

    /** Removes what came from the server, and keeps unsent work. */
    removeCachedData: (uid) =>
      Promise.all([removeCachedQueries(localStore, uid), createUserFiles(services, uid).removeCache()]).catch(
        reportError,
      ),

    removeAllData: (uid) =>
      Promise.all([removeUserValues(localStore, uid), createUserFiles(services, uid).removeAll()]).catch(
        reportError,
      ),
  };
}
