import { render } from '@testing-library/react-native';
import { useState } from 'react';

import { adjustSlider, getSlider, startSliderDrag, tapSlider } from '../../../test/support/slider';
import { ServicesContext } from '../../hooks/useServices';
import { Slider } from './Slider';

function RadiusSlider({ initialValue, onChangeEnd }) {
  const [value, setValue] = useState(initialValue);
  return (
    <Slider
      label="Radius"
      min={100}
      max={1100}
      step={100}
      value={value}
      valueText={`${value} m`}
      onChange={setValue}
      onChangeEnd={onChangeEnd}
    />
  );
}

function renderSlider(initialValue = 200) {
  const haptics = { playSelection: jest.fn() };
  const onChangeEnd = jest.fn();
  render(
    <ServicesContext value={{ haptics }}>
      <RadiusSlider initialValue={initialValue} onChangeEnd={onChangeEnd} />
    </ServicesContext>,
  );
  return { haptics, onChangeEnd };
}

test('a drag moves the value to the nearest step without ending the change', async () => {
  const { onChangeEnd } = renderSlider();

  await startSliderDrag('Radius', 0.52);

  expect(getSlider('Radius')).toHaveAccessibilityValue({ text: '600 m' });
  expect(onChangeEnd).not.toHaveBeenCalled();
});

test('releasing a drag ends the change once', async () => {
  const { onChangeEnd } = renderSlider();
  const drag = await startSliderDrag('Radius', 0.5);

  await drag.release();

  expect(onChangeEnd.mock.calls).toEqual([[600]]);
});

test('a cancelled drag ends at the last value shown', async () => {
  const { onChangeEnd } = renderSlider();
  const drag = await startSliderDrag('Radius', 0.5);

  await drag.cancel();

  expect(onChangeEnd.mock.calls).toEqual([[600]]);
});

test('a drag past the end of the track stops at the maximum', async () => {
  renderSlider();

  await startSliderDrag('Radius', 1.4);

  expect(getSlider('Radius')).toHaveAccessibilityValue({ text: '1100 m' });
});

test('a tap selects the step under the finger', async () => {
  const { onChangeEnd } = renderSlider();

  await tapSlider('Radius', 0.8);

  expect(onChangeEnd.mock.calls).toEqual([[900]]);
});

test.each([
  ['increment', 200, 300],
  ['decrement', 200, 100],
  ['increment', 1100, 1100],
  ['decrement', 100, 100],
])("a screen reader's %s from %d gives %d", async (actionName, initialValue, expectedValue) => {
  const { onChangeEnd } = renderSlider(initialValue);

  await adjustSlider('Radius', actionName);

  expect(onChangeEnd.mock.calls).toEqual([[expectedValue]]);
});

test('haptic feedback plays only when the step changes', async () => {
  const { haptics } = renderSlider();

  await tapSlider('Radius', 0.5);
  await tapSlider('Radius', 0.51);

  expect(haptics.playSelection).toHaveBeenCalledTimes(1);
});
