import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ComponentType, createElement, lazy } from 'react';
import { Platform } from 'react-native';

import { Root } from '../src/Root';
import type { Services } from '../src/services/services';
import { getDevApiUrl } from './client/apiUrl';
import { createBrowserServices } from './client/browserServices';
import { createFakeBilling } from './client/fakeBilling';
import { suppressSvgPropWarnings } from './client/svgPropWarnings';

async function createPlatformServices(apiUrl: string): Promise<Omit<Services, 'billing'>> {
  if (Platform.OS === 'web') return createBrowserServices(apiUrl);
  // Imported on demand, because some native-only modules warn or throw when loaded in a browser.
  const { createDeviceServices } = await import('../src/services/device/deviceServices');
  return createDeviceServices(apiUrl);
}

async function loadApp(): Promise<{ default: ComponentType }> {
  const platformServices = await createPlatformServices(getDevApiUrl());
  const services: Services = { ...platformServices, billing: createFakeBilling(platformServices) };
  return { default: () => createElement(Root, { services }) };
}

const App = lazy(loadApp);

if (Platform.OS === 'web') suppressSvgPropWarnings();
registerRootComponent(() => createElement(App));
