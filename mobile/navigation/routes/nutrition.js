import MealEntryScreen from '../../screens/client/meals/MealEntryScreen';
import ClientMealScreen from '../../screens/common/nutrition/ClientMealScreen';
import ClientNutritionScreen from '../../screens/common/nutrition/ClientNutritionScreen';
import NutritionTargetScreen from '../../screens/common/nutrition/NutritionTargetScreen';
import NutritionWeekScreen from '../../screens/common/nutrition/NutritionWeekScreen';

export default {
    client: { MealEntry: MealEntryScreen },
    coach: { ClientNutrition: ClientNutritionScreen, ClientMeal: ClientMealScreen },
    both: { NutritionTarget: NutritionTargetScreen, NutritionWeek: NutritionWeekScreen },
};
