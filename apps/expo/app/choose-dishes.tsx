export { AllDishesScreen as default } from "@splitter/app/features/calculation-setup/all-dishes-screen";
