rules_version = '2';

// Everything not allowed here is denied. Accounts, secrets, managers, invites, device tokens and migrations
// have no client access at all.
service cloud.firestore {
  match /databases/{database}/documents {
    function getAccount() {
      return get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data;
    }

    // A password alone yields a valid token, and a token outlives its revocation by up to an hour.
    function hasAccess() {
      return request.auth != null && isAccountOpenToToken(getAccount());
    }

    function isSessionValid(account, authTime) {
      return authTime >= account.get('sessionsValidAfter', 0) || authTime == account.get('keptAuthTime', null);
    }

    function isAccountOpenToToken(account) {
      return account.status == 'active'
        && isSessionValid(account, request.auth.token.auth_time)
        && (account.twoFactorEnrollmentId == null
          || account.twoFactorEnrollmentId == request.auth.token.get('twoFactorEnrollmentId', null));
    }

    function isOwner(tenantId) {
      return hasAccess() && request.auth.uid == tenantId;
    }

    function getTenancy(tenancyId) {
      return get(/databases/$(database)/documents/tenancies/$(tenancyId)).data;
    }

    // The console can overwrite tenantId, and the trigger that clears it runs later.
    function hasOtherOwner(tenancyId) {
      let ownerPath = /databases/$(database)/documents/tenancyOwners/$(tenancyId);
      return exists(ownerPath) && get(ownerPath).data.tenantId != request.auth.uid;
    }

    function ownsTenancy(tenancyId) {
      return isOwner(getTenancy(tenancyId).tenantId) && !hasOtherOwner(tenancyId);
    }

    function ownsTenancyWithStatus(tenancyId, statuses) {
      return ownsTenancy(tenancyId) && getTenancy(tenancyId).status in statuses;
    }

    function getRequestTenancyId(requestId) {
      return get(/databases/$(database)/documents/maintenanceRequests/$(requestId)).data.tenancyId;
    }

    function hasPropertyAccess(propertyId) {
      return hasAccess() && propertyId in getAccount().propertyIds;
    }

    // The app reads a document by id before it exists: a new request, an unknown payment. A link can also name a removed one.
    function isMissingDocument() {
      return hasAccess() && resource == null;
    }

    // The triggers count each tenant's requests and messages, and set blockedUntil at the daily limit.
    function isBelowDailyLimit(kind) {
      return getAccount().get(['blockedUntil', kind], request.time) <= request.time;
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    // Lengths are patterns because a pattern counts code points, as the forms do, and size() does not.
    // RE2 limits one repetition to 1000.
    function isText(value, lengthPattern) {
      return value is string && !value.matches('\\s+') && value.matches('(?s)' + lengthPattern);
    }

    function isOwnPhotoUrl(url) {
      return url is string && url.matches('media://tenants/' + request.auth.uid + '/photos/[A-Za-z0-9-]{1,64}[.]jpg');
    }

    function isPhoto(photo) {
      return hasExactKeys(photo, ['id', 'fileUrl', 'width', 'height'])
        && photo.id is string && photo.id.size() <= 64
        && isOwnPhotoUrl(photo.fileUrl)
        && photo.width is int && photo.width > 0 && photo.width <= 2048
        && photo.height is int && photo.height > 0 && photo.height <= 2048;
    }

    function isPhotoList(photos) {
      return photos is list && photos.size() <= 6
        && (photos.size() < 1 || isPhoto(photos[0]))
        && (photos.size() < 2 || isPhoto(photos[1]))
        && (photos.size() < 3 || isPhoto(photos[2]))
        && (photos.size() < 4 || isPhoto(photos[3]))
        && (photos.size() < 5 || isPhoto(photos[4]))
        && (photos.size() < 6 || isPhoto(photos[5]));
    }

    function isNewRequest(data, requestId, extraKeys) {
      return hasExactKeys(data, extraKeys.concat(['tenancyId', 'clientDraftId', 'category', 'title', 'description',
          'entryAllowed', 'preferredTime', 'isUrgent', 'previousRequestId', 'photos', 'status', 'scheduledFor',
          'createdAt', 'updatedAt']))
        && data.clientDraftId == requestId && requestId.matches('[A-Za-z0-9-]{1,64}')
        && isText(data.title, '.{3,80}')
        && isText(data.description, '(.{10,1000}|.{1000}.{1,1000})')
        && isPhotoList(data.photos)
        && data.status == 'reported' && data.scheduledFor == null
        && data.createdAt == request.time && data.updatedAt == request.time;
    }

    function isNewRepair(data, requestId) {
      return ownsTenancyWithStatus(data.tenancyId, ['active']) && isNewRequest(data, requestId, [])
        && data.category in ['plumbing', 'electrical', 'appliance', 'heating_cooling', 'pest', 'other']
        && (data.preferredTime == null || isText(data.preferredTime, '.{1,200}'))
        && data.entryAllowed is bool && data.isUrgent is bool
        && (data.previousRequestId == null || getRequestTenancyId(data.previousRequestId) == data.tenancyId);
    }

    // The manager can delete or move a charge while a question about it is queued, so only the form of `chargeId`
    // is checked. The id grants no access to the charge.
    function isNewQuestion(data, requestId) {
      return ownsTenancyWithStatus(data.tenancyId, ['active', 'ended'])
        && isNewRequest(data, requestId, 'chargeId' in data ? ['isQuestion', 'chargeId'] : ['isQuestion'])
        && [data.isQuestion, data.category, data.entryAllowed, data.isUrgent, data.preferredTime, data.previousRequestId]
          == [true, 'other', false, false, null, null]
        && (data.get('chargeId', null) == null || data.chargeId.matches('[^/]{1,1000}'));
    }

    function isNewMessage(data, requestId, messageId) {
      return hasExactKeys(data, ['requestId', 'senderRole', 'senderId', 'body', 'photoUrl', 'createdAt', 'readAt'])
        && data.requestId == requestId && messageId.matches('[0-9a-f-]{1,64}')
        && data.senderRole == 'tenant' && data.senderId == request.auth.uid
        && isText(data.body, '(.{0,1000}|.{1000}.{1,1000})')
        && (data.photoUrl == null ? data.body != '' : isOwnPhotoUrl(data.photoUrl))
        && data.createdAt == request.time && data.readAt == null;
    }

    function isProfile(data) {
      return isText(data.fullName, '.{1,100}')
        && (data.phone == null || isText(data.phone, '.{1,30}'))
        && data.notificationPreferences.keys().hasOnly(['repairs', 'messages', 'payments', 'documents', 'lease', 'insurance', 'contact'])
        && data.notificationPreferences.values().hasOnly([true, false]);
    }

    // Checks only the shape, so that a new catalogue needs no change here. An unknown code reads as English.
    function isLanguageCode(value) {
      return value == null || (value is string && value.matches('[a-z]{2,3}'));
    }

    match /tenants/{uid} {
      allow get: if isOwner(uid);
      allow update: if isOwner(uid) && changesOnly(['fullName', 'phone', 'notificationPreferences', 'language', 'chosenLanguage'])
        && isProfile(request.resource.data)
        && isLanguageCode(request.resource.data.get('language', null))
        && isLanguageCode(request.resource.data.get('chosenLanguage', null));
    }

    match /tenancies/{tenancyId} {
      allow read: if isOwner(resource.data.tenantId);
    }

    match /units/{unitId} {
      allow get: if hasAccess() && unitId in getAccount().unitIds;
    }

    match /properties/{propertyId} {
      allow get: if hasPropertyAccess(propertyId);
    }

    match /landlordContacts/{propertyId} {
      allow get: if hasPropertyAccess(propertyId);
    }

    match /paymentSettings/{propertyId} {
      allow get: if hasPropertyAccess(propertyId);
    }

    match /maintenanceRequests/{requestId} {
      allow get: if isMissingDocument();
      allow read: if ownsTenancy(resource.data.tenancyId);
      allow create: if isBelowDailyLimit('requests') && ('isQuestion' in request.resource.data
        ? isNewQuestion(request.resource.data, requestId)
        : isNewRepair(request.resource.data, requestId));

      match /messages/{messageId} {
        allow read: if ownsTenancy(getRequestTenancyId(requestId));
        allow create: if ownsTenancyWithStatus(getRequestTenancyId(requestId), ['active', 'ended'])
          && isBelowDailyLimit('messages') && isNewMessage(request.resource.data, requestId, messageId);
      }
    }

    match /charges/{chargeId} {
      allow get: if isMissingDocument();
      allow read: if ownsTenancy(resource.data.tenancyId);
    }

    match /payments/{paymentId} {
      allow get: if isMissingDocument();
      allow read: if ownsTenancy(resource.data.tenancyId);
    }

    match /paymentMethods/{methodId} {
      allow read: if isOwner(resource.data.tenantId);
    }

    match /autopays/{tenancyId} {
      allow read: if ownsTenancy(resource.data.tenancyId);
    }

    match /documents/{documentId} {
      allow get: if isMissingDocument();
      allow read: if ownsTenancy(resource.data.tenancyId);
    }

    match /insurancePolicies/{tenancyId} {
      allow read: if ownsTenancy(resource.data.tenancyId);
    }

    match /conditionReports/{reportId} {
      allow get: if isMissingDocument();
      allow read: if ownsTenancy(resource.data.tenancyId);
    }

    match /notifications/{notificationId} {
      allow read: if isOwner(resource.data.tenantId);
      allow update: if isOwner(resource.data.tenantId) && changesOnly(['readAt'])
        && request.resource.data.readAt == request.time;
    }
  }
}
