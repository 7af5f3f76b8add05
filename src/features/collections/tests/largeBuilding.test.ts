import { screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/appDriver';
import { setUpTestServer } from '../../../../dev/testing/testServer';
import { createAdmin } from '../../../../dev/testing/testUsers';
import { Checkbox } from '../../../shared/ui/components/Checkbox';

const server = setUpTestServer();

async function openLargeCollections() {
  const flats = Array.from({ length: 2_000 }, (_, index) => ({ number: String(index + 1) }));
  await renderApp((await createAdmin(server, { flats })).device);
  await openTab('Collections');
  await screen.findByText('All 2000');
}

/** A row passes a new props object to its checkbox each time it renders. */
function listCheckboxProps() {
  return screen.UNSAFE_getAllByType(Checkbox).map(checkbox => checkbox.props);
}

describe('Collections with 2,000 flats', () => {
  it('mounts only a window of rows', async () => {
    await openLargeCollections();

    expect(listCheckboxProps().length).toBeLessThan(100);
  });

  it('re-renders only the row that is selected', async () => {
    await openLargeCollections();
    const initialProps = listCheckboxProps();

    await pressControl('Select 3', 'checkbox');

    const changedProps = listCheckboxProps().filter(props => !initialProps.includes(props));
    expect(changedProps).toMatchObject([{ label: 'Select 3' }]);
  });
});
