import { screen } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { fillField, pressControl } from '../../dev/testing/appDriver';
import { setUpTestServer } from '../../dev/testing/testServer';
import { createWaterAdmin, openWaterBilling } from '../../dev/testing/testWater';

const server = setUpTestServer();

defineFeature(loadFeature(`${__dirname}/06-water-split.feature`), test => {
  test('The tanker cost is split by use', ({ given, when, then }) => {
    given('flat A used 10 units and flat B used 30 units', async () => {
      await openWaterBilling(await createWaterAdmin(server, [10, 30]));
    });

    when('the admin previews a tanker total of ₹4,000', async () => {
      await fillField('Tanker cost', '4000');
      await pressControl('Preview shares');
    });

    then('the preview shows ₹1,000 for A and ₹3,000 for B', async () => {
      await screen.findByRole('button', { name: 'Post water charges' });

      const texts = screen.getAllByText(/^([AB]-101|₹[\d,.]+)$/).map(text => text.props.children);
      expect(texts).toEqual(['₹4,000.00', 'A-101', '₹1,000.00', 'B-101', '₹3,000.00']);
    });
  });
});
