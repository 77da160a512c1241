import type { Topic } from '@/components/ui';

export const DISCLAIMERS: Topic[] = [
  {
    icon: 'stethoscope',
    title: 'Not medical advice',
    text: 'Hoopfed gives general guidance for healthy athletes. If you’re injured, pregnant, have a condition or worry about eating, talk to a doctor or dietitian.',
  },
  {
    icon: 'camera-outline',
    title: 'Scans are estimates',
    text: 'A photo can’t show every ingredient. With an allergy, always check the label.',
  },
  {
    icon: 'hand-back-left-outline',
    title: 'Pain means stop',
    text: 'End any drill that hurts or makes you dizzy. Under 18? Keep a parent or coach in the loop.',
  },
  {
    icon: 'scoreboard-outline',
    title: 'Stats are self-reported',
    text: 'Your card shows what you log. It isn’t an official record.',
  },
];
