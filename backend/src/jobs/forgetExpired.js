import { forgetOldAttempts } from '../services/attempts.js';
import { forgetExpiredCodes } from '../services/mailedCodes.js';
import { forgetExpiredSignIns } from '../services/signIns.js';

/** Codes and attempts hold addresses, also of people who never made an account. */
export const forgetExpired = async app => {
    await forgetExpiredCodes(app);
    await forgetOldAttempts(app);
    await forgetExpiredSignIns(app);
};
