import { SessionStore } from '../../src/store/sessionStore';

/** Starts the app's stores on `phone`, without screens, and waits for the launch sync. */
export async function launchApp(phone) {
  phone.sessionStore?.stopSync();
  const sessionStore = new SessionStore(phone.services);
  phone.sessionStore = sessionStore;
  await sessionStore.resumeSession();
  const store = sessionStore.state.getState().playerStore;
  await store?.sync();
  return { sessionStore, store };
}
