// One import each: the library's index would bundle every icon it has.
export { default as CalendarIcon } from "lucide-react-native/icons/calendar";
export { default as CheckIcon } from "lucide-react-native/icons/check";
export { default as ChevronDownIcon } from "lucide-react-native/icons/chevron-down";
export { default as BackIcon } from "lucide-react-native/icons/chevron-left";
export { default as ChevronUpIcon } from "lucide-react-native/icons/chevron-up";
export { default as AlertIcon } from "lucide-react-native/icons/circle-alert";
export { default as PotIcon } from "lucide-react-native/icons/cooking-pot";
export { default as CopyIcon } from "lucide-react-native/icons/copy";
export { default as MinusIcon } from "lucide-react-native/icons/minus";
export { default as PencilIcon } from "lucide-react-native/icons/pencil";
export { default as PlusIcon } from "lucide-react-native/icons/plus";
export { default as ReceiptIcon } from "lucide-react-native/icons/receipt-japanese-yen";
export { default as HistoryIcon } from "lucide-react-native/icons/rotate-ccw-clock";
export { default as ShareIcon } from "lucide-react-native/icons/share-2";
export { default as TrashIcon } from "lucide-react-native/icons/trash";
export { default as PeopleIcon } from "lucide-react-native/icons/users";
export { default as CloseIcon } from "lucide-react-native/icons/x";
