import { screen } from '@testing-library/react-native';
import { buildVenueFields } from '../support/builders';
import {
  chooseMenuAction,
  fillField,
  listButtonLabels,
  openTab,
  performRowAction,
  pressButton,
  pressDialogButton,
  selectOption,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe.each([
  { noun: 'artist', option: 'Artists', nameField: 'Name', sourceName: 'Ferro', targetName: 'Juno Vale' },
  {
    noun: 'venue',
    option: 'Venues',
    nameField: 'Venue name',
    sourceName: 'Knust',
    targetName: 'Harbour Hall',
  },
])('$noun', ({ noun, option, nameField, sourceName, targetName }) => {
  beforeEach(() =>
    renderApp({ events: [{}, { artistNames: ['Ferro'], venue: buildVenueFields({ name: 'Knust' }) }] }),
  );

  async function openList() {
    await openTab('Settings');
    await pressButton('Artists and venues');
    await selectOption(option);
  }

  async function openSource() {
    await openList();
    await pressButton(new RegExp(`^${sourceName}, `));
  }

  async function chooseSourceAction(label) {
    await openSource();
    await pressButton('More actions');
    await chooseMenuAction(label);
  }

  async function renameSource(name) {
    await openSource();
    await pressButton('Edit');
    await fillField(nameField, name);
    await pressButton('Save');
  }

  function expectMergedTarget() {
    expect(screen.getByRole('heading', { name: targetName })).toBeOnTheScreen();
    expect(screen.getByLabelText('2 concerts')).toBeOnTheScreen();
  }

  test('the list can be searched', async () => {
    await openList();

    await fillField(`Search ${noun}s`, sourceName.toLowerCase());

    expect(listButtonLabels(/1 concert$/)).toEqual([expect.stringContaining(sourceName)]);
  });

  test('a new name appears on the detail screen', async () => {
    await renameSource('Renamed');

    expect(screen.getByRole('heading', { name: 'Renamed' })).toBeOnTheScreen();
  });

  test('a blank name is rejected', async () => {
    await renameSource('  ');

    expect(screen.getByText(`Enter the ${noun}’s name.`)).toBeOnTheScreen();
  });

  test('renaming to an existing name offers a merge', async () => {
    await renameSource(targetName.toUpperCase());

    await pressDialogButton('Merge');

    expectMergedTarget();
  });

  test('merging moves the events to the chosen record', async () => {
    await chooseSourceAction(`Merge into another ${noun}`);

    await pressButton(new RegExp(`^${targetName}, `));
    await pressDialogButton('Merge');

    expectMergedTarget();
  });

  test('deletion is blocked with the event count', async () => {
    await chooseSourceAction(`Delete ${noun}`);

    expect(screen.getByText(`This ${noun} still has 1 concert`)).toBeOnTheScreen();
  });

  test('a record without events can be deleted', async () => {
    await performRowAction(/^Ferro, Knust/, 'Delete');
    await pressDialogButton('Delete');

    await chooseSourceAction(`Delete ${noun}`);
    await pressDialogButton('Delete');

    expect(listButtonLabels(/ concerts?$/)).toEqual([expect.stringContaining(targetName)]);
  });
});

test('saving an unchanged artist keeps a rename that arrived while the editor was open', async () => {
  const { database } = await renderApp({ events: [{}] });
  await selectOption('Artist');
  await pressButton('Juno Vale, 1 concert');
  await pressButton('Edit');
  await database.updateTable('artists').set({ name: 'Renamed' }).execute();

  await pressButton('Save');

  expect(await database.selectFrom('artists').select('name').execute()).toEqual([{ name: 'Renamed' }]);
});
