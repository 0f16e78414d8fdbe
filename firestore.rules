rules_version = '2';

// A path without a rule is denied. Quota requests, email codes, rate limits and deletion requests
// have none: only the functions reach them, through the Admin SDK.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function getUserRecord(uid) {
      return get(/databases/$(database)/documents/users/$(uid)).data;
    }

    // `plan` is only brought up to date by the next call, so premiumUntil (epoch ms) decides.
    function hasUnexpiredPremium(userRecord) {
      return userRecord.premiumUntil is number && userRecord.premiumUntil > request.time.toMillis();
    }

    function hasVerifiedEmail() {
      return request.auth.token.get('email_verified', false) == true;
    }

    function isValidBackup(backup) {
      return backup.keys().hasOnly(['revision', 'fileNames', 'isDeleted'])
        && backup.revision is int
        && backup.fileNames is list
        && backup.fileNames.size() <= 500
        && backup.isDeleted is bool;
    }

    function isNextRevision(backup) {
      return backup.revision == (resource == null ? 0 : resource.data.revision) + 1;
    }

    // A tombstone lists no files, so it cannot store a backup without Premium.
    function canStoreBackup(userRecord, backup) {
      return backup.isDeleted
        ? userRecord != null && backup.fileNames.size() == 0
        : hasUnexpiredPremium(userRecord);
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow update: if isOwner(uid)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['backupEnabled'])
        && request.resource.data.backupEnabled is bool
        && (!request.resource.data.backupEnabled
          || (hasUnexpiredPremium(resource.data) && hasVerifiedEmail()));

      match /backups/{backupId} {
        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && isValidBackup(request.resource.data)
          && isNextRevision(request.resource.data)
          && canStoreBackup(getUserRecord(uid), request.resource.data);
      }
    }

    match /purchases/{purchaseId} {
      allow read: if isOwner(resource.data.userId);
    }
  }
}
