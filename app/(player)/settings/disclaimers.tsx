import type { ReactElement } from 'react';

import { DISCLAIMERS } from '@/components/settings/disclaimers';
import { TopicScreen } from '@/components/settings/TopicScreen';

export default function DisclaimersRoute(): ReactElement {
  return (
    <TopicScreen
      title="Disclaimers"
      heading="Ground rules"
      summary="Hoopfed is here to fuel your game and your recovery. It never asks you to eat less."
      topics={DISCLAIMERS}
    />
  );
}
