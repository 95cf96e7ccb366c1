import { screen } from '@testing-library/react-native';
import { createSignFixture, createSpotFixture, createTripFixture } from '../../../test/fixtures';
import { renderApp } from '../../../test/renderApp';
import {
  fillField,
  pressButton,
  pressCheckbox,
  pressRadio,
  pressTab,
  waitForRows,
} from '../../../test/screenActions';

const spot = createSpotFixture();

async function openSpot() {
  const { context } = await renderApp({
    records: { spot: [spot], trip: [createTripFixture({ spotId: spot.id })] },
  });
  await pressButton('Spots');
  await pressButton('Creek Crossing, 1 trip');
  return context;
}

it('adds a spot at the current position', async () => {
  await renderApp();
  await pressButton('Spots');

  await pressButton('Add your first spot');
  await fillField('Spot name', ' Oak  Ridge ');
  await pressButton('Here');
  await pressButton('Save spot');

  expect(await screen.findByRole('button', { name: 'Oak Ridge, 0 trips' })).toBeVisible();
});

it("shows a renamed spot's name on its trips", async () => {
  await openSpot();

  await pressButton('Edit spot');
  await fillField('Spot name', 'Beaver Dam');
  await pressButton('Save spot');

  expect(await screen.findByRole('button', { name: /^Beaver Dam, Tuesday/ })).toBeVisible();
});

it('deletes a spot after confirmation', async () => {
  await openSpot();

  await pressButton('Delete spot');
  await pressButton('Delete');

  expect(await screen.findByText('No spots yet')).toBeVisible();
});

it('adds sign to a spot without a trip', async () => {
  const context = await openSpot();

  await pressButton('Add sign');
  await pressCheckbox('Scrape');
  await pressButton('Save sign');

  await waitForRows(context, 'sign', [{ spotId: spot.id, tripId: null }]);
});

it('filters the scouting list by exact type', async () => {
  await renderApp({ records: { sign: [createSignFixture({ types: ['trail camera'] })] } });
  await pressButton('Spots');
  await pressTab('Scouting');

  await pressRadio('Trail');

  expect(await screen.findByText('None of that kind')).toBeVisible();
});
