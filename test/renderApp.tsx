import {fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../src/App';
import {createPhone} from './phone';

export function renderPhone(phone) {
  render(<App services={phone.services} />);
  return phone;
}

/** Renders the whole app on a new phone that is signed in to `server`. */
export async function renderApp(server, options) {
  return renderPhone(await createPhone(server, options));
}

export function restartApp(phone) {
  screen.unmount();
  renderPhone(phone);
}

/** Waits for an enabled control and presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Expands a node of the Tree, unless it is already expanded. */
export async function expandNode(name) {
  const row = await screen.findByRole('button', {
    name: new RegExp(`^${name},`),
  });
  if (!row.props.accessibilityState.expanded) {
    fireEvent.press(row);
  }
}

export async function openPoint(
  assetName = 'Cooling pump',
  pointName = 'Motor DE H',
) {
  await pressControl('Tree', 'tab');
  await expandNode(assetName);
  await pressControl(new RegExp(`^${pointName},`));
}
