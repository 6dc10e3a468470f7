export { ResultScreen as default } from "@splitter/app/features/result/screen";
