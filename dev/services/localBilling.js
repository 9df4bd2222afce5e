import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import moment from 'moment';

const PLANS = [
    { id: 'yearly', name: 'Yearly', price: '£79.99 a year', months: 12 },
    { id: 'monthly', name: 'Monthly', price: '£9.99 a month', months: 1 },
];

const storage = createAsyncStorage('local-billing');

const getStatus = async () => ({
    plans: PLANS,
    planId: null,
    renewsAt: null,
    ...JSON.parse(await storage.getItem('purchase')),
});

/** A BillingService that charges nobody and remembers the purchase on this device. */
const localBilling = {
    getStatus,
    restore: getStatus,
    purchase: async planId => {
        const renewsAt = moment().add(PLANS.find(plan => plan.id === planId).months, 'months');
        await storage.setItem('purchase', JSON.stringify({ planId, renewsAt }));
        return getStatus();
    },
};

export default localBilling;
