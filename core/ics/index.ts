export { readCalendar } from './read-calendar';
export { splitCalendar } from './split-calendar';
export { writeCalendar } from './write-calendar';
