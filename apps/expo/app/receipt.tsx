export { ReceiptScreen as default } from "@splitter/app/features/receipt/screen";
