import client from './legs/client.js';
import coach from './legs/coach.js';
import empty from './legs/empty.js';
import welcome from './legs/welcome.js';

/** Every screen and sheet. A leg is `{ name, as, stops }`: one person of cast.js on a phone of her own. */
export const LEGS = [...client, ...coach, ...empty, ...welcome];
