import type { Topic } from '@/components/ui';

export const PRIVACY_TOPICS: Topic[] = [
  {
    icon: 'database-outline',
    title: 'What we keep',
    text: 'Your sign-in, your profile answers and time zone, your Pro status, and the meals, photos, water, schedule, games and plans you save. We never ask for your real name.',
  },
  {
    icon: 'camera-outline',
    title: 'Your photos',
    text: 'Our servers read each meal photo to score it. Location tags are removed before it’s stored, and no other player can open it.',
  },
  {
    icon: 'podium',
    title: 'What other players see',
    text: 'Nothing, unless you’re 18 or over and turn on the leaderboard. Then they see your handle, tier and place.',
  },
  {
    icon: 'email-outline',
    title: 'Signing in',
    text: 'We email you only about signing up or resetting your password, and we can’t read that password. To stop guessing, we count recent tries from each email and network. With Apple, we don’t ask for your name or email.',
  },
  {
    icon: 'cellphone',
    title: 'On this phone',
    text: 'A copy of your history lets Hoopfed work offline, and reminders are set right here. Signing out clears both.',
  },
  {
    icon: 'tray-arrow-down',
    title: 'Take it or erase it',
    text: 'Export everything from Settings at any time. Deleting your account erases your records and photos from our database right away.',
  },
];
