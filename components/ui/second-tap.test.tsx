import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './button';
import { Checkbox } from './checkbox';

const pressed = jest.fn();
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** As the system sends it: `fireEvent.press` would call the nearest `onPress` prop by itself. */
function tapAt(name, pageX, pageY) {
  const event = { nativeEvent: { pageX, pageY }, currentTarget: 'control', target: 'control' };
  fireEvent(screen.getByRole(/button|checkbox/, { name }), 'click', event);
}

beforeEach(async () => {
  jest.useFakeTimers();
  pressed.mockClear();
  render(
    <>
      <Button label="Move" onPress={() => pressed('Move')} />
      <Button label="Save anyway" onPress={() => pressed('Save anyway')} />
      <Button label="Next" repeats onPress={() => pressed('Next')} />
      <Checkbox label="Done" isChecked={false} onChange={() => pressed('Done')} />
    </>,
  );
  await wait(0);
});

afterEach(() => wait(1000));

test.each([
  ['a double tap acts once', 'Move', 'Move', 3, 150, ['Move']],
  ['its second half misses what has come under the finger', 'Move', 'Save anyway', 8, 350, ['Move']],
  ['a checkbox is not ticked back', 'Done', 'Done', 0, 150, ['Done']],
  ['an arrow that has come under the finger is not pressed', 'Move', 'Next', 0, 150, ['Move']],
  ['a quick tap on the next control counts', 'Done', 'Move', 44, 30, ['Done', 'Move']],
  ['a considered tap on the same spot counts', 'Move', 'Save anyway', 0, 450, ['Move', 'Save anyway']],
  ['every tap on an arrow counts', 'Next', 'Next', 0, 80, ['Next', 'Next']],
])('%s', async (_, first, second, apart, ms, expected) => {
  tapAt(first, 100, 200);
  await wait(ms);
  tapAt(second, 100, 200 + apart);
  expect(pressed.mock.calls.flat()).toEqual(expected);
});

test('presses from a keyboard all count', () => {
  tapAt('Move', 0, 0);
  tapAt('Save anyway', 0, 0);
  expect(pressed.mock.calls.flat()).toEqual(['Move', 'Save anyway']);
});
