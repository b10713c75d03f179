rules_version = '2';

// Everything that is not matched here is denied. Functions and operator scripts bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // Revoking refresh tokens leaves ID tokens valid for an hour, so auth_time is compared as well.
    function hasValidSession() {
      return request.auth != null && request.auth.token.auth_time * 1000 >= getCaller().sessionsValidAfter;
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId && hasValidSession();
    }

    match /users/{userId} {
      allow get: if isOwner(userId);

      match /trips/{document=**} {
        allow read: if isOwner(userId);
      }

      match /amenityVotes/{placeId} {
        allow read: if isOwner(userId);
      }
    }
  }
}
