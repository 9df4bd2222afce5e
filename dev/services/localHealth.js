import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import moment from 'moment-timezone';

import { SAMPLE_PROVIDERS, sampleRecords } from './sampleHealth';

const ACCESS_DAYS = 30;
const DENIED = 'denied';

// By provider: when its access runs out, or DENIED. One that sample data linked has neither, and can be read.
const access = createAsyncStorage('local-health');

const refusal = code => Object.assign(new Error(`Health access is ${code}.`), { code });

/** A HealthSource of made-up devices. `confirm` stands in for the system's permission sheet. */
export const createLocalHealth = ({ confirm }) => ({
    listProviders: async () => SAMPLE_PROVIDERS,

    connect: async provider => {
        const isGranted = await confirm({
            title: `Allow Damson to read from ${provider}?`,
            message: 'You can disconnect it at any time.',
            confirmLabel: 'Allow',
            cancelLabel: 'Don’t allow',
        });
        await access.setItem(provider, isGranted ? moment().add(ACCESS_DAYS, 'days').toISOString() : DENIED);
        return isGranted;
    },

    disconnect: provider => access.setItem(provider, DENIED),

    read: async (provider, { from }) => {
        const until = await access.getItem(provider);
        if (until === DENIED) {
            throw refusal('denied');
        }
        if (until && moment().isAfter(until)) {
            throw refusal('expired');
        }
        return sampleRecords(provider, { from, now: Date.now(), timeZone: moment.tz.guess(true) });
    },
});
