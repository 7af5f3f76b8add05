import { screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp, restartApp, setOnline } from './appDriver';
import type { TestDevice } from './createTestDevice';

interface ListOptions {
  getDevice: () => TestDevice;
  /** Matches the `METHOD /path` of the list's request. */
  requestPattern: RegExp;
  emptyTitle: string;
  createItem: () => Promise<unknown>;
  itemText: string;
}

/** Defines the tests of the loading, empty, error and offline states of a tab's list. */
export function describeListStates(tabName: string, options: ListOptions) {
  const { getDevice, requestPattern, emptyTitle, createItem, itemText } = options;

  async function openList() {
    await renderApp(getDevice());
    await openTab(tabName);
  }

  describe(`${tabName} tab`, () => {
    it('shows a skeleton while loading', async () => {
      getDevice().network.injectFault('hold', requestPattern);

      await openList();

      expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    });

    it('shows an empty state', async () => {
      await openList();

      expect(await screen.findByText(emptyTitle)).toBeOnTheScreen();
    });

    it('loads on Retry after an error', async () => {
      await createItem();
      getDevice().network.injectFault('dropRequest', requestPattern);
      await openList();
      await screen.findByText("Couldn't load this");

      getDevice().network.clearFault();
      await pressControl('Retry');

      expect(await screen.findByText(itemText)).toBeOnTheScreen();
    });

    it('shows cached items after an offline restart', async () => {
      await createItem();
      await openList();
      await screen.findByText(itemText);

      await setOnline(getDevice(), false);
      await restartApp(getDevice());
      await openTab(tabName);

      expect(await screen.findByText(itemText)).toBeOnTheScreen();
      expect(screen.getByText(/You're offline. Last updated/)).toBeOnTheScreen();
    });
  });
}
