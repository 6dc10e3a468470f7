export { HistoryScreen as default } from "@splitter/app/features/history/screen";
