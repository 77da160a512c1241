import { type ReactElement, useState } from 'react';

import { PRIVACY_TOPICS } from '@/components/settings/privacyTopics';
import { Button, Sheet, TopicList } from '@/components/ui';

/** Shows the privacy page in a sheet, because its route requires a session. */
export function PrivacyButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" title="Privacy" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Privacy" onClose={() => setIsOpen(false)}>
          <TopicList topics={PRIVACY_TOPICS} />
        </Sheet>
      )}
    </>
  );
}
