import { configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { RuntimeContext } from '@/hooks/useRuntime';
import { addCleanup } from './cleanups';
import { createTestDevice } from './testDevice';
import { restartRuntime, startRuntime, startSignedInRuntime } from './testRuntime';
import { WAIT_TIMEOUT_MS, waitUntil } from './waitUntil';

const CONTROL_ROLES = /^(button|tab|radio|checkbox|link)$/;
/** A person's pace, so that consecutive taps are not taken for a double tap. */
const TAP_INTERVAL_MS = 500;

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

function renderApp(started, initialUrl = '/') {
  const { runtime, device } = started;
  const view = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>,
  });
  addCleanup(view.unmount);
  // Responses from the real server update the app outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  const app = {
    ...started,
    getPathname: view.getPathname,
    async tap(name) {
      const control = await screen.findByRole(CONTROL_ROLES, { name });
      device.advanceClock(TAP_INTERVAL_MS);
      fireEvent.press(control);
    },
    async fill(label, text) {
      fireEvent.changeText(await screen.findByLabelText(label), text);
    },
    async takePhoto(prompt) {
      const countPhotos = () => screen.queryAllByLabelText(/^Open photo/).length;
      await screen.findByRole('button', { name: prompt });
      const previousCount = countPhotos();
      await app.tap(prompt);
      await waitUntil(() => countPhotos() > previousCount);
    },
    async drawSignature() {
      await app.tap('Get a signature');
      fireEvent.press(await screen.findByLabelText('Signature pad'));
      await app.tap('Save signature');
      await screen.findByText('Sign again');
    },
    /** Ends the process and starts the app again on the same device. */
    async restart(url) {
      view.unmount();
      return renderApp(await restartRuntime(started), url);
    },
  };
  return app;
}

/** Renders the whole app, signed in as `user`. */
export async function launchApp(user, { url, device } = {}) {
  return renderApp(await startSignedInRuntime(user, device), url);
}

export async function launchSignedOutApp({ url, device = createTestDevice() } = {}) {
  return renderApp(await startRuntime(device), url);
}

export async function submitSignIn(app, { email, password }) {
  await app.fill('Email', email);
  await app.fill('Password', password);
  await app.tap('Sign in');
}
