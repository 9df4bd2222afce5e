export { phoneEnd as default } from '../watch/airwaves';
