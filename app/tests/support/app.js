import { createPhone } from '../fakes/phone';
import { stopTimers } from './timers';

/** The phone of the current test. It outlives each launch of the app. */
export let phone;
/** Testing Library, loaded anew with each launch so that it shares the app's React. */
export let screen, fireEvent, waitFor, within;

let library = null;

beforeEach(() => {
  phone = globalThis.phone = createPhone();
});

/** Ends the app's process: its views, its listeners and whatever it had in flight. */
export async function killApp() {
  await library?.cleanupAsync();
  library = null;
  phone.endProcess();
  stopTimers();
}

afterEach(killApp);

/** Loads the bundle from nothing and mounts no views, as the system does for a background task. */
export function launchInBackground() {
  jest.resetModules();
  const { AppState, Linking, UIManager } = require('react-native');
  UIManager.getViewManagerConfig = (name) => (name === 'RNSScreen' ? {} : undefined);
  Object.assign(AppState, phone.appState);
  Object.assign(Linking, phone.linking);
  Object.assign(globalThis, phone.network.globals, {
    FormData: require('react-native/Libraries/Network/FormData').default,
  });
  require('../../index');
}

/** Launches, and mounts the component that `load` requires. Gives a way to change its props. */
export function launchWith(load, props) {
  phone.isInFront = true;
  launchInBackground();
  library = require('@testing-library/react-native/pure');
  library.configure({ asyncUtilTimeout: 20_000 });
  const [{ createElement }, Root] = [require('react'), load()];
  library.render(createElement(Root, props));
  ({ screen, fireEvent, waitFor, within } = library);
  return (changes) => screen.rerender(createElement(Root, { ...props, ...changes }));
}

export const launch = () => launchWith(() => require('../../src/App').App);

export function rememberSignIn({ user, token }) {
  phone.keychain.set('session.v1', { value: `${user.id} ${token}` });
}

/** Waits until the alert socket is ready and every call has been answered. */
export const inTouch = () => waitFor(() => expect(phone.network.isSettled()).toBe(true));

/** Opens the app as someone who left it signed in, on this tab and stack of screens. */
export async function launchAs(person, { tab = 'Home', stack = [] } = {}) {
  rememberSignIn(person);
  phone.storage.set(`v1/${person.user.id}/seen/route`, JSON.stringify({ tab, stack }));
  launch();
  await screen.findByLabelText(stack.length ? 'Back' : 'Settings');
  await inTouch();
}

export const see = (text) => screen.findByText(text);

export const press = async (text) => fireEvent.press(await see(text));

export const pressLabelled = async (label) => fireEvent.press(await screen.findByLabelText(label));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function signIn({ user }) {
  await type('E-mail', user.email);
  await type('Password', globalThis.host.actions.PASSWORD);
  await press('Sign in');
  await screen.findByLabelText('Settings');
  await inTouch();
}

export async function signOut() {
  await pressLabelled('Settings');
  await press('Sign out');
  await see('Welcome back');
}
