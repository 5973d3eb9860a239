import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

// The rendered tree of the whole app is too long to read, so a failure lists the visible texts in its place.
function summarizeFailure(error) {
  const visibleTexts = screen.queryAllByText(/\w/).map((element) => [element.props.children].flat().join(''));
  return new Error(`${error.message.split('\n')[0]}\nVisible texts: ${visibleTexts.join(' | ')}`);
}

/** Retries `query` until it stops throwing, and returns its result. */
export async function waitForScreen(query) {
  try {
    return await waitFor(query);
  } catch (error) {
    throw summarizeFailure(error);
  }
}

/** Waits for one enabled control with this role and name, inside the element with `testId` if given, and presses it. */
export async function tapControl(role, name, testId) {
  const control = await waitForScreen(() =>
    (testId ? within(screen.getByTestId(testId)) : screen).getByRole(role, { name, disabled: false }),
  );
  await act(async () => {
    fireEvent.press(control);
  });
}

export const tapButton = (name) => tapControl('button', name);
export const tapDialogButton = (name) => tapControl('button', name, 'dialog-wrapper');

export async function tapButtons(names) {
  for (const name of names) await tapButton(name);
}

/** Finds a top or bottom tab by label, because its role differs between iOS and Android. */
export async function tapTab(label) {
  fireEvent.press(await waitForScreen(() => screen.getByLabelText(label)));
}

export async function tapMenuItem(name) {
  await tapButton('More actions');
  await tapControl('menuitem', name);
}

export async function openDrawerScreen(name) {
  await tapButton('Open menu');
  await tapControl('link', name, 'drawer-menu');
}

export async function typeText(label, text) {
  const input = await waitForScreen(() => screen.getByLabelText(label));
  await act(async () => {
    fireEvent.changeText(input, text);
  });
}

export async function selectOption(fieldLabel, optionName) {
  await tapButton(fieldLabel);
  await tapControl('radio', optionName, 'option-picker');
}

export async function toggleOptions(fieldLabel, optionNames) {
  await tapButton(fieldLabel);
  for (const optionName of optionNames) await tapControl('checkbox', optionName, 'option-picker');
  await tapControl('button', 'Done', 'option-picker');
}

/** Picks the wall-clock `dateTime` (YYYY-MM-DDTHH:mm) in the system picker of a date field or a time field. */
export async function pickDateTime(fieldLabel, dateTime, role = 'button') {
  await tapControl(role, fieldLabel);
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(dateTime)));
    return;
  }
  fireEvent(screen.UNSAFE_getByType('SystemDateTimePicker'), 'valueChange', {}, new Date(dateTime));
  await tapDialogButton('OK');
}

export async function expectText(text) {
  expect(await waitForScreen(() => screen.getAllByText(text))).not.toHaveLength(0);
}

export async function expectLabel(label) {
  expect(await waitForScreen(() => screen.getByLabelText(label))).toBeTruthy();
}

/** Waits until the open drawer's link `name` has a badge with `expectedCount`. */
export function expectDrawerBadge(name, expectedCount) {
  return waitForScreen(() =>
    expect(within(screen.getByRole('link', { name })).getByText(String(expectedCount))).toBeTruthy(),
  );
}

export function expectNoText(text) {
  return waitForScreen(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Waits until the list at `path`, read through the API `session`, matches `expectedItems`. */
export function expectServerItems(session, path, expectedItems) {
  return waitFor(async () => expect((await session.get(path)).items).toMatchObject(expectedItems));
}
