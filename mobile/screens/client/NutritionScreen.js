const NutritionScreen = () => null;

export default NutritionScreen;
