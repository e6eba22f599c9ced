export { readCalendar } from './read-calendar';
