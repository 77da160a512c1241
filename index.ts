import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { Root } from './src/Root';
import { createDeviceServices } from './src/services/device/deviceServices';
import type { Services } from './src/services/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services: Services = { ...createDeviceServices(apiUrl), billing: null };

registerRootComponent(() => createElement(Root, { services }));
