rules_version = '2';

// Clients write four things: their profile, their saved addresses, their position and their chat messages.
// Everything else is written by the server, and a path that is not listed here is closed. See docs/security.md.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Callers ----

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // An ID token stays valid for up to an hour after a deletion, so the user document decides.
    function isActiveUser() {
      return request.auth != null && getCaller().status == 'active';
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && isActiveUser();
    }

    // The claim outlives a removal from staff, so the user document must agree with it.
    function isStaff() {
      return request.auth != null
        && request.auth.token.get('role', null) == 'staff'
        && isActiveUser()
        && getCaller().role == 'staff';
    }

    // ---- Values. The limits repeat those of packages/domain, and the rules tests compare the two. ----

    function isOptionalText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isOptionalText(value, maxLength) && value.trim().size() > 0;
    }

    function isNumberInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function isCoordinate(lat, lng) {
      return isNumberInRange(lat, -90, 90) && isNumberInRange(lng, -180, 180);
    }

    function isDocumentId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isMarketId(value) {
      return isDocumentId(value) && exists(/databases/$(database)/documents/markets/$(value));
    }

    function hasExactFields(data, fieldNames) {
      return data.keys().hasOnly(fieldNames) && data.keys().hasAll(fieldNames);
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    // ---- Users ----

    match /users/{userId} {
      function isValidProfileChange(user, changedFields) {
        return changedFields.hasOnly(['name', 'language', 'marketId'])
          && (!('name' in changedFields) || isRequiredText(user.name, 80))
          && (!('language' in changedFields) || user.language in ['en', 'zh-Hant', 'zh-Hans'])
          && (!('marketId' in changedFields) || isMarketId(user.marketId));
      }

      allow read: if isUser(userId) || isStaff();
      allow update: if isUser(userId) && isValidProfileChange(request.resource.data, getChangedFields());

      match /savedAddresses/{addressId} {
        function isValidSavedAddress(saved) {
          return hasExactFields(saved, [
              'id', 'marketId', 'label', 'lat', 'lng', 'title', 'address', 'unit', 'contactName', 'contactPhone', 'note'
            ])
            && isDocumentId(addressId)
            && saved.id == addressId
            && isMarketId(saved.marketId)
            && isOptionalText(saved.label, 40)
            && isCoordinate(saved.lat, saved.lng)
            && isRequiredText(saved.title, 300)
            && isOptionalText(saved.address, 300)
            && isOptionalText(saved.unit, 40)
            && isRequiredText(saved.contactName, 80)
            && saved.contactPhone is string
            && saved.contactPhone.matches('[+][1-9][0-9]{6,14}')
            && isOptionalText(saved.note, 500);
        }

        allow read, delete: if isUser(userId);
        allow create, update: if isUser(userId) && isValidSavedAddress(request.resource.data);
      }

      match /notifications/{notificationId} {
        allow read: if isUser(userId) || isStaff();
      }
    }

    // ---- Drivers ----

    match /drivers/{driverId} {
      allow read: if isUser(driverId) || isStaff();

      match /ledgerEntries/{entryId} {
        allow read: if isUser(driverId) || isStaff();
      }

      match /dailyEarnings/{dayKey} {
        allow read: if isUser(driverId) || isStaff();
      }
    }

    match /driverLocations/{driverId} {
      function isValidPosition(location) {
        return getChangedFields().hasOnly(['lastLat', 'lastLng', 'geohash', 'heading', 'capturedAt', 'lastSeenAt'])
          && isCoordinate(location.lastLat, location.lastLng)
          && location.geohash is string
          && location.geohash.matches('[0-9b-hjkmnp-z]{10}')
          && (location.heading == null || isNumberInRange(location.heading, 0, 360))
          && isNumberInRange(location.capturedAt, 0, 7258118400000)
          && location.lastSeenAt == request.time;
      }

      allow get: if isUser(driverId) || isStaff() || isUser(resource.data.activeCustomerId);
      allow list: if isStaff();
      allow update: if isUser(driverId) && isValidPosition(request.resource.data);
    }

    match /offers/{offerId} {
      allow read: if isStaff() || isUser(resource.data.driverId);
    }

    // ---- Markets ----

    match /markets/{marketId} {
      allow read: if isActiveUser();

      match /vehicleTypes/{vehicleTypeId} {
        allow read: if isActiveUser();
      }

      match /addOns/{addOnId} {
        allow read: if isActiveUser();
      }
    }

    // ---- Orders ----

    match /orders/{orderId} {
      function getOrder() {
        return get(/databases/$(database)/documents/orders/$(orderId)).data;
      }

      function isJobInProgress() {
        return getOrder().state in ['assigned', 'at_pickup', 'in_transit'];
      }

      function isCustomer() {
        return request.auth != null && isUser(getOrder().customerId);
      }

      // A driver reads contact details only from acceptance until the order ends.
      function isCurrentDriver() {
        return request.auth != null && isUser(getOrder().driverId) && isJobInProgress();
      }

      allow read: if isStaff() || isUser(resource.data.customerId) || isUser(resource.data.driverId);

      match /stops/{stopId} {
        allow read: if isStaff() || isCustomer() || isCurrentDriver();
      }

      match /proofs/{proofId} {
        allow read: if isStaff() || isCustomer() || isCurrentDriver();
      }

      match /events/{eventId} {
        allow read: if isStaff() || isCustomer() || isCurrentDriver();
      }

      match /messages/{messageId} {
        function isValidMessage(message) {
          return hasExactFields(message, ['id', 'orderId', 'senderId', 'driverId', 'text', 'sentAt'])
            && isDocumentId(messageId)
            && message.id == messageId
            && message.orderId == orderId
            && message.senderId == request.auth.uid
            && message.driverId == getOrder().driverId
            && isRequiredText(message.text, 1000)
            && message.sentAt == request.time;
        }

        // The driverId condition hides an earlier driver's chat from the next driver.
        allow read: if isStaff() || isCustomer() || (isCurrentDriver() && resource.data.driverId == request.auth.uid);
        allow create: if (isCustomer() || isCurrentDriver())
          && isJobInProgress()
          && isValidMessage(request.resource.data);
      }
    }

    // Staff find orders by a contact's phone number with a collection group query.
    match /{parentPath=**}/stops/{stopId} {
      allow list: if isStaff();
    }

    match /ratings/{orderId} {
      allow read: if isStaff() || isUser(resource.data.customerId) || isUser(resource.data.driverId);
    }

    match /images/{imageId} {
      allow get: if isStaff() || isUser(resource.data.ownerId) || isUser(resource.data.customerId);
    }

    // ---- Wallets ----

    match /wallets/{walletId} {
      // The owner comes from the id, {userId}_{currency}, so that a client can listen before the document exists.
      allow get: if isStaff() || isUser(walletId.replace('_[A-Z]{3}$', ''));
      allow list: if isStaff() || isUser(resource.data.userId);
    }

    match /walletTransactions/{transactionId} {
      allow read: if isStaff() || isUser(resource.data.userId);
    }

    // ---- Support and staff ----

    match /supportRequests/{requestId} {
      allow read: if isStaff() || isUser(resource.data.userId);
    }

    match /refusedActions/{actionId} {
      allow read: if isStaff();
    }

    match /promos/{promoId} {
      allow read: if isStaff();
    }

    match /accountSettlements/{settlementId} {
      allow read: if isStaff();
    }

    match /auditLog/{actionId} {
      allow read: if isStaff();
    }
  }
}
