import { jest } from '@jest/globals';
import { renderRouter } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { useOverlayStore } from '@/components/ui';
import { ServicesContext } from '@/services/services';

import { createMemoryBackend } from '../../memoryBackend';
import { createPhone } from '../../support/phone';
import { createPlayer } from '../../support/player';

/** Takes `YYYY-MM-DD` or `HH:mm` through `fireEvent.changeText`. */
function TextDateTimeInput({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** Creates an in-memory backend with an onboarded player who is signed in on a phone. */
export async function createSignedInPhone(playerOptions) {
  const backend = createMemoryBackend();
  const player = await createPlayer(backend, playerOptions);
  return { backend, player, phone: createPhone(backend, player.session) };
}

/** Renders the real routes on `phone` and returns the services that they received. */
export function renderApp(phone, initialUrl = '/', serviceOverrides = {}) {
  const services = {
    ...phone.services,
    sharing: {
      shareImage: jest.fn(async () => {}),
      shareDownload: jest.fn(async () => {}),
      shareText: jest.fn(async () => {}),
    },
    reminders: null,
    appleSignIn: null,
    openSystemSettings: jest.fn(async () => {}),
    DateTimeInput: TextDateTimeInput,
    ...serviceOverrides,
  };
  useOverlayStore.setState({ confirmation: null, toast: null });
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // renderRouter installs fake timers, but the in-memory backend performs real asynchronous I/O.
  jest.useRealTimers();
  return services;
}
