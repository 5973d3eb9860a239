import { render, screen, waitFor } from '@testing-library/react-native';
import { Animated, FlatList, Modal, ScrollView, TextInput } from 'react-native';
import App from '../../src/App';
import { addCleanup } from './cleanup';
import { tapButton } from './interactions';
import { startTestNetwork } from './testNetwork';
import { createTestServices } from './testServices';

// React Native loads components on first use. With a cold transform cache, that would use up the first test's timeout.
beforeAll(() => {
  render(
    <Modal>
      <Animated.View />
      <FlatList />
      <ScrollView />
      <TextInput />
    </Modal>,
  ).unmount();
});

// The app also re-renders when the real server answers, which act() cannot wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

let renderedApp;

function closeApp() {
  renderedApp?.unmount();
  renderedApp = undefined;
}

/** A phone with its own storage and network. One app is rendered at a time, so `launchApp` closes any other. */
export async function createPhone(server) {
  const network = await startTestNetwork(server.port);
  const services = createTestServices(network);
  addCleanup(closeApp);

  function launchApp() {
    closeApp();
    renderedApp = render(<App services={services} />);
  }

  async function tapSignIn(email) {
    services.googleSignIn.requestIdToken.mockResolvedValue(`dev:${email}`);
    await tapButton('Continue with Google');
  }

  /** Signs in as the member of an API `session`, and waits for the first pull. */
  async function signIn({ email, member }) {
    await tapSignIn(email);
    await waitFor(() =>
      expect(services.keyValueStorage.values.has(`truckside/cache/v1/${member.id}/cursor`)).toBe(true),
    );
    await screen.findByLabelText('Open menu');
  }

  return { services, network, launchApp, closeApp, tapSignIn, signIn };
}

export async function launchSignedIn(server, session) {
  const phone = await createPhone(server);
  phone.launchApp();
  await phone.signIn(session);
  return phone;
}
