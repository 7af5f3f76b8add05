import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Animated, Modal, Platform, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createMemoryStorage } from '../../../../dev/fakes/createMemoryStorage';
import { pressAndroidBack } from '../../../../dev/testing/phoneDriver';
import { createI18n } from '../../i18n/createI18n';
import { Button } from '../components/Button';
import { ConfirmationProvider, useConfirmation } from '../overlays/ConfirmationProvider';
import { Sheet } from '../overlays/Sheet';
import { ToastProvider, useToast } from '../overlays/ToastProvider';
import { CARETAKER_DENSITY, DensityContext, REGULAR_DENSITY } from '../theme/density';

const TOAST_DURATION_MS = 4_000;
const onConfirm = jest.fn();

function OverlayButtons() {
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const confirmation = { title: 'Delete?', message: 'It is final.', confirmLabel: 'Delete' };

  return (
    <>
      <Button label="Save" onPress={() => showToast('Saved')} />
      <Button label="Ask" onPress={() => requestConfirmation({ ...confirmation, onConfirm })} />
    </>
  );
}

async function renderInProviders(content: ReactElement, density = REGULAR_DENSITY) {
  render(
    <I18nextProvider i18n={await createI18n(createMemoryStorage())}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ToastProvider>
          <ConfirmationProvider>
            <DensityContext value={density}>{content}</DensityContext>
          </ConfirmationProvider>
        </ToastProvider>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  jest.useFakeTimers();
}

function pressButton(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function advanceTime(durationMs: number) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

function finishAnimation() {
  return advanceTime(500);
}

function listAnimationTargets() {
  return jest.mocked(Animated.timing).mock.calls.map(([, config]) => config.toValue);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Animated, 'timing');
});

afterEach(() => jest.useRealTimers());

describe('with motion', () => {
  beforeEach(() => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
  });

  it.each(['Delete', 'Cancel', 'Close'])('animates a sheet in, and out on %s', async label => {
    await renderInProviders(<OverlayButtons />);
    await pressButton('Ask');

    await pressButton(label);
    expect(screen.getByText('Delete?')).toBeOnTheScreen();
    await finishAnimation();

    expect(listAnimationTargets()).toEqual([1, 0]);
    expect(screen.queryByText('Delete?')).toBeNull();
  });

  it('runs only the first action that is pressed in a closing sheet', async () => {
    await renderInProviders(<OverlayButtons />);
    await pressButton('Ask');

    await pressButton('Delete');
    await pressButton('Delete');
    await pressButton('Cancel');
    await finishAnimation();

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  it('returns a sheet that stays mounted after onClose', async () => {
    await renderInProviders(
      <Sheet title="Row 2" onClose={jest.fn()}>
        {null}
      </Sheet>,
    );

    await pressButton('Close');
    await finishAnimation();

    expect(listAnimationTargets().slice(-2)).toEqual([0, 1]);
  });

  it('animates a toast in and out', async () => {
    await renderInProviders(<OverlayButtons />);
    await pressButton('Save');

    await advanceTime(TOAST_DURATION_MS);
    await finishAnimation();

    expect(listAnimationTargets()).toEqual([1, 0]);
    expect(screen.queryByText('Saved')).toBeNull();
  });
});

describe('with reduced motion', () => {
  it('opens and closes a sheet without animation', async () => {
    await renderInProviders(<OverlayButtons />);
    await pressButton('Ask');

    await pressButton('Delete');

    expect(onConfirm).toHaveBeenCalledTimes(1);
    expect(listAnimationTargets()).toEqual([]);
  });

  it('shows and hides a toast without animation', async () => {
    await renderInProviders(<OverlayButtons />);
    await pressButton('Save');
    expect(screen.getByText('Saved')).toBeVisible();

    await advanceTime(TOAST_DURATION_MS);

    expect(screen.queryByText('Saved')).toBeNull();
    expect(listAnimationTargets()).toEqual([]);
  });
});

describe('a sheet with unsaved input', () => {
  const onClose = jest.fn();

  function renderDirtySheet() {
    return renderInProviders(
      <Sheet isDirty title="Row 2" onClose={onClose}>
        <TextInput aria-label="Owner" defaultValue="Anita" />
      </Sheet>,
    );
  }

  function pressBackdrop() {
    return act(async () => fireEvent.press(screen.UNSAFE_getAllByProps({ tabIndex: -1 })[0]));
  }

  function requestSystemClose() {
    return Platform.OS === 'android'
      ? pressAndroidBack()
      : act(async () => fireEvent(screen.getByRole('heading'), 'accessibilityEscape'));
  }

  it.each([
    ['the close button', () => pressButton('Close')],
    ['the backdrop', pressBackdrop],
    ['Android back or the VoiceOver escape gesture', requestSystemClose],
  ])('asks in the same modal when closed with %s', async (_trigger, closeSheet) => {
    await renderDirtySheet();

    await closeSheet();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Owner')).toBeNull();
    expect(screen.UNSAFE_getAllByType(Modal).length).toBe(1);
    expect(onClose).not.toHaveBeenCalled();
  });

  it.each(['Keep editing', 'Close'])('returns to the input on %s', async label => {
    await renderDirtySheet();
    await pressButton('Close');

    await pressButton(label);

    expect(screen.getByLabelText('Owner')).toHaveDisplayValue('Anita');
    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes on Discard', async () => {
    await renderDirtySheet();
    await pressButton('Close');

    await pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

it('announces a toast to the screen reader', async () => {
  await renderInProviders(<OverlayButtons />);

  await pressButton('Save');

  const announce =
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility;
  expect(jest.mocked(announce).mock.calls.map(([message]) => message)).toEqual(['Saved']);
});

describe('in caretaker density', () => {
  it('shows a confirmation with text of 18 and targets of 56', async () => {
    await renderInProviders(<OverlayButtons />, CARETAKER_DENSITY);

    await pressButton('Ask');

    expect(screen.getByText('It is final.')).toHaveStyle({ fontSize: 18 });
    expect(screen.getByRole('button', { name: 'Close' })).toHaveStyle({
      minWidth: 56,
      minHeight: 56,
    });
  });

  it('shows a toast with text of 18', async () => {
    await renderInProviders(<OverlayButtons />, CARETAKER_DENSITY);

    await pressButton('Save');

    expect(screen.getByText('Saved')).toHaveStyle({ fontSize: 18 });
  });
});
