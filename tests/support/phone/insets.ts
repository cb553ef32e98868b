import { create } from "zustand";

export const usePhoneInsets = create(() => ({
  top: 47,
  bottom: 34,
  left: 0,
  right: 0,
}));
