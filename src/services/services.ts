import { type ComponentType, createContext, use } from 'react';

import type { Api } from './api';
import type { AppleSignIn } from './appleSignIn';
import type { Billing } from './billing';
import type { DateTimeInputProps } from './dateTimeInput';
import type { Notifier } from './notifier';
import type { Reminders } from './reminders';
import type { Sharing } from './sharing';
import type { PhotoStorage, RecordStorage, SessionStorage } from './storage';

export interface DeviceClock {
  getNow(): Date;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
}

export interface Connectivity {
  /** Calls `listener` on every network change. Returns the function that unsubscribes it. */
  subscribe(listener: () => void): () => void;
}

/** Every external effect of the app. An entry point supplies them, with null for one that its platform lacks. */
export interface Services {
  api: Api;
  clock: DeviceClock;
  createId(): string;
  connectivity: Connectivity;
  sessionStorage: SessionStorage;
  recordStorage: RecordStorage;
  photoStorage: PhotoStorage;
  notifier: Notifier;
  sharing: Sharing;
  billing: Billing | null;
  reminders: Reminders | null;
  appleSignIn: AppleSignIn | null;
  openSystemSettings(): Promise<void>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
