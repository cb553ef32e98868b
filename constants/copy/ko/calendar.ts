import type { calendarCopy } from "@/constants/copy/en/calendar";

export const calendar: typeof calendarCopy = {
  within: "한도 지킴",
  over: "한도 초과",
  noSpend: "무지출",
  bill: "고정지출",
  cellKey: "위는 그날 쓴 돈, 아래 회색은 그날 한도예요.",
  projectedLimit: "예상 한도",
  addFor: (date) => `${date}에 기록 추가`,
  difference: "차이",
  underBy: (amount) => `${amount} 남음`,
  noLimit: "한도 없음",
  outside: "이날은 기록이 없어요.",
};
