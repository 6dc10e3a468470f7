export { DishDetailScreen as default } from "@splitter/app/features/dish-detail/screen";
