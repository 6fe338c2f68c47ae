import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp({
    events: [
      { tourName: 'Low Tide' },
      { tourName: 'low tide', date: '2023-06-12' },
      { tourName: 'Low Tide', date: '2019-01-01', artistNames: ['Ferro'] },
    ],
  });
  await pressButton(/, 10 June 2023/);
  await pressButton('Low Tide, All dates');
});

test("a tour omits another artist's tour of the same name", () => {
  expect(screen.getByText('10 Jun 2023 – 12 Jun 2023')).toBeOnTheScreen();
});

test('another date follows the last one and returns to the tour', async () => {
  await pressButton('Add another date');
  await pressButton('Choose a venue');
  await pressButton(/^Harbour Hall, /);
  await pressButton('Save');

  expect(screen.getByText('10 Jun 2023 – 13 Jun 2023')).toBeOnTheScreen();
});
