import NextPlanScreen from '../../screens/client/NextPlanScreen';

export default { client: { NextPlan: NextPlanScreen } };
