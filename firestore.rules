rules_version = '2';

// Field names and bounds follow core/model/records.ts. A path that is not matched here is the server's alone.
// A write may take 1,000 expressions, and the fullest item comes near that: a test writes one.
service cloud.firestore {
  match /databases/{database}/documents {
    // Only verifyCode mints this claim, so no other provider can pass for an account.
    function isAccount(uid) {
      return request.auth != null && request.auth.uid == uid
        && request.auth.token.firebase.sign_in_provider == 'custom'
        && request.auth.token.get('emailCode', false) == true;
    }

    function isGuest(uid) {
      return request.auth != null && request.auth.uid == uid
        && request.auth.token.firebase.sign_in_provider == 'anonymous';
    }

    // A deleted account's token stays valid for up to an hour.
    function isLiveAccount(uid) {
      return isAccount(uid) && exists(/databases/$(database)/documents/users/$(uid));
    }

    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }

    function isInt(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isId(value) {
      return value.matches('[\\w-]{1,64}');
    }

    function isInstant(value) {
      return value is int && value >= -2209161600000 && value <= 32503766400000;
    }

    function isDay(value) {
      return value.matches('(19|2\\d)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])');
    }

    function isClock(value) {
      return value.matches('([01]\\d|2[0-3]):[0-5]\\d');
    }

    function hasOnly(record, fields) {
      return record.keys().hasOnly(fields.concat(['id', 'updatedAt', 'deletedAt', 'edits', 'baseAt', 'syncedAt']));
    }

    function isRef(ref) {
      return ref.size() == 2 && (ref.calendarId + ref.eventId).size() <= 2200;
    }

    // Rules have no loops.
    function areRefs(refs) {
      let count = refs.size();
      return refs is list && (count == 0 || isRef(refs[0])
        && (count == 1 || isRef(refs[1])
        && (count == 2 || isRef(refs[2])
        && (count == 3 || isRef(refs[3])
        && (count == 4 || isRef(refs[4])
        && (count == 5 || isRef(refs[5])
        && (count == 6 || isRef(refs[6])
        && (count == 7 || isRef(refs[7])
        && count == 8))))))));
    }

    function isTextOrNull(value, max) {
      return value == null || value > '' && value.size() <= max;
    }

    function isSpan(span) {
      return span.size() == 3 && isDay(span.lastDay)
        && (span.arrival == null || isClock(span.arrival))
        && (span.leaving == null || isClock(span.leaving));
    }

    function isRepeat(repeat) {
      return repeat.size() == 3 && repeat.rule.matches('FREQ=[A-Z0-9=;,-]{1,295}')
        && (repeat.clock == null || isClock(repeat.clock))
        && isText(repeat.zone, 1, 64);
    }

    // What an item has, and one of its occurrences may have of its own.
    function ownFields() {
      return ['title', 'kind', 'date', 'start', 'durationMin', 'allDay', 'span', 'place', 'notes', 'link', 'timeWords',
        'reminderOffsetMin'];
    }

    function areOwnFields(fields) {
      return isText(fields.get('title', '-'), 1, 200)
        && fields.get('kind', 'task') in ['task', 'event']
        && isDay(fields.get('date', '2000-01-01'))
        && (fields.get('start', null) == null || isInstant(fields.start))
        && (fields.get('durationMin', null) == null || isInt(fields.durationMin, 5, 1440))
        && fields.get('allDay', false) is bool
        && (fields.get('span', null) == null || isSpan(fields.span))
        && isTextOrNull(fields.get('place', null), 300)
        && isTextOrNull(fields.get('notes', null), 4000)
        && (fields.get('link', null) == null || fields.link.size() <= 2000 && fields.link.matches('(?is)https?://.*'))
        && isTextOrNull(fields.get('timeWords', null), 60)
        && (fields.get('reminderOffsetMin', null) == null || isInt(fields.reminderOffsetMin, 0, 40320));
    }

    function isItem(item) {
      return hasOnly(item, ownFields().concat(['repeat', 'status', 'source', 'sourceText', 'sourceSpans', 'uid',
          'rootId', 'captureId', 'planId', 'targetCalendarId', 'externalRefs', 'createdAt']))
        && item.keys().hasAll(['title', 'date', 'start', 'durationMin', 'allDay', 'link', 'timeWords', 'reminderOffsetMin'])
        && areOwnFields(item)
        && (item.get('repeat', null) == null || isRepeat(item.repeat))
        && item.status in ['proposal', 'planned', 'done']
        && item.source in ['typed', 'voice', 'share', 'photo', 'commitment']
        && (item.sourceText == null || isText(item.sourceText, 0, 2000))
        && item.get('sourceSpans', '').matches('[0-9 -]{0,200}')
        && isTextOrNull(item.get('uid', null), 500)
        && isId(item.get('rootId', 'none'))
        && (item.captureId == null || isId(item.captureId))
        && (item.planId == null || isId(item.planId))
        && isTextOrNull(item.targetCalendarId, 1100)
        && areRefs(item.externalRefs)
        && isInstant(item.createdAt);
    }

    function isOccurrence(occurrence) {
      return hasOnly(occurrence, ['status', 'changes'])
        && occurrence.id.matches('.+_[0-9-]{10}')
        && occurrence.status in ['planned', 'done', 'removed']
        && occurrence.changes.keys().hasOnly(ownFields())
        && areOwnFields(occurrence.changes);
    }

    function isPrep(prep) {
      return hasOnly(prep, ['itemId', 'text', 'done', 'order', 'isLeftOut'])
        && prep.get('isLeftOut', true) == true
        && isId(prep.itemId)
        && isText(prep.text, 1, 120)
        && prep.done is bool
        && isInt(prep.order, 0, 100000);
    }

    // The text of a photo or a shared file stays on the device.
    function isCapture(capture) {
      return hasOnly(capture, ['rawText', 'fromFile', 'parser', 'status', 'itemIds', 'receipt', 'createdAt'])
        && capture.fromFile is bool
        && isText(capture.rawText, 0, capture.fromFile ? 0 : 100000)
        && capture.parser in ['on_device_local', 'on_device_model', 'cloud']
        && capture.status in ['pending', 'succeeded', 'failed', 'undone']
        && capture.itemIds is list && capture.itemIds.size() <= 500 && capture.itemIds.join('').size() <= 500 * 64
        && isText(capture.get('receipt', ''), 0, capture.fromFile ? 0 : 200000)
        && isInstant(capture.createdAt);
    }

    function isPlan(plan) {
      return hasOnly(plan, ['name', 'sessionsPerWeek', 'minutesPerSession', 'createdAt'])
        && isText(plan.name, 1, 60)
        && isInt(plan.sessionsPerWeek, 1, 14)
        && isInt(plan.minutesPerSession, 5, 480)
        && isInstant(plan.createdAt);
    }

    function isSession(session) {
      return hasOnly(session, ['planId', 'date', 'minutes', 'itemId'])
        && isId(session.planId)
        && isDay(session.date)
        && isInt(session.minutes, 5, 1440)
        && (session.itemId == null || isId(session.itemId));
    }

    function isSettings(settings) {
      return hasOnly(settings, ['wakeStart', 'wakeEnd', 'defaultReminderMin', 'cloudConsent', 'lockCountdown',
          'liveCountdown', 'theme', 'textSize'])
        && isClock(settings.wakeStart)
        && isClock(settings.wakeEnd)
        && (settings.defaultReminderMin == null || isInt(settings.defaultReminderMin, 0, 40320))
        && settings.cloudConsent is bool
        && settings.lockCountdown is bool
        && settings.liveCountdown is bool
        && settings.theme in ['system', 'light', 'dark']
        && settings.textSize in ['small', 'regular', 'large', 'largest'];
    }

    function isLiveRecord(collection, record) {
      return collection == 'items' ? isItem(record)
        : collection == 'occurrences' ? isOccurrence(record)
        : collection == 'preps' ? isPrep(record)
        : collection == 'captures' ? isCapture(record)
        : collection == 'plans' ? isPlan(record)
        : collection == 'sessions' ? isSession(record)
        : isSettings(record);
    }

    function isTombstone(record) {
      return hasOnly(record, []) && isInstant(record.deletedAt);
    }

    match /users/{uid} {
      allow get: if isAccount(uid);

      match /{collection}/{id} {
        function isOwnPlan() {
          return collection in ['items', 'occurrences', 'preps', 'captures', 'plans', 'sessions', 'settings']
            && isLiveAccount(uid);
        }

        function isWellFormed(record) {
          return record.id == id && isId(id)
            && record.syncedAt == request.time
            && isInstant(record.updatedAt)
            && (record.get('baseAt', null) == null || record.baseAt is int)
            && isText(record.get('edits', '-'), 1, 4000)
            && (record.deletedAt == null ? isLiveRecord(collection, record) : isTombstone(record));
        }

        // A write names the version that it builds on, so it overwrites nothing unseen. A 1.0 client names none, and
        // drops the fields that it doesn't know: it may replace only what 1.0 wrote.
        function follows(record, stored) {
          return 'baseAt' in record
            ? record.baseAt == stored.updatedAt && record.updatedAt > stored.updatedAt
            : !('baseAt' in stored) && record.updatedAt >= stored.updatedAt;
        }

        // There is no delete: other devices learn of a deletion from its tombstone.
        allow read: if isOwnPlan();
        allow create: if isOwnPlan() && isWellFormed(request.resource.data);
        allow update: if isOwnPlan() && follows(request.resource.data, resource.data) && isWellFormed(request.resource.data);
      }
    }

    match /entitlements/{uid} {
      allow get: if isGuest(uid) || isLiveAccount(uid);
    }
  }
}
