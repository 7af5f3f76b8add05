import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

export type Element = typeof screen.root;

/** The navigation object of the outermost navigator. */
export function getNavigation(): NavigationProp<ParamListBase> {
  const [scene] = screen.UNSAFE_root.findAll(({ props }: Element) => props.navigation?.dispatch);
  return scene.props.navigation;
}

export function getTopRouteName() {
  return getNavigation().getState().routes.at(-1)!.name;
}

/** An open modal receives the press instead of the activity. Returns whether the app exits. */
export async function pressAndroidBack() {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockClear();
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);

  await act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
  return exitApp.mock.calls.length > 0;
}

/** Sends the event with which react-native-screens ends the swipe on the top screen. */
async function swipeBackOnIos() {
  const { props } = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)!;
  const handleSwipe = props.preventNativeDismiss
    ? props.onNativeDismissCancelled
    : props.onDismissed;

  await act(async () => handleSwipe({ nativeEvent: { dismissCount: 1 } }));
}

/** Android's back button, or the swipe from the screen's edge on iOS. */
export async function goBackWithSystem() {
  await (Platform.OS === 'android' ? pressAndroidBack() : swipeBackOnIos());
}

/** Emits the events of both platforms. `height` excludes Android's navigation bar. */
export async function setKeyboard(endCoordinates: { screenY: number; height: number } | null) {
  const eventNames = endCoordinates
    ? ['keyboardWillShow', 'keyboardDidShow']
    : ['keyboardWillHide', 'keyboardDidHide'];

  await act(async () =>
    eventNames.forEach(eventName => DeviceEventEmitter.emit(eventName, { endCoordinates })),
  );
}
