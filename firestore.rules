rules_version = '2';

// Whatever is not allowed here is denied. The Cloud Functions are not bound by these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // The user's own document holds adFree and roles, so no client writes it at all.
    match /users/{uid} {
      allow get: if request.auth != null && request.auth.uid == uid;
    }
  }
}
