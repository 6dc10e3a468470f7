export { DishListScreen as default } from "@splitter/app/features/dish-list/screen";
