import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../dev/testing/appDriver';
import { getNavigation, goBackWithSystem, type Element } from '../../../dev/testing/phoneDriver';
import { Screen } from '../../shared/ui/layout/Screen';
import { ErrorState } from '../../shared/ui/states/ErrorState';
import { Skeleton } from '../../shared/ui/states/Skeleton';
import type { RouteCase } from './routeCases';

const DISCARD_TITLE = 'Discard your changes?';

function hasAncestor(element: Element, isMatch: (ancestor: Element) => boolean): boolean {
  const { parent } = element;
  return parent !== null && (isMatch(parent) || hasAncestor(parent, isMatch));
}

/** `Screen` keeps its content clear of the system bars and the keyboard. */
async function checkContent({ expectedText }: RouteCase) {
  const element = await waitFor(() => {
    // Counts, because Jest takes a second to format an element for each failed attempt.
    expect(screen.UNSAFE_queryAllByType(Skeleton).length).toBe(0);
    return (
      screen.queryAllByText(expectedText, { exact: false })[0] ??
      screen.queryAllByDisplayValue(expectedText, { exact: false })[0] ??
      Promise.reject(new Error(`Text "${expectedText}" is missing`))
    );
  });

  expect(screen.UNSAFE_queryAllByType(ErrorState).length).toBe(0);
  expect(hasAncestor(element, ({ type }) => type === Screen)).toBe(true);
}

function listFormInputs() {
  return screen
    .queryAllByDisplayValue(/.*/)
    .filter(({ props }) => props.role !== 'searchbox' && props.editable !== false);
}

/** An input must scroll clear of the keyboard, and the first tap beside it must not be lost. */
function checkInputsScroll() {
  const fixedInputs = listFormInputs().filter(
    input => !hasAncestor(input, ({ props }) => props.keyboardShouldPersistTaps === 'handled'),
  );

  expect(fixedInputs.map(({ props }) => props['aria-label'])).toEqual([]);
}

async function leaveEditedForm(input: Element) {
  await act(async () => fireEvent.changeText(input, '7'));

  await pressControl('Back');
  screen.getByText(DISCARD_TITLE);
  await pressControl('Keep editing');

  await goBackWithSystem();
  screen.getByText(DISCARD_TITLE);
  await pressControl('Discard');
}

async function checkPushedRoute(name: string, routeCase: RouteCase) {
  await act(async () => getNavigation().dispatch(StackActions.push(name, routeCase.params)));
  await checkContent(routeCase);
  checkInputsScroll();

  const [input] = listFormInputs();
  await (input && !routeCase.isUnguarded ? leaveEditedForm(input) : goBackWithSystem());
  expect(getNavigation().getState().index).toBe(0);
}

async function checkFirstRoute(_name: string, routeCase: RouteCase) {
  await checkContent(routeCase);
  checkInputsScroll();
}

async function checkTab(name: string, routeCase: RouteCase) {
  const tabsName = getNavigation().getState().routes[0]!.name;
  await act(async () => getNavigation().navigate(tabsName, { screen: name }));
  await checkFirstRoute(name, routeCase);
}

async function returnToFirstRoute() {
  if (getNavigation().getState().index > 0) {
    await act(async () => getNavigation().dispatch(StackActions.popToTop()));
  }
  if (screen.queryByText(DISCARD_TITLE)) {
    await pressControl('Discard');
  }
}

/** Reads the route names from the mounted navigators, so that a new route cannot be missed. */
function listRouteChecks() {
  const { routeNames, routes } = getNavigation().getState();
  const firstName = routes[0]!.name;
  const [tabBar] = screen.UNSAFE_root.findAll(({ props }: Element) => props.state?.type === 'tab');
  const tabNames: string[] | undefined = tabBar?.props.state.routeNames;

  return [
    ...(tabNames?.map(name => ({ name, checkRoute: checkTab })) ?? [
      { name: firstName, checkRoute: checkFirstRoute },
    ]),
    ...routeNames
      .filter(name => name !== firstName)
      .map(name => ({ name, checkRoute: checkPushedRoute })),
  ];
}

/** Opens each route of the rendered app, and returns one message for each that fails. */
export async function checkEveryRoute(cases: Record<string, RouteCase | undefined>) {
  const consoleError = jest.spyOn(console, 'error');
  const failures: string[] = [];

  for (const { name, checkRoute } of listRouteChecks()) {
    consoleError.mockClear();
    try {
      const routeCase = cases[name];
      if (!routeCase) {
        throw new Error('routeCases.ts has no case for this route');
      }
      await checkRoute(name, routeCase);
      expect(consoleError.mock.calls.map(([message]) => String(message))).toEqual([]);
    } catch (error) {
      failures.push(`${name}: ${String(error).slice(0, 400)}`);
      await returnToFirstRoute();
    }
  }
  return failures;
}
