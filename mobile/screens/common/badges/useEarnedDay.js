import { dayIn } from '@damson/domain/dates';

import { formatDate } from '../../../src/i18n/dates';
import { useClient } from '../../../src/queries/roster';

/** '7 Jan 2027', by her own calendar. */
const useEarnedDay = ({ clientId, earnedAt }) =>
    formatDate(dayIn(useClient(clientId)?.timeZone ?? 'UTC', earnedAt), 'withYear');

export default useEarnedDay;
