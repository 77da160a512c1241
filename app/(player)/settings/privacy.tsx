import type { ReactElement } from 'react';

import { PRIVACY_TOPICS } from '@/components/settings/privacyTopics';
import { TopicScreen } from '@/components/settings/TopicScreen';

export default function PrivacyRoute(): ReactElement {
  return (
    <TopicScreen
      title="Privacy"
      heading="Your season is yours"
      summary="Hoopfed has no ads and no trackers. Your data scores your meals, builds your plans and backs up your history."
      topics={PRIVACY_TOPICS}
    />
  );
}
