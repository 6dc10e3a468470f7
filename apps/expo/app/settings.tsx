export { SettingsScreen as default } from "@splitter/app/features/settings/screen";
