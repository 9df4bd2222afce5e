import { notFound } from '../../refusals.js';

const coachesOnly = async app => {
    app.addHook('preParsing', async ({ user }) => {
        if (user.role !== 'coach') {
            throw notFound();
        }
    });
};

export default coachesOnly;
