export { DishEditScreen as default } from "@splitter/app/features/dish-edit/screen";
