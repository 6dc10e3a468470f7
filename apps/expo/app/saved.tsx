export { SavedResultScreen as default } from "@splitter/app/features/result/saved-screen";
