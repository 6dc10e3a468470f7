import { t } from "@lingui/core/macro";
import type { TextFieldName } from "./form-values";

export function labelOf(field: TextFieldName): string {
  switch (field) {
    case "buyer":
      return t`Buyer`;
    case "name":
      return t`Ingredient`;
    case "price":
      return t`Price paid`;
    case "percentOff":
      return t`Percent off`;
    case "bought":
      return t`Amount bought`;
    case "used":
      return t`Amount used`;
    case "unit":
      return t`Unit`;
  }
}
