rules_version = '2';

// Whatever is not allowed here is denied: sign-in codes, passkeys and purchases are for the Cloud Functions alone.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // A token outlives its account by up to an hour, and must not fill a deleted account again.
      function mayWrite() {
        return isOwner() && !exists(/databases/$(database)/documents/deletedAccounts/$(uid));
      }

      function isRecordType(name) {
        return name in [
          'settings', 'boards', 'tags', 'savedPlaces', 'notes', 'alarms', 'locationReminders', 'noteTags',
          'attachments', 'drawings', 'linkCards', 'frames', 'connectors', 'versions'
        ];
      }

      // Reading a field that is missing refuses the request, so each field but boardTrashStamp is required.
      function isRecord(sent) {
        return sent.keys().hasOnly(['rev', 'syncedAt', 'stamps', 'seen', 'parentId', 'data', 'blobs', 'boardTrashStamp'])
          && sent.rev is int
          && sent.syncedAt == request.time
          && sent.stamps is map && sent.stamps.size() > 0 && sent.stamps.size() <= 32
          && sent.seen is list && sent.seen.size() <= 32
          && (sent.parentId == null || (sent.parentId is string && sent.parentId.size() <= 200))
          && (sent.data == null || (sent.data is string && sent.data.size() <= 300000))
          && (sent.blobs == null || (sent.blobs is map && sent.blobs.size() <= 32))
          && sent.get('boardTrashStamp', '') is string && sent.get('boardTrashStamp', '').size() <= 64;
      }

      function isListing(sent) {
        return sent.keys().hasOnly(['chunks', 'whole', 'syncedAt'])
          && sent.chunks is int && sent.chunks >= 0 && sent.chunks <= 400
          && sent.whole is bool
          && sent.syncedAt == request.time;
      }

      function isChunk(sent) {
        return sent.keys().hasOnly(['bytes', 'last'])
          && sent.bytes is bytes && sent.bytes.size() <= 524288
          && sent.last is bool;
      }

      // The user's own document holds adFree and roles, so no client writes it at all.
      allow get: if isOwner();

      // A device can only replace the copy that it has seen. Nothing is deleted: a record ends as a tombstone.
      match /{type}/{id} {
        allow read: if isRecordType(type) && isOwner();
        allow create, update: if isRecordType(type) && id.size() <= 200 && isRecord(request.resource.data)
          && request.resource.data.rev == (resource == null ? 0 : resource.data.rev) + 1
          && mayWrite();
      }

      match /blobs/{key} {
        allow read: if isOwner();
        allow create, update: if key.matches('[0-9a-f]{64}') && isListing(request.resource.data) && mayWrite();
      }

      match /chunks/{name} {
        allow get, delete: if isOwner();
        allow create, update: if name.matches('[0-9a-f]{64}[.][0-9]{1,3}') && isChunk(request.resource.data) && mayWrite();
      }

      // Written and read back to learn the server's time.
      match /clock/now {
        allow get: if isOwner();
        allow create, update: if request.resource.data == {'syncedAt': request.time} && mayWrite();
      }
    }
  }
}
