import type { ReactElement, ReactNode } from 'react';

import { Card, Screen } from '@/components/ui';

import { type Benefit, BenefitList } from './BenefitList';
import { PaywallCover } from './PaywallCover';

const PRO_BENEFITS: Benefit[] = [
  { icon: 'basketball', text: 'A drill week for your position and level, with XP for every drill' },
  { icon: 'camera', text: 'Unlimited meal scans' },
  { icon: 'silverware-fork-knife', text: 'A 7-day meal plan with full recipes' },
  { icon: 'cart-outline', text: 'A shopping list and a prep guide' },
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
      <Card>
        <BenefitList benefits={PRO_BENEFITS} />
      </Card>
      {children}
    </Screen>
  );
}
