import { randomUUID } from 'node:crypto';
import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { getAccessResult, setUpRulesEnvironment } from './fixtures';

const getFirestore = setUpRulesEnvironment();

const createPhoto = (fields) => ({
  id: 'photo',
  fileUrl: 'media://tenants/owner/photos/photo.jpg',
  width: 2048,
  height: 1536,
  ...fields,
});

function createRequest(fields, { uid = 'owner', owner = uid, id = randomUUID() } = {}) {
  const request = {
    tenancyId: `${owner}-tenancy`,
    clientDraftId: id,
    category: 'plumbing',
    title: 'Leak',
    description: 'The sink is leaking.',
    entryAllowed: true,
    preferredTime: null,
    isUrgent: false,
    previousRequestId: null,
    photos: [],
    status: 'reported',
    scheduledFor: null,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  };
  return getAccessResult(
    setDoc(doc(getFirestore(uid), 'maintenanceRequests', id), { ...request, ...fields }),
  );
}

function createMessage(fields, { uid = 'owner', owner = uid, id = randomUUID() } = {}) {
  const requestId = `${owner}-request`;
  const message = {
    requestId,
    senderRole: 'tenant',
    senderId: uid,
    body: 'Hello',
    photoUrl: null,
    createdAt: serverTimestamp(),
    readAt: null,
  };
  return getAccessResult(
    setDoc(doc(getFirestore(uid), `maintenanceRequests/${requestId}/messages/${id}`), {
      ...message,
      ...fields,
    }),
  );
}

const updateAs = (uid, path, fields) => getAccessResult(updateDoc(doc(getFirestore(uid), path), fields));

const UNAUTHORIZED_WRITERS = [
  { uid: 'other', owner: 'owner' },
  { uid: null, owner: 'owner' },
  { uid: 'protected' },
  { uid: 'deleted' },
];

describe('creating a request', () => {
  test.each([
    ['the minimum fields', {}],
    [
      'six photos and a link to an earlier request',
      { photos: Array(6).fill(createPhoto()), previousRequestId: 'owner-request', preferredTime: 'Mornings' },
    ],
    ['an 80-character title with emoji', { title: `${'a'.repeat(77)}💧💧💧` }],
    ['a 2000-character description with emoji and line breaks', { description: '💧\n'.repeat(1000) }],
  ])('with %s is allowed', async (name, fields) => expect(await createRequest(fields)).toBe('allowed'));

  test.each([
    ['a title of three spaces', { title: '   ' }],
    ['a 2-character title', { title: 'ab' }],
    ['an 81-character title', { title: 'a'.repeat(81) }],
    ['a 9-character description', { description: 'a'.repeat(9) }],
    ['a 2001-character description', { description: 'a'.repeat(2001) }],
    ['a 201-character preferred time', { preferredTime: 'a'.repeat(201) }],
    ['an unknown category', { category: 'roof' }],
    ['a later status', { status: 'resolved' }],
    ['a visit time', { scheduledFor: new Date() }],
    ['a backdated time', { createdAt: new Date(0) }],
    ['a charge', { chargeId: 'owner' }],
    ['an extra field', { lastMessage: 'Approved' }],
    ['a mistyped flag', { isUrgent: 'yes' }],
    ['another draft id', { clientDraftId: 'other' }],
    ['seven photos', { photos: Array(7).fill(createPhoto()) }],
    [
      'another tenant’s photo',
      { photos: [createPhoto(), createPhoto({ fileUrl: 'media://tenants/other/photos/photo.jpg' })] },
    ],
    [
      'a path traversal in a photo URL',
      { photos: [createPhoto({ fileUrl: 'media://tenants/owner/photos/../../other/photos/photo.jpg' })] },
    ],
    ['an oversized photo', { photos: [createPhoto({ width: 2049 })] }],
    ['a link to another tenant’s request', { previousRequestId: 'other-request' }],
  ])('with %s is denied', async (name, fields) => expect(await createRequest(fields)).toBe('denied'));

  test.each([...UNAUTHORIZED_WRITERS, { uid: 'former' }, { uid: 'invited' }])(
    'as %j is denied',
    async (writer) => {
      expect(await createRequest({}, writer)).toBe('denied');
    },
  );

  test('over an existing request is denied', async () => {
    expect(await createRequest({}, { id: 'owner-request' })).toBe('denied');
  });
});

describe('creating a question', () => {
  const createQuestion = (fields, writer) =>
    createRequest({ isQuestion: true, category: 'other', entryAllowed: false, ...fields }, writer);

  test.each([
    ['no chargeId', {}],
    ['a null chargeId', { chargeId: null }],
    ['a charge of its tenancy and six photos', { chargeId: 'owner', photos: Array(6).fill(createPhoto()) }],
    ['a charge that moved to another tenancy', { chargeId: 'other' }],
    ['a deleted charge', { chargeId: 'deleted charge #1' }],
  ])('with %s is allowed', async (name, fields) => expect(await createQuestion(fields)).toBe('allowed'));

  test.each([
    ['a path as chargeId', { chargeId: 'owner/notes/first' }],
    ['a numeric chargeId', { chargeId: 1 }],
    ['an empty chargeId', { chargeId: '' }],
    ['a 2-character title', { title: 'ab' }],
    ['a later status', { status: 'resolved' }],
    ['an extra field', { lastMessage: 'Approved' }],
  ])('with %s is denied', async (name, fields) => expect(await createQuestion(fields)).toBe('denied'));

  test.each([
    ...UNAUTHORIZED_WRITERS,
    { uid: 'invited' },
    { uid: 'former', owner: 'owner' },
    { uid: 'requestsBlocked' },
  ])('as %j is denied', async (writer) => {
    expect(await createQuestion({}, writer)).toBe('denied');
  });

  describe('after the tenancy has ended', () => {
    test('is allowed', async () => {
      expect(await createQuestion({ chargeId: 'former' }, { uid: 'former' })).toBe('allowed');
    });

    test.each([
      { isQuestion: false },
      { category: 'plumbing' },
      { entryAllowed: true },
      { isUrgent: true },
      { preferredTime: 'Mornings' },
      { previousRequestId: 'former-request' },
    ])('with the repair field %j is denied', async (fields) => {
      expect(await createQuestion(fields, { uid: 'former' })).toBe('denied');
    });
  });
});

describe('creating a message', () => {
  test.each([
    ['2000 characters', { body: '💧'.repeat(2000) }],
    ['only a photo', { body: '', photoUrl: createPhoto().fileUrl }],
  ])('with %s is allowed', async (name, fields) => expect(await createMessage(fields)).toBe('allowed'));

  test.each([
    ['2001 characters', { body: 'a'.repeat(2001) }],
    ['no content', { body: '' }],
    ['the manager role', { senderRole: 'manager' }],
    ['the system role', { senderRole: 'system' }],
    ['another sender', { senderId: 'other' }],
    ['a read time', { readAt: serverTimestamp() }],
    ['a photo on another host', { photoUrl: 'https://example.com/photo.jpg' }],
  ])('with %s is denied', async (name, fields) => expect(await createMessage(fields)).toBe('denied'));

  test('after the tenancy has ended is allowed', async () => {
    expect(await createMessage({}, { uid: 'former' })).toBe('allowed');
  });

  test.each([
    ...UNAUTHORIZED_WRITERS,
    { uid: 'invited' },
    { uid: 'former', owner: 'owner' },
    { id: 'status-1' },
  ])('as %j is denied', async (writer) => {
    expect(await createMessage({}, writer)).toBe('denied');
  });
});

describe('updating a profile', () => {
  test('name, phone and preferences are allowed', async () => {
    expect(
      await updateAs('owner', 'tenants/owner', {
        fullName: 'Maya O',
        phone: '555 0100',
        language: 'es',
        chosenLanguage: 'es',
        'notificationPreferences.messages': false,
        'notificationPreferences.lease': false,
      }),
    ).toBe('allowed');
  });

  test.each([
    { fullName: '' },
    { phone: 5550100 },
    { language: 1 },
    { language: 'Spanish' },
    { chosenLanguage: true },
    { chosenLanguage: '' },
    { twoFactorEnabled: true },
    { email: 'new@tenant.example' },
    { 'notificationPreferences.security': false },
    { 'notificationPreferences.messages': 'no' },
    { 'notificationPreferences.lease': 'no' },
  ])('%j is denied', async (fields) =>
    expect(await updateAs('owner', 'tenants/owner', fields)).toBe('denied'),
  );

  test.each(UNAUTHORIZED_WRITERS)('as %j is denied', async ({ uid, owner = uid }) => {
    expect(await updateAs(uid, `tenants/${owner}`, { fullName: 'Someone' })).toBe('denied');
  });
});

describe('marking a notification as read', () => {
  test('is allowed for its owner', async () => {
    expect(await updateAs('owner', 'notifications/owner', { readAt: serverTimestamp() })).toBe('allowed');
  });

  test.each(UNAUTHORIZED_WRITERS)('as %j is denied', async ({ uid, owner = uid }) => {
    expect(await updateAs(uid, `notifications/${owner}`, { readAt: serverTimestamp() })).toBe('denied');
  });
});

describe.each([
  ['requestsBlocked', 'denied', 'allowed'],
  ['messagesBlocked', 'allowed', 'denied'],
  ['blocksExpired', 'allowed', 'allowed'],
])('with the daily limits of the account %s', (uid, expectedRequestResult, expectedMessageResult) => {
  test(`a request is ${expectedRequestResult}`, async () => {
    expect(await createRequest({}, { uid })).toBe(expectedRequestResult);
  });

  test(`a message is ${expectedMessageResult}`, async () => {
    expect(await createMessage({}, { uid })).toBe(expectedMessageResult);
  });

  test('clearing blockedUntil is denied', async () => {
    expect(await updateAs(uid, `accounts/${uid}`, { blockedUntil: {} })).toBe('denied');
  });
});
