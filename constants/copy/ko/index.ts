import type { Copy } from "@/constants/copy";
import { groupDigits } from "@/lib/format";

import { backup, csv } from "./backup";
import { bills, kept, match } from "./bills";
import { category } from "./categories";
import { expense, received } from "./expenses";
import { calendar, card, flow } from "./flow";
import { amounts, dates, type PayWords } from "./formats";
import { period, savings, schedule } from "./periods";
import { problems } from "./problems";
import { recovery } from "./recovery";
import { settings } from "./settings";
import { setup } from "./setup";
import { today } from "./today";

export const ko = (words: PayWords): Copy => ({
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
  cardBill: "카드값",
  keys: {
    thousand: "천",
    man: "만",
    plus: "더하기",
    split: "나누기",
    minus: "마이너스",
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
  savingsGoal: "저축",
  nextIncomeDate: `다음 ${words.payday}`,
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
  amounts,
  backup,
  bills: bills(words),
  calendar,
  card,
  category,
  csv,
  dates,
  expense,
  flow: flow(words),
  kept,
  match,
  period: period(words),
  problems,
  received: received(words),
  recovery,
  savings,
  schedule: schedule(words),
  settings: settings(words),
  setup: setup(words),
  today: today(words),
});
