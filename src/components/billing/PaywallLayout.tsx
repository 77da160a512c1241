import { FREE_SCANS_PER_DAY, XP_POINTS } from '@hoopfed/core';
import type { ReactElement, ReactNode } from 'react';

import { type IconName, IconTile, ListGroup, ListRow, Screen } from '@/components/ui';

import { PaywallCover } from './PaywallCover';

const PRO_FEATURES: { icon: IconName; title: string; subtitle: string }[] = [
  {
    icon: 'basketball',
    title: 'Your drill week',
    subtitle: `Guided sessions for your position and level, with ${XP_POINTS.drill} XP a drill`,
  },
  { icon: 'camera', title: 'Unlimited meal scans', subtitle: `Score every meal, not just ${FREE_SCANS_PER_DAY} a day` },
  {
    icon: 'silverware-fork-knife',
    title: 'Fuel My Week',
    subtitle: 'Seven days of recipes on your budget, with a shopping list and a prep guide',
  },
];

interface PaywallLayoutProps {
  title?: string;
  message?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function PaywallLayout({
  title = 'Own the whole week',
  message = 'Drills and meals, planned around your games.',
  footer,
  children,
}: PaywallLayoutProps): ReactElement {
  return (
    <Screen title="Hoopfed Pro" cover={<PaywallCover title={title} message={message} />} footer={footer}>
      <ListGroup>
        {PRO_FEATURES.map(({ icon, ...rowProps }) => (
          <ListRow key={icon} leading={<IconTile name={icon} />} {...rowProps} />
        ))}
      </ListGroup>
      {children}
    </Screen>
  );
}
