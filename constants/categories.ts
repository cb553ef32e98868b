/** In this order everywhere; it also breaks ties when shares are rounded. */
export const CATEGORIES = [
  "food",
  "living",
  "transport",
  "shopping",
  "culture",
  "other",
] as const;

export const METHODS = ["check", "credit", "cash"] as const;

export const TRANSPORT_ANSWERS = ["walk", "public", "car"] as const;
export const SHOPPING_ANSWERS = ["rare", "sometimes", "often"] as const;
export const CULTURE_ANSWERS = ["rare", "monthly", "weekly"] as const;

export const RHYTHMS = ["monthly", "weekly", "fortnightly", "varies"] as const;
export const LANGUAGES = ["ko", "en"] as const;

export const THEMES = ["dark", "light", "phone"] as const;
