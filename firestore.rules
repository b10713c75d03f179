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

    function isCaller(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isOwner(userId) {
      return isCaller(userId) && hasValidSession();
    }

    function isUnsuspendedOwner(userId) {
      return isOwner(userId) && getCaller().memberStatus != 'suspended';
    }

    // The `reader` access level: has accepted the community rules.
    function isReader() {
      return hasValidSession() && getCaller().memberStatus != null;
    }

    // The validators below mirror the schemas of packages/domain. A request may evaluate 1,000 expressions.

    // A missing field fails where it is read, so the count rules out any other field.
    function hasFieldCount(data, fieldCount) {
      return data is map && data.size() == fieldCount;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isNumberBetween(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    function isListOf(values, allowedValues) {
      return values is list && values.size() <= allowedValues.size() && values.hasOnly(allowedValues);
    }

    function hasCoordinates(data) {
      return isNumberBetween(data.lat, -90, 90) && isNumberBetween(data.lng, -180, 180);
    }

    function getVocabulary() {
      let needs = [
        'step_free', 'changing_table', 'stroller_friendly', 'quiet_space', 'sensory_friendly', 'allergy_aware'
      ];
      return {
        'ageBands': ['0-2', '3-5', '6-9', '10-12', '13+'],
        'needs': needs,
        'amenities': needs.concat(['toilets', 'cafe', 'indoor', 'free_entry', 'fenced']),
        'interests': [
          'animals', 'nature', 'water', 'science', 'art', 'history', 'vehicles', 'sport', 'books', 'rides'
        ],
        'categories': [
          'playground', 'park', 'museum', 'zoo', 'aquarium', 'theme_park', 'swimming', 'beach', 'library',
          'indoor_play', 'restaurant', 'attraction', 'toilets'
        ]
      };
    }

    function isChild(child, vocabulary) {
      return child.size() == 3
        && child.ageBand in vocabulary.ageBands
        && isListOf(child.interests, vocabulary.interests)
        && isListOf(child.needs, vocabulary.needs);
    }

    // Rules have no loops.
    function isChildList(children, vocabulary) {
      let count = children.size();
      return children is list && count <= 8
        && (count < 1 || isChild(children[0], vocabulary))
        && (count < 2 || isChild(children[1], vocabulary))
        && (count < 3 || isChild(children[2], vocabulary))
        && (count < 4 || isChild(children[3], vocabulary))
        && (count < 5 || isChild(children[4], vocabulary))
        && (count < 6 || isChild(children[5], vocabulary))
        && (count < 7 || isChild(children[6], vocabulary))
        && (count < 8 || isChild(children[7], vocabulary));
    }

    function isOnHomeGrid(degrees) {
      return math.abs(degrees * 100.0 - math.round(degrees * 100.0)) < 0.000001;
    }

    function isHomeArea(home) {
      return hasFieldCount(home, 3)
        && hasCoordinates(home) && isOnHomeGrid(home.lat) && isOnHomeGrid(home.lng)
        && (home.name == null || isText(home.name, 120));
    }

    function isPlaceFilters(filters, vocabulary) {
      return hasFieldCount(filters, 8)
        && isListOf(filters.categories, vocabulary.categories)
        && isListOf(filters.ageBands, vocabulary.ageBands)
        && isListOf(filters.needs, vocabulary.needs)
        && isListOf(filters.interests, vocabulary.interests)
        && (filters.minScore == null || isNumberBetween(filters.minScore, 1, 5))
        && filters.isOpenNow is bool && filters.isIndoor is bool && filters.isFree is bool;
    }

    function isFamilyProfile(family, vocabulary) {
      return hasFieldCount(family, 3)
        && (family.home == null || isHomeArea(family.home))
        && isChildList(family.children, vocabulary)
        && (family.savedFilters == null || isPlaceFilters(family.savedFilters, vocabulary));
    }

    function isPlaceCover(cover) {
      return hasFieldCount(cover, 2)
        && ((cover.source == 'member' && isText(cover.photoId, 128))
          || (cover.source == 'directory' && isText(cover.url, 500)));
    }

    function isPlaceSnapshot(place, vocabulary) {
      return hasFieldCount(place, 14)
        && isText(place.id, 128) && isText(place.name, 120) && isText(place.locality, 120)
        && place.isNameGenerated is bool
        && hasCoordinates(place)
        && place.category in vocabulary.categories
        && (place.score == null || isNumberBetween(place.score, 1, 5))
        && place.reviewCount is int && place.reviewCount >= 0
        && isListOf(place.ageBands, vocabulary.ageBands)
        && isListOf(place.interests, vocabulary.interests)
        && isListOf(place.amenities, vocabulary.amenities)
        && isListOf(place.absentAmenities, vocabulary.amenities)
        && (place.cover == null || isPlaceCover(place.cover));
    }

    function isSavedPlace(savedPlace, placeId) {
      return hasFieldCount(savedPlace, 2)
        && savedPlace.savedAt is int && savedPlace.savedAt >= 0
        && savedPlace.place.id == placeId
        && isPlaceSnapshot(savedPlace.place, getVocabulary());
    }

    function isNotificationSettings(settings) {
      return hasFieldCount(settings, 3)
        && settings.comments is bool && settings.messages is bool && settings.messageRequests is bool;
    }

    function isReadMarker(marker) {
      return hasFieldCount(marker, 1) && marker.readAt is int;
    }

    match /users/{userId} {
      // A new account listens to its document before the ensureUser function has created it.
      allow get: if isCaller(userId) && (resource == null || hasValidSession());

      match /profiles/family {
        allow get: if isOwner(userId);
        allow create, update: if isUnsuspendedOwner(userId)
          && isFamilyProfile(request.resource.data, getVocabulary());
      }

      match /savedPlaces/{placeId} {
        allow read: if isOwner(userId);
        allow create, update: if isUnsuspendedOwner(userId) && isSavedPlace(request.resource.data, placeId);
        allow delete: if isUnsuspendedOwner(userId);
      }

      match /trips/{document=**} {
        allow read: if isOwner(userId);
      }

      match /amenityVotes/{placeId} {
        allow read: if isOwner(userId);
      }

      match /blocks/{blockedId} {
        allow read: if isOwner(userId);
      }

      match /visibility/hiddenUsers {
        allow get: if isOwner(userId);
      }

      match /inbox/{notificationId} {
        allow read: if isOwner(userId);
        // Reading a thread removes its entry. A moderator's notice stays.
        allow delete: if isUnsuspendedOwner(userId) && notificationId.matches('conversation-.+');
      }

      match /memberships/topicGroups {
        allow get: if isOwner(userId);
      }

      match /activity/reactions {
        allow get: if isOwner(userId);
      }

      match /conversationSummaries/{conversationId} {
        allow read: if isOwner(userId);
        allow update: if isUnsuspendedOwner(userId)
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['unreadCount'])
          && request.resource.data.unreadCount == 0;
      }

      match /settings/notifications {
        allow get: if isOwner(userId);
        allow create, update: if isUnsuspendedOwner(userId) && isNotificationSettings(request.resource.data);
      }

      match /readMarkers/inbox {
        allow get: if isOwner(userId);
        allow create, update: if isUnsuspendedOwner(userId) && isReadMarker(request.resource.data);
      }
    }

    match /publicProfiles/{userId} {
      allow get: if isReader();
    }

    function isVisibleOrOwn(content) {
      return content.status == 'visible' || isCaller(content.authorId);
    }

    // A block in either direction separates the caller from userId.
    function isHiddenFromCaller(userId) {
      let path = /databases/$(database)/documents/users/$(request.auth.uid)/visibility/hiddenUsers;
      return exists(path) && userId in get(path).data.hiddenUserIds;
    }

    function canGetContent(content) {
      return isReader() && isVisibleOrOwn(content) && !isHiddenFromCaller(content.authorId);
    }

    // A query is granted as a whole, so `list` cannot depend on the authors of its results.
    match /posts/{postId} {
      allow get: if canGetContent(resource.data);
      allow list: if isReader() && isVisibleOrOwn(resource.data);

      match /comments/{commentId} {
        function canGetPost() {
          return canGetContent(get(/databases/$(database)/documents/posts/$(postId)).data);
        }

        allow get: if canGetPost() && canGetContent(resource.data);
        allow list: if canGetPost() && isVisibleOrOwn(resource.data);
      }
    }

    function isParticipant(conversation) {
      return isReader() && request.auth.uid in conversation.memberIds;
    }

    // A member who was added to an existing group reads nothing from before the invitation.
    function canReadMessage(message, conversation) {
      let startTimes = conversation.get('historyStartTimes', {});
      return isParticipant(conversation) && message.status == 'sent'
        && (!(request.auth.uid in startTimes) || message.sentAt >= startTimes[request.auth.uid]);
    }

    match /conversations/{conversationId} {
      allow get: if isParticipant(resource.data);

      // Blocks do not apply, so that a sender cannot prevent a report by blocking the recipient.
      match /messages/{messageId} {
        allow read: if canReadMessage(
          resource.data, get(/databases/$(database)/documents/conversations/$(conversationId)).data);
      }
    }
  }
}
