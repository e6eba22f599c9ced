import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import CaptureScreen from '@/app/screens/capture-screen';
import { EMPTY_DRAFT } from '@/core/capture/draft/draft';
import { readText } from '@/core/reading/read-text';
import { editRow, supplyReading, useDraftStore } from '@/stores/capture/draft-store';
import { readingContext, startClock } from '@/stores/clock-store';
import { currentPlan, startPlan } from '@/stores/plan/plan-store';
import { erasePlanHere, runOnly } from '@/test/support/features';
import { NOW } from '@/test/support/records';
import { pass, showAsScreen, tap } from './support/on-screen';

jest.mock('@react-native-community/datetimepicker', () => () => null);

const mockModel = { isAvailable: jest.fn(), generateText: jest.fn() };

// The library's own JavaScript runs, over a stand-in for its native side.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  return {
    ...registry,
    getEnforcing: (name) => (name.startsWith('NativeApple') ? mockModel : registry.getEnforcing(name)),
  };
});

const TEXT = 'Take Mia to the swimming gala on Friday at 4pm';
const GALA = { quote: TEXT, title: 'Swimming gala', day: 'Friday', time: 'at 4pm', length: '', prep: [] };
const BY_RULES = { parser: 'on_device_local', titles: ['Take Mia to the swimming gala'] };

function answerAfter(ms, text = JSON.stringify({ items: [GALA] })) {
  mockModel.generateText.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, ms, [{ type: 'text', text }])),
  );
}

async function type(text, thenMs = 0) {
  fireEvent.changeText(screen.getByLabelText('What do you need to note this week?'), text);
  await pass(thenMs);
}

async function add() {
  await tap('Add to plan');
  const [{ parser, itemIds }] = currentPlan().captures();
  return { parser, titles: itemIds.map((id) => currentPlan().find('items', id).title) };
}

beforeAll(async () => {
  jest.useFakeTimers({ now: NOW });
  await runOnly(startClock, startPlan);
});

beforeEach(async () => {
  await jest.advanceTimersByTimeAsync(60_000);
  await erasePlanHere();
  useDraftStore.setState(EMPTY_DRAFT);
  mockModel.isAvailable.mockReset().mockReturnValue(true);
  mockModel.generateText.mockReset();
  answerAfter(1000);
  await showAsScreen(CaptureScreen);
});

if (Platform.OS === 'ios') {
  test('the rules’ preview shows at once, and the model’s takes its place', async () => {
    await type(TEXT);
    expect(screen.getByText(BY_RULES.titles[0])).toBeVisible();
    await pass(2000);
    expect(screen.getByText('Swimming gala')).toBeVisible();
    expect(await add()).toEqual({ parser: 'on_device_model', titles: ['Swimming gala'] });
  });

  test('it runs once for a burst of typing, with a request that its native side accepts', async () => {
    for (const length of [10, 20, 30]) await type(TEXT.slice(0, length), 200);
    await type(TEXT, 2000);
    expect(mockModel.generateText).toHaveBeenCalledTimes(1);

    const [messages, { schema }] = mockModel.generateText.mock.calls[0];
    const partsOf = (part) => [
      part,
      ...Object.values(part.properties ?? (part.items ? [part.items] : [])).flatMap(partsOf),
    ];
    const names = partsOf(schema).flatMap(({ type, title }) => (type === 'object' ? [title ?? ''] : []));
    expect(messages.at(-1)).toEqual({ role: 'user', content: expect.stringContaining(TEXT) });
    expect(new Set(partsOf(schema).map(({ type }) => type))).toEqual(new Set(['object', 'array', 'string']));
    expect(new Set(names).size).toBe(names.length);
  });

  test('adding before it answers adds what was shown', async () => {
    await type(TEXT, 1000);
    expect(await add()).toEqual(BY_RULES);
    await pass(2000);
    expect(useDraftStore.getState()).toEqual(EMPTY_DRAFT);
  });

  test.each([
    ['is off', () => mockModel.isAvailable.mockReturnValue(false)],
    ['is slow', () => answerAfter(9000)],
    ['refuses', () => mockModel.generateText.mockRejectedValue(new Error('May contain sensitive content'))],
    ['gives no JSON', () => answerAfter(100, 'Sure! Here is your plan.')],
    ['finds nothing', () => answerAfter(100, '{"items":[]}')],
    ['invents a time', () => answerAfter(100, JSON.stringify({ items: [{ ...GALA, time: 'at 5pm' }] }))],
  ])('the rules’ reading stands when the model %s', async (_, arrange) => {
    arrange();
    await type(TEXT, 12_000);
    expect(await add()).toEqual(BY_RULES);
  });

  test.each([
    ['the text has changed', () => useDraftStore.setState({ text: `${TEXT}\nMake that 5pm` }), undefined],
    [
      'a row was corrected',
      () => editRow({ asRead: {}, span: { start: 0, end: 8 }, isShared: false }, { patch: { start: '17:00' } }),
      undefined,
    ],
    [
      'the cloud has read it',
      () => supplyReading({ text: TEXT, reading: readText(TEXT, readingContext()).reading, parser: 'cloud' }),
      'cloud',
    ],
  ])('its answer is dropped when meanwhile %s', async (_, change, parser) => {
    await type(TEXT, 1500);
    act(change);
    await pass(500);
    expect(mockModel.generateText).toHaveBeenCalledTimes(1);
    expect(useDraftStore.getState().supplied?.parser).toBe(parser);
  });

  test('a line added later is read together with the lines before it', async () => {
    await type(TEXT, 2000);
    await type(`${TEXT}\nBring goggles`);
    expect(await add()).toEqual(BY_RULES);
  });
} else {
  test('Android has no built-in model, so the rules read the text', async () => {
    await type(TEXT, 12_000);
    expect(mockModel.isAvailable).not.toHaveBeenCalled();
    expect(await add()).toEqual(BY_RULES);
  });
}
