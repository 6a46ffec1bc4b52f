/**
 * @typedef {'loading' | 'signed-out' | 'checking' | 'check-failed' | 'needs-invite' | 'needs-code' | 'ready'} SessionStatus
 */

// Firebase Auth can report another user, or none, in any status.
const AUTH_TRANSITIONS = { 'user-changed': 'checking', 'signed-out': 'signed-out' };

/** Maps each status and event to the next status. docs/architecture.md draws this table. */
export const SESSION_TRANSITIONS = {
  loading: { ...AUTH_TRANSITIONS, 'session-restored': 'ready' },
  'signed-out': { 'user-changed': 'checking' },
  checking: {
    ...AUTH_TRANSITIONS,
    'access-granted': 'ready',
    'invite-required': 'needs-invite',
    'code-required': 'needs-code',
    'check-failed': 'check-failed',
  },
  'check-failed': { ...AUTH_TRANSITIONS, 'check-requested': 'checking' },
  'needs-invite': { ...AUTH_TRANSITIONS, 'access-granted': 'ready' },
  'needs-code': { ...AUTH_TRANSITIONS, 'check-requested': 'checking' },
  ready: { ...AUTH_TRANSITIONS, 'code-required': 'needs-code' },
};

/** Returns the status that `event` leads to, or null if the event does not apply in `status`. */
export const getNextStatus = (status, event) => SESSION_TRANSITIONS[status][event] ?? null;
