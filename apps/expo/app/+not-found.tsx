export { NotFoundScreen as default } from "@splitter/app/features/not-found/screen";
