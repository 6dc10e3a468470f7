export { PaymentsScreen as default } from "@splitter/app/features/payments/screen";
