import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { ENTITY_TABLES } from '../types/entities';

it('shows "No trips yet" and stores no record on a fresh install (acceptance 1)', async () => {
  const { context } = await renderApp();

  expect(await screen.findByText('No trips yet')).toBeVisible();
  for (const table of ENTITY_TABLES) {
    expect(await context.database.selectFrom(table).selectAll().execute()).toEqual([]);
  }
});
