export { IngredientEditScreen as default } from "@splitter/app/features/ingredient-edit/screen";
