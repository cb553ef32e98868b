import type { commonCopy } from "@/constants/copy/en/common";
import { groupDigits } from "@/lib/format/digits";

export const common: typeof commonCopy = {
  language: "ko",
  appName: "월급날 가계부",
  tabs: { Today: "오늘", Calendar: "달력", Flow: "흐름" },
  categories: {
    food: "식비",
    living: "생활",
    transport: "교통",
    shopping: "쇼핑",
    culture: "문화",
    other: "기타",
  },
  methods: { check: "체크카드", credit: "신용카드", cash: "현금" },
  receiptKinds: {
    income: "수입",
    refund: "돌려받은 돈",
    correction: "잔액 조정",
  },
  extras: {
    income: "추가 수입",
    earlierRefunds: "예전 지출에서 돌려받은 돈",
    corrections: "잔액 조정",
  },

  ok: "확인",
  back: "뒤로",
  close: "닫기",
  cancel: "취소",
  save: "저장",
  retry: "다시 시도",
  loading: "불러오는 중",
  noAmount: "—",
  limit: "한도",
  spent: "쓴 돈",
  left: "남음",
  savingsGoal: "저축 목표",
  nextIncomeDate: "다음 월급날",
  daysWithinLimit: "한도를 지킨 날",
  noSpendDays: "무지출한 날",

  days: (count) => `${groupDigits(count)}일`,
  daysAway: (date, count) => `${date}, ${count}일 뒤`,
  outOf: (part, whole) => `${whole}일 중 ${part}일`,
  percent: (percent) => `${percent}%`,
  showMore: (count) => `더 보기 (${groupDigits(count)})`,
  less: (label) => `${label} 줄이기`,
  more: (label) => `${label} 늘리기`,
  typeToConfirm: (word) => `계속하려면 입력해 주세요: ${word}`,

  previousMonth: "이전 달",
  nextMonth: "다음 달",
  previousYear: "이전 해",
  nextYear: "다음 해",
  chooseMonth: (month) => `${month}. 다른 달 고르기`,

  discard: {
    title: "저장하지 않고 나갈까요?",
    body: "입력한 내용이 사라져요.",
    yes: "나가기",
    isDestructive: true,
  },
};
