import { catalogueFor } from "@/constants/copy";

export const catalogues = {
  en: catalogueFor("en", "monthly"),
  ko: catalogueFor("ko", "monthly"),
};
