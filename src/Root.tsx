import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { type Services, ServicesContext } from './services/services';

const routes = require.context('../app', true, /\.tsx$/);

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
