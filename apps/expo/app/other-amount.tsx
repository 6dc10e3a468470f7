export { OtherAmountScreen as default } from "@splitter/app/features/payments/other-amount-screen";
