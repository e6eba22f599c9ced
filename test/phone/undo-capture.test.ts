import { readingWith } from '@/test/support/capturing';
import { ZONE } from '@/test/support/records';
import { notificationCentre } from './support/notification-centre';
import { phone, resetPhone } from './support/phone-calendar';
import { launchRelease, settle, unboxPhone } from './support/release-app';

const outThere = () => ({
  copies: phone.events.map(({ title, startDate }) => `${title} ${startDate.slice(8, 16)}`).sort(),
  reminders: Array.from(
    notificationCentre.pending.values(),
    ({ content, trigger }) => `${content.title} ${new Date(trigger.timestamp).toISOString().slice(8, 16)}`,
  ).sort(),
});

async function capture(text, said) {
  const { setDraftText, supplyReading, useDraftStore } = require('@/stores/capture/draft-store');
  setDraftText(text);
  if (said) supplyReading({ text, reading: readingWith(text, said), parser: 'cloud' });
  const preview = await require('@/stores/capture/previews').previewDraft(useDraftStore.getState());
  await Promise.all([require('@/stores/capture/add-capture').addCapture(preview), settle()]);
  await settle();
}

test('Undo reverses an add, a move and a removal, with their calendar copies and reminders', async () => {
  unboxPhone();
  resetPhone(ZONE);
  await launchRelease();
  void require('@/stores/calendars/with-syncing').withSyncing((syncing) => syncing.linkCalendars('device'));
  await settle();
  require('@/stores/question-store').useQuestionStore.getState().questions[0].settle('Add them');
  await settle();
  await capture('Dentist Tue 3pm\nPiano Wed 5pm');
  const before = outThere();
  expect(before.copies).toEqual(['Dentist 12T15:00', 'Piano 13T17:00']);

  await capture('Dentist moved\nPiano off\nQuiz', {
    items: [{ title: 'Quiz', date: '2027-01-15', start: '19:00', words: 'Quiz' }],
    changes: [
      { kind: 'moved', title: 'Dentist', becomes: { date: '2027-01-14' }, words: 'Dentist moved' },
      { kind: 'cancelled', title: 'Piano', words: 'Piano off' },
    ],
  });
  expect(outThere()).toEqual({
    copies: ['Dentist 14T15:00', 'Quiz 15T19:00'],
    reminders: ['Dentist 14T14:45', 'Quiz 15T18:45'],
  });

  await require('@/stores/undo-store').takeUndo();
  await settle();
  expect(outThere()).toEqual(before);
});
