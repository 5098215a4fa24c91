import { createElement } from 'react';
import { renderToString } from 'react-dom/server';
import { I18nextProvider } from 'react-i18next';
import { createTimePicker } from '../../src/device/native/timePicker';
import { createTranslator } from '../../src/i18n';

/** Renders the adapter, opens Android's dialog, and returns the props that the library received. */
function getLibraryProps(isAndroid, props) {
  const picker = jest.fn(() => null);
  const DialogButton = jest.fn(() => null);
  const TimePicker = createTimePicker(
    isAndroid
      ? { DateTimePickerAndroid: { open: picker } }
      : { default: picker },
    DialogButton,
    isAndroid,
  );
  renderToString(
    createElement(
      I18nextProvider,
      { i18n: createTranslator('en') },
      createElement(TimePicker, props),
    ),
  );
  if (isAndroid) {
    DialogButton.mock.lastCall[0].onPress();
  }
  return picker.mock.lastCall[0];
}

describe.each([
  ['Android', true],
  ['iOS', false],
])('the time picker on %s', (_, isAndroid) => {
  it('opens at the given local time', () => {
    const { value } = getLibraryProps(isAndroid, { value: '18:05' });
    expect([value.getHours(), value.getMinutes()]).toEqual([18, 5]);
  });

  it('reports the selected time as HH:mm', () => {
    const onChange = jest.fn();
    const { onValueChange } = getLibraryProps(isAndroid, {
      value: '18:00',
      onChange,
    });
    onValueChange({}, new Date(2027, 2, 11, 19, 5));
    expect(onChange).toHaveBeenCalledWith('19:05');
  });
});
