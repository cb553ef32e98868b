import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";
import { categoryLook } from "@/constants/theme";
import type { Category } from "@/types";

interface CategoryIconProps {
  category: Category;
}

export function CategoryIcon({ category }: CategoryIconProps): ReactElement {
  const { icon, color } = categoryLook[category];
  return <Icon name={icon} color={color} size={18} />;
}
