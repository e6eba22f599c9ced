import { act, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { AppState, Linking, Platform } from 'react-native';
import { MicButton } from '@/components/speech/mic-button';
import { EMPTY_DRAFT } from '@/core/capture/draft/draft';
import { openTab } from '@/services/navigation';
import { finishDictation } from '@/stores/capture/dictation-store';
import { setDraftText, useDraftStore } from '@/stores/capture/draft-store';
import { useNoticeStore } from '@/stores/notice-store';
import { pass, showAsScreen, tap } from './support/on-screen';
import { recorder, speech } from './support/speech';

let mockLocale = 'en-GB';
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: mockLocale ?? 'en-GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true }],
}));

const isIos = Platform.OS === 'ios';
const draft = () => useDraftStore.getState();
const notice = () => useNoticeStore.getState().notices[0];
const isMicrophoneOn = () => (isIos ? speech.isRecording : speech.isRecognising && !speech.wasStopped);

async function recogniserDoes(action) {
  act(action);
  await pass();
}

async function say(...phrases) {
  await tap('Speak');
  await tap('Stop listening');
  await recogniserDoes(() => {
    phrases.forEach((phrase) => speech.hear(phrase));
    speech.emit('end');
  });
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isIos ? '26.0' : 34);
  mockLocale = 'en-GB';
  speech.reset();
  useDraftStore.setState(EMPTY_DRAFT);
  useNoticeStore.setState({ notices: [] });
  await showAsScreen(MicButton);
});

afterEach(async () => {
  act(finishDictation);
  await pass(10_000);
});

test('the tap asks for the microphone, and the words are recognised on the device', async () => {
  expect(speech.prompts).toEqual([]);
  await say('Dentist Friday at 9.', ' Book the train.');
  expect(speech.prompts).toEqual(['microphone']);
  expect(speech.started).toEqual([expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true })]);
  expect(draft()).toMatchObject({ text: 'Dentist Friday at 9. Book the train.', source: 'voice' });
  expect(notice()).toBeUndefined();
  expect(speech.listeners.size).toBe(0);
});

test('words go under a photo’s text, which still stays on the device', async () => {
  useDraftStore.setState({ text: 'Concert Thursday 6pm', source: 'photo' });
  await say('Buy tickets');
  expect(draft()).toMatchObject({ text: 'Concert Thursday 6pm\n\nBuy tickets', source: 'photo' });
});

test('a first guess is corrected in place, around whatever is typed meanwhile', async () => {
  await tap('Speak');
  await tap('Stop listening');
  await recogniserDoes(() => speech.hear('Call the vet', false));
  setDraftText('Milk\nCall the vet\nEggs');
  await recogniserDoes(() => speech.hear('Call the vendor'));
  expect(draft().text).toBe('Milk\nCall the vendor\nEggs');
});

test('words that were added or cleared do not come back', async () => {
  await tap('Speak');
  await tap('Stop listening');
  await recogniserDoes(() => speech.hear('Call the vet', false));
  setDraftText('');
  await recogniserDoes(() => speech.hear('Call the vet.'));
  expect(draft()).toEqual(EMPTY_DRAFT);
});

test('a phone that cannot recognise by itself points to the keyboard, and asks for nothing', async () => {
  speech.worksOnDevice = false;
  await tap('Speak');
  expect(notice().text).toMatch(/can’t turn speech into text by itself.*keyboard/);
  expect([speech.prompts, speech.started]).toEqual([[], []]);
});

test('a refused microphone leads to the system’s settings', async () => {
  speech.grantsMicrophone = false;
  await tap('Speak');
  expect(isMicrophoneOn()).toBe(false);
  notice().action.run();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('silence is named, and leaves the box as it was', async () => {
  await say();
  expect(notice().text).toMatch(/No words were heard/);
  expect(draft()).toEqual(EMPTY_DRAFT);
});

test.each([
  ['fails', () => speech.fail('audio-capture')],
  ['never answers', () => void jest.advanceTimersByTime(10_000)],
])('when the recogniser %s, what it heard stays and the button works again', async (_, mishap) => {
  await tap('Speak');
  await tap('Stop listening');
  await recogniserDoes(() => speech.hear('Swimming at four', false));
  await recogniserDoes(mishap);
  expect(draft().text).toBe('Swimming at four');
  expect(notice().text).toMatch(/stopped early/);
  expect(screen.getByRole('button', { name: 'Speak' })).toBeEnabled();
});

test.each([
  ['another screen opens', () => openTab('Today')],
  ['the app is left', () => AppState.addEventListener.mock.calls.at(-1)[1]('background')],
  ['two minutes have passed', () => void jest.advanceTimersByTime(120_000)],
])('the microphone goes off when %s', async (_, event) => {
  await tap('Speak');
  expect(isMicrophoneOn()).toBe(true);
  await recogniserDoes(() => void event());
  expect(isMicrophoneOn()).toBe(false);
});

if (isIos) {
  test('the recording is what is recognised, and it is then deleted', async () => {
    await say('Pay the club');
    expect(speech.started[0].audioSource).toEqual({ uri: recorder.uri });
    expect([new File(recorder.uri).exists, speech.holdsAudioSession]).toEqual([false, false]);
  });

  test('what was said before the app was left is written on return', async () => {
    const moveTo = (state) => AppState.addEventListener.mock.lastCall[1]((AppState.currentState = state));
    await tap('Speak');
    await recogniserDoes(() => void moveTo('background'));
    await pass(60_000);
    await recogniserDoes(() => void moveTo('active'));
    await recogniserDoes(() => speech.hear('Pay the club'));
    expect(draft().text).toBe('Pay the club');
  });

  test.each(['de-DE', 'en-DE'])(
    'a phone set to %s is not asked for an English that may need a server',
    async (locale) => {
      mockLocale = locale;
      await tap('Speak');
      expect(notice().text).toMatch(/language and region.*keyboard/);
      expect([speech.prompts, speech.started]).toEqual([[], []]);
    },
  );
} else {
  test('Android 12 is not used, though it claims to recognise by itself', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);
    await tap('Speak');
    expect(notice().text).toMatch(/keyboard/);
    expect(speech.started).toEqual([]);
  });

  test('a missing speech pack is offered, and any English one will do', async () => {
    speech.installedLocales = ['de-DE'];
    await tap('Speak');
    await recogniserDoes(notice().action.run);
    expect([speech.downloads, speech.started]).toEqual([['en-GB'], []]);

    speech.installedLocales = ['de-DE', 'en-IN'];
    await tap('Speak');
    expect(speech.started[0].lang).toBe('en-IN');
  });
}
