import { randomUUID } from 'node:crypto';

import { createFakeBilling } from '../../dev/client/fakeBilling';
import { createRecordingNotifier } from '../../dev/client/recordingNotifier';
import { ApiError } from '../../src/services/api';
import { TEST_TIME_ZONE } from './fakes';
import { getPlatePhoto, sendRequest } from './player';

export function createNetworkError() {
  return new ApiError(null, { code: 'network', message: 'Can’t reach Hoopfed.' });
}

function createMemoryRecordStorage(phone) {
  const { storedValues } = phone;
  return {
    listKeys: async () => [...storedValues.keys()],
    readValues: async (keys) => keys.map((key) => storedValues.get(key) ?? null),
    async writeEntries(entries) {
      if (phone.isStorageFull) throw new Error('database or disk is full');
      for (const [key, value] of entries) storedValues.set(key, value);
    },
    async deleteKeys(keys) {
      for (const key of keys) storedValues.delete(key);
    },
  };
}

/** Every saved photo uploads as the drawn plate. */
function createMemoryPhotoStorage({ photoNames }) {
  return {
    savePhoto: async (name) => void photoNames.add(name),
    getPhotoUri: async (name) => (photoNames.has(name) ? `file:///${name}` : null),
    getUploadPart: async (name) => (photoNames.has(name) ? new Blob([await getPlatePhoto()]) : null),
    deletePhoto: async (name) => void photoNames.delete(name),
    clearImageCache: async () => undefined,
  };
}

function createMemorySessionStorage(phone) {
  return {
    readSession: async () => phone.serializedSession,
    async writeSession(serializedSession) {
      phone.serializedSession = serializedSession;
    },
    async deleteSession() {
      phone.serializedSession = null;
    },
  };
}

function createBackendApi(phone, backend) {
  async function deliverRequest({ method, path, token, body }) {
    const reply = await sendRequest(backend, method, path, { token, body });
    if (reply.status >= 400) throw new ApiError(reply.status, reply.body);
    return reply.body;
  }
  return {
    baseUrl: 'http://127.0.0.1',
    async sendRequest(request) {
      if (!phone.isOnline) throw createNetworkError();
      return phone.interceptRequest(request, () => deliverRequest(request));
    },
  };
}

/** A simulated phone. Its storage outlives any app instance that is built on `phone.services`. */
export function createPhone(backend, session = null) {
  const connectivityListeners = new Set();
  const phone = {
    isOnline: true,
    isStorageFull: false,
    timeZone: TEST_TIME_ZONE,
    serializedSession: session && JSON.stringify(session),
    storedValues: new Map(),
    photoNames: new Set(),
    /** Replace it to drop, duplicate or delay a request or its reply. */
    interceptRequest: (_request, deliverRequest) => deliverRequest(),
    setOnline(isOnline) {
      phone.isOnline = isOnline;
      for (const listener of connectivityListeners) listener();
    },
  };
  const baseServices = {
    clock: { getNow: () => backend.clock.getNow(), getTimeZone: () => phone.timeZone },
    createId: randomUUID,
    recordStorage: createMemoryRecordStorage(phone),
  };
  phone.services = {
    ...baseServices,
    api: createBackendApi(phone, backend),
    sessionStorage: createMemorySessionStorage(phone),
    photoStorage: createMemoryPhotoStorage(phone),
    notifier: createRecordingNotifier(),
    billing: createFakeBilling(baseServices),
    connectivity: {
      subscribe(listener) {
        connectivityListeners.add(listener);
        return () => connectivityListeners.delete(listener);
      },
    },
  };
  return phone;
}
