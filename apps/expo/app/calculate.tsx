export { CalculationSetupScreen as default } from "@splitter/app/features/calculation-setup/screen";
