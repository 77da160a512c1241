/** Event form values for the day of TEST_START_TIME. With `isWeekly` they give three games. */
export const EVENING_GAME_FORM = {
  type: 'game',
  date: '2027-01-13',
  time: '19:00',
  opponent: 'Northside',
  title: '',
  location: '',
  isWeekly: false,
  repeatDayIndexes: [2],
  repeatUntil: '2027-01-27',
};
