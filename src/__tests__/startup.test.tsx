import { screen } from '@testing-library/react-native';
import { createTestContext } from '../../test/createTestContext';
import { launchApp, renderApp } from '../../test/renderApp';
import { pressButton, saveTripEditor } from '../../test/screenActions';
import { listRows } from '../../test/storedState';
import { replaceDraft } from '../db/draftRepository';
import { ENTITY_TABLES } from '../types/entities';

afterEach(() => jest.restoreAllMocks());

it('shows "No trips yet" and stores no record on a fresh install (acceptance 1)', async () => {
  const { context } = await renderApp();

  expect(await screen.findByText('No trips yet')).toBeVisible();
  for (const table of ENTITY_TABLES) expect(await listRows(context, table)).toEqual([]);
});

it('opens without waiting for the store', async () => {
  const context = await createTestContext();
  context.billing.getEntitlement = () => new Promise(() => {});

  await launchApp(context);

  expect(await screen.findByText('No trips yet')).toBeVisible();
});

describe('after a failed read at startup', () => {
  async function launchWithUnreadableDatabase() {
    jest.spyOn(console, 'warn').mockImplementation();
    const context = await createTestContext({ tripCount: 3 });
    context.scenario.storage = 'unreadable';
    await launchApp(context);
    return context;
  }

  it('keeps every earlier trip through a retry and a save', async () => {
    const context = await launchWithUnreadableDatabase();
    context.scenario.storage = 'persistent';

    await pressButton('Try again');
    await pressButton('New trip');
    await saveTripEditor();

    expect(await listRows(context, 'trip')).toHaveLength(4);
  });

  it('says so when the database file cannot be shared', async () => {
    await launchWithUnreadableDatabase();

    await pressButton('Share the journal file');

    expect(await screen.findByText(/couldn't be shared/)).toBeVisible();
  });
});

it('recovers from a draft that crashes its editor', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const context = await createTestContext();
  await replaceDraft(context.database, {
    routeName: 'TripEditor',
    routeParams: {},
    formValues: { startAt: 'invalid' },
  });
  await launchApp(context);

  await pressButton('Discard my unsaved entry');

  expect(await screen.findByText('No trips yet')).toBeVisible();
});
