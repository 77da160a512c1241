import { onTestFinished } from 'vitest';

import { launchApp } from './launchApp';
import { createPhone } from './phone';

/** Launches the app on a new phone that is signed in as `player`. Its sync stops when the test ends. */
export async function launchOnNewPhone(backend, player) {
  const phone = createPhone(backend, player.session);
  onTestFinished(() => phone.sessionStore.stopSync());
  return { phone, ...(await launchApp(phone)) };
}

export function listVisibleRecords(store, kind) {
  return [...store.getRecords()[kind].values()];
}
