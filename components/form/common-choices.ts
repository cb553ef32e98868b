import { CATEGORIES, METHODS } from "@/constants/categories";
import type { Copy } from "@/constants/copy";
import { categoryLook } from "@/constants/theme";
import type { Category, Method } from "@/types";

import type { Choice } from "./choice-chips";

export const categoryChoices = (
  idPrefix: string,
  copy: Copy
): Choice<Category>[] =>
  CATEGORIES.map((category) => ({
    value: category,
    title: copy.categories[category],
    icon: categoryLook[category].icon,
    iconColor: categoryLook[category].color,
    testID: `${idPrefix}-${category}`,
  }));

export const methodChoices = (idPrefix: string, copy: Copy): Choice<Method>[] =>
  METHODS.map((method) => ({
    value: method,
    title: copy.methods[method],
    testID: `${idPrefix}-${method}`,
  }));
