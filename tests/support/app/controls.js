import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { toNamePattern } from '../../../dev/browser/accessibleNames';

/**
 * Resolves to the first truthy result of `getResult`. A failing matcher would format the component tree on
 * every poll, which starves the app's own network callbacks, so the screen is described only on timeout.
 */
export function waitUntil(description, getResult) {
  const error = new Error(`Timed out waiting for ${description}`);
  function describeTimeout() {
    const texts = screen.queryAllByText(/\w/).map(({ props }) => props.children);
    return new Error(
      `${error.message}\nOn screen: ${texts
        .flat()
        .filter((child) => typeof child === 'string')
        .join(' | ')}`,
    );
  }
  return waitFor(
    () => {
      const result = getResult();
      if (!result) throw error;
      return result;
    },
    { onTimeout: describeTimeout },
  );
}

const hasText = (text) => screen.queryAllByText(text).length > 0;

export const queryControl = (name) => screen.queryAllByLabelText(toNamePattern(name)).at(-1) ?? null;

/** Waits until the control exists and is enabled. */
export function findControl(name) {
  return waitUntil(`an enabled control named ${name}`, () => {
    const control = queryControl(name);
    return !control?.props.accessibilityState?.disabled && control;
  });
}

export async function pressControl(name) {
  fireEvent.press(await findControl(name));
}

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await findControl(label), value);
  }
}

export async function expectText(...texts) {
  for (const text of texts) await waitUntil(`the text ${text}`, () => hasText(text));
}

export const expectNoText = (text) => waitUntil(`the text ${text} to disappear`, () => !hasText(text));

export const findNativeView = (type) => waitUntil(`a ${type}`, () => screen.UNSAFE_queryByType(type));
