// prettier-ignore
export const HANDLE_ADJECTIVES = [
  'Agile', 'Alert', 'Alpine', 'Amber', 'Arctic', 'Astral', 'Atomic', 'Autumn', 'Azure', 'Blazing', 'Bold', 'Brave',
  'Breezy', 'Bright', 'Brisk', 'Bronze', 'Calm', 'Charged', 'Classic', 'Clever', 'Clutch', 'Coastal', 'Cobalt',
  'Cool', 'Copper', 'Coral', 'Cosmic', 'Crafty', 'Crimson', 'Crisp', 'Crystal', 'Dapper', 'Daring', 'Dashing',
  'Dazzling', 'Deft', 'Driven', 'Dynamic', 'Eager', 'Early', 'Electric', 'Elite', 'Emerald', 'Endless', 'Epic',
  'Fabled', 'Fearless', 'Fierce', 'Fiery', 'Flashy', 'Fleet', 'Fluent', 'Flying', 'Focused', 'Fresh', 'Frosty',
  'Galactic', 'Gallant', 'Gifted', 'Gleaming', 'Glowing', 'Golden', 'Grand', 'Granite', 'Gritty', 'Hardy', 'Heroic',
  'Honest', 'Humble', 'Icy', 'Indigo', 'Iron', 'Jade', 'Jazzy', 'Jolly', 'Keen', 'Kinetic', 'Lively', 'Lofty',
  'Loyal', 'Lucky', 'Lunar', 'Magnetic', 'Majestic', 'Marble', 'Mellow', 'Mighty', 'Mystic', 'Neon', 'Nifty',
  'Nimble', 'Noble', 'Northern', 'Orbital', 'Patient', 'Plucky', 'Poised', 'Polar', 'Polished', 'Precise', 'Prime',
  'Proud', 'Quick', 'Quiet', 'Radiant', 'Rapid', 'Ready', 'Regal', 'Restless', 'Retro', 'Rising', 'Roaring', 'Rocky',
  'Royal', 'Rugged', 'Savvy', 'Scarlet', 'Serene', 'Sharp', 'Shining', 'Silent', 'Silver', 'Sleek', 'Smooth',
  'Snappy', 'Soaring', 'Solar', 'Solid', 'Sonic', 'Sparkling', 'Speedy', 'Spirited', 'Steady', 'Stealthy', 'Stellar',
  'Stormy', 'Sturdy', 'Sunny', 'Super', 'Supreme', 'Swift', 'Tidal', 'Timely', 'Tireless', 'Tough', 'True', 'Turbo',
  'Unreal', 'Upbeat', 'Valiant', 'Vintage', 'Vivid', 'Wild', 'Wise', 'Witty', 'Zesty',
];

// prettier-ignore
export const HANDLE_NOUNS = [
  'Albatross', 'Anchor', 'Antelope', 'Anvil', 'Archer', 'Arrow', 'Artist', 'Aspen', 'Atlas', 'Aurora', 'Badger',
  'Barracuda', 'Beacon', 'Bison', 'Blaze', 'Blizzard', 'Bobcat', 'Bolt', 'Boulder', 'Breeze', 'Bronco', 'Buzzer',
  'Canyon', 'Captain', 'Cardinal', 'Caribou', 'Cedar', 'Champion', 'Cheetah', 'Cobra', 'Comet', 'Compass', 'Condor',
  'Coyote', 'Crane', 'Cricket', 'Cyclone', 'Dime', 'Dolphin', 'Dragon', 'Dynamo', 'Eagle', 'Eclipse', 'Elk', 'Ember',
  'Engine', 'Falcon', 'Finch', 'Firefly', 'Flame', 'Flash', 'Fox', 'Galaxy', 'Gazelle', 'Gecko', 'Geyser', 'Glacier',
  'Glider', 'Griffin', 'Grizzly', 'Hawk', 'Heron', 'Hornet', 'Husky', 'Ibex', 'Iguana', 'Impala', 'Jackal', 'Jaguar',
  'Jet', 'Kangaroo', 'Kestrel', 'Knight', 'Koala', 'Laser', 'Legend', 'Leopard', 'Lion', 'Lynx', 'Maestro', 'Mammoth',
  'Mantis', 'Maple', 'Marlin', 'Marten', 'Mesa', 'Meteor', 'Mongoose', 'Monsoon', 'Moose', 'Mustang', 'Narwhal',
  'Nebula', 'Nomad', 'Nova', 'Ocelot', 'Orbit', 'Orca', 'Osprey', 'Otter', 'Owl', 'Panther', 'Pelican', 'Penguin',
  'Phoenix', 'Photon', 'Pilot', 'Pioneer', 'Piston', 'Pivot', 'Prism', 'Puffin', 'Pulsar', 'Puma', 'Python', 'Quasar',
  'Ram', 'Ranger', 'Rapids', 'Raven', 'Rebound', 'Redwood', 'Rhino', 'Ridge', 'River', 'Robin', 'Rocket', 'Scorpion',
  'Scout', 'Seal', 'Sequoia', 'Shark', 'Shield', 'Shuttle', 'Spark', 'Sparrow', 'Stallion', 'Stingray', 'Summit',
  'Swan', 'Swish', 'Tempest', 'Thunder', 'Tiger', 'Titan', 'Tornado', 'Turbine', 'Typhoon', 'Vector', 'Vertex',
  'Viper', 'Volcano', 'Voyager', 'Wallaby', 'Walrus', 'Willow', 'Wizard', 'Wolf', 'Wolverine', 'Wombat',
];
