import type { ReactElement } from 'react';

import { TopicScreen } from '@/components/settings/TopicScreen';
import type { Topic } from '@/components/ui';

const PHOTO_SET_CREDITS = [
  'Nutrition5k, by Thames and others, 2021 (CC BY 4.0).',
  'FoodSeg103, by Wu and others, 2021 (Apache 2.0 as released). Its photos come from Recipe1M, whose terms we haven’t seen.',
  'Dish photos by many authors (CC BY, CC BY-SA and Unlicense).',
  'Home cooking from publicdomainrecipes.com (public domain).',
  'Photos without food by Flickr photographers, directly and through Open Images and COCO (CC BY or similar).',
];

const CREDITS: Topic[] = [
  {
    icon: 'food-apple-outline',
    title: 'Nutrition numbers',
    text: 'USDA National Nutrient Database for Standard Reference, Release 28 (public domain).',
  },
  { icon: 'image-multiple-outline', title: 'Photos that taught the scanner', text: PHOTO_SET_CREDITS.join('\n\n') },
  {
    icon: 'line-scan',
    title: 'Image recognition',
    text: 'Built on the MobileNetV2 network from the NSFWJS project by Gant Laborde (MIT License).',
  },
  { icon: 'human', title: 'Body map', text: 'The outline comes from react-native-body-highlighter (MIT License).' },
  {
    icon: 'format-font',
    title: 'Fonts',
    text: 'Barlow Condensed by the Barlow Project Authors and Inter by the Inter Project Authors (SIL Open Font License 1.1).',
  },
  { icon: 'shape-outline', title: 'Icons', text: 'Material Design Icons by Pictogrammers (Apache 2.0).' },
];

export default function CreditsRoute(): ReactElement {
  return (
    <TopicScreen
      title="Data credits"
      heading="Thanks for the assists"
      summary="Hoopfed is built on open data and open work. None of these sources endorses it."
      topics={CREDITS}
    />
  );
}
