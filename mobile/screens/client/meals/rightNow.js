import moment from 'moment';

const rightNow = () => ({ date: moment().format('YYYY-MM-DD'), time: moment().format('HH:mm') });

export default rightNow;
