import { StackActions } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppState, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { App } from '../../../App';
import { fillField, openTab, pressControl, renderApp } from '../../../dev/testing/appDriver';
import { describeOnPlatform } from '../../../dev/testing/describeOnPlatform';
import {
  getNavigation,
  getTopRouteName,
  goBackWithSystem,
  pressAndroidBack,
  setKeyboard,
  type Element,
} from '../../../dev/testing/phoneDriver';
import { openCaretakerHome, createStaffedBuilding } from '../../../dev/testing/testCaretakers';
import { createUpiBuilding } from '../../../dev/testing/testClaims';
import { setUpTestServer } from '../../../dev/testing/testServer';
import { createAdmin } from '../../../dev/testing/testUsers';
import { getServices } from '../bootstrap/getServices';

const server = setUpTestServer();

const WINDOW_HEIGHT = 844;
const TOP_INSET = 47;
const BOTTOM_INSET = 34;
const KEYBOARD_OVERLAP = 300;
const KEYBOARD = {
  screenY: WINDOW_HEIGHT - KEYBOARD_OVERLAP,
  height: Platform.OS === 'android' ? KEYBOARD_OVERLAP - BOTTOM_INSET : KEYBOARD_OVERLAP,
};

async function openCollections() {
  await renderApp((await createAdmin(server)).device);
  await openTab('Collections');
}

async function openPaymentForm() {
  await openCollections();
  await pressControl('A-101');
  await screen.findByLabelText('Amount');
}

async function openSecondFormStep() {
  await renderApp((await createAdmin(server)).device);
  await openTab('More');
  await act(async () => getNavigation().navigate('CreateBuilding'));
  await fillField('Building name', 'Sai Enclave');
  await fillField('Monthly due per flat', '2000');
  await pressControl('Continue');
}

/** Adds up a style property over the native views that contain `element`. */
function sumAncestorStyle(element: Element | null, property: string): number {
  if (!element) {
    return 0;
  }
  const style = typeof element.type === 'string' && StyleSheet.flatten(element.props.style);
  return (style?.[property] ?? 0) + sumAncestorStyle(element.parent, property);
}

/** The space that insets and the keyboard leave under the last button named `name`. */
function getBottomSpace(name: string | RegExp) {
  const button = screen.getAllByRole('button', { name }).at(-1)!;
  return sumAncestorStyle(button, 'paddingBottom');
}

async function layOutTopView() {
  const view = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1)!;
  const layout = { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT };
  await act(async () =>
    fireEvent(view.children[0], 'layout', { nativeEvent: { layout }, persist() {} }),
  );
}

afterEach(async () => {
  AppState.currentState = 'active';
  await setKeyboard(null);
});

describe('going back with the system', () => {
  it('leaves an unchanged form without a prompt', async () => {
    await openPaymentForm();

    await goBackWithSystem();

    expect(getTopRouteName()).toBe('AdminTabs');
  });

  it('keeps the input of an earlier form step', async () => {
    await openSecondFormStep();

    await goBackWithSystem();

    expect(screen.getByDisplayValue('Sai Enclave')).toBeOnTheScreen();
  });

  it('asks before a meter reading is discarded', async () => {
    const { admin } = await openCaretakerHome(await createStaffedBuilding(server));
    const params = { flatId: admin.flats[0]!.id, month: '2027-01' };
    await act(async () => getNavigation().navigate('CaretakerReading', params));
    await pressControl('7');

    await goBackWithSystem();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a later form step', () => {
  it('asks before a tapped notification closes the form', async () => {
    await openSecondFormStep();

    await act(async () => getNavigation().dispatch(StackActions.popToTop()));

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describeOnPlatform('android', 'the back button', () => {
  it('returns from a tab to Home, and then exits', async () => {
    await openCollections();

    expect(await pressAndroidBack()).toBe(false);
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(await pressAndroidBack()).toBe(true);
  });

  it('closes a sheet and stays on its screen', async () => {
    await openCollections();
    await pressControl(/^Block:/);

    await pressAndroidBack();

    expect(screen.queryAllByRole('radio', { name: 'Block B' })).toHaveLength(0);
    expect(screen.getByRole('tab', { name: 'Collections' })).toBeSelected();
  });

  it('clears a selection and stays on its screen', async () => {
    await openCollections();
    await pressControl(/A-101/, 'checkbox');

    await pressAndroidBack();

    expect(screen.getByRole('checkbox', { name: /A-101/ })).not.toBeChecked();
  });

  it('keeps a selection when it leaves a screen above it', async () => {
    await openCollections();
    await pressControl(/A-101/, 'checkbox');
    await pressControl('Quick collect');

    await pressAndroidBack();

    expect(screen.getByRole('checkbox', { name: /A-101/ })).toBeChecked();
  });
});

describe('safe areas', () => {
  it('keep a header under the status bar', async () => {
    await openCollections();

    const title = screen.getByRole('heading', { name: 'Collections' });

    expect(sumAncestorStyle(title, 'paddingTop')).toBeGreaterThanOrEqual(TOP_INSET);
  });

  it('keep the tabs above the home indicator', async () => {
    await openCollections();

    const tab = screen.getByRole('tab', { name: 'Home' });

    expect(sumAncestorStyle(tab, 'paddingBottom')).toBe(BOTTOM_INSET);
  });

  it("keep a form's button above the home indicator", async () => {
    await openPaymentForm();

    expect(getBottomSpace(/^Record/)).toBeGreaterThanOrEqual(BOTTOM_INSET);
  });

  it('keep a toast above the home indicator', async () => {
    await openPaymentForm();

    await pressControl(/^Record ₹/);

    const toast = await screen.findByText(/Receipt 1/);
    expect(sumAncestorStyle(toast, 'marginBottom')).toBeGreaterThanOrEqual(BOTTOM_INSET);
  });
});

describe('the keyboard', () => {
  it("lifts a form's button by the height that it covers", async () => {
    await openPaymentForm();
    await layOutTopView();
    const initialSpace = getBottomSpace(/^Record/);

    await setKeyboard(KEYBOARD);

    expect(getBottomSpace(/^Record/) - initialSpace).toBe(KEYBOARD_OVERLAP - BOTTOM_INSET);
  });

  it('lifts a toast by its height', async () => {
    await openPaymentForm();
    await pressControl(/^Record ₹/);
    const toast = await screen.findByText(/Receipt 1/);
    const initialMargin = sumAncestorStyle(toast, 'marginBottom');

    await setKeyboard(KEYBOARD);

    expect(sumAncestorStyle(toast, 'marginBottom') - initialMargin).toBe(KEYBOARD.height);
  });

  it('lifts a sheet by the height that it covers', async () => {
    await openCollections();
    await pressControl(/^Block:/);
    await layOutTopView();
    const initialSpace = getBottomSpace('Close');

    await setKeyboard(KEYBOARD);

    expect(getBottomSpace('Close') - initialSpace).toBe(KEYBOARD_OVERLAP - BOTTOM_INSET);
  });
});

describeOnPlatform('android', 'a keyboard that stays open', () => {
  it('lifts the button of the next screen', async () => {
    await openCollections();
    await setKeyboard(KEYBOARD);

    await pressControl('A-101');
    await screen.findByLabelText('Amount');

    expect(getBottomSpace(/^Record/)).toBeGreaterThanOrEqual(KEYBOARD_OVERLAP);
  });
});

describe('Pay', () => {
  it("opens the platform's UPI link", async () => {
    const { device } = (await createUpiBuilding(server)).owner;
    await renderApp(device);
    await pressControl('Pay ₹2,000.00');

    await pressControl(Platform.OS === 'android' ? 'Open UPI app' : 'Open Google Pay');

    const expectedUrl = Platform.OS === 'android' ? 'upi://pay?pa=' : 'tez://upi/pay?pa=';
    expect(device.urlOpener.openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedUrl));
  });
});

describe('the background task', () => {
  it('shares its session with the screens', async () => {
    const { device } = await createAdmin(server);
    render(createElement(App, { dependencies: device }));
    await screen.findByRole('tab', { name: 'Home' });

    await act(async () => (await getServices(device)).sessionStore.endSession());

    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  });

  it('mounts no screen when it launches the app', async () => {
    const { device } = await createAdmin(server);
    AppState.currentState = 'background';

    await renderApp(device);

    expect(screen.queryAllByRole('tab')).toHaveLength(0);
    expect(device.network.requestLog).toEqual([]);
  });
});
