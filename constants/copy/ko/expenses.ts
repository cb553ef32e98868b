import type { Copy } from "@/constants/copy";
import { groupDigits } from "@/lib/format";

import type { PayWords } from "./formats";

const on = (date?: string) => (date ? `${date} ` : "");

export const expense: Copy["expense"] = {
  add: "지출 추가",
  newEntry: "기록하기",
  edit: "기록 수정",
  type: "구분",
  types: { spent: "지출", bill: "고정·예정", received: "받은 돈" },
  billAhead: "내일 이후 날짜는 예정 지출로 저장돼요.",
  amount: "금액",
  category: "카테고리",
  method: "결제 수단",
  details: "날짜와 메모",
  date: "날짜",
  memo: "메모 (선택)",
  spread: "남은 날에 나눠 빼기",
  effect: {
    waits: (date) => `${date}에 나갈 돈이라 지금 한도는 그대로예요.`,
    matched: (date) =>
      `${date}에 맞춘 잔액에 이미 들어 있어서 남은 돈은 그대로예요.`,
    leftToday: (left) => `오늘 쓸 돈이 ${left} 남아요.`,
    overToday: (by) => `오늘 한도를 ${by} 넘어요.`,
    furtherOver: (by) => `오늘 한도를 ${by} 더 넘어요.`,
    weekDrop: (drop) => `이번 주 남은 한도가 ${drop} 줄어요.`,
    laterDrop: (drop) => `다음 주부터의 한도가 ${drop} 줄어요.`,
    newLimit: (from, to) => `오늘 한도가 ${from}에서 ${to}으로 바뀌어요.`,
    periodLeft: (left) => `${left}이 남아요.`,
    overdrawn: (by) => `남은 돈보다 ${by} 많아요.`,
  },

  recorded: {
    spent: (amount, date) => `${on(date)}지출 ${amount}을 기록했어요.`,
    bill: (amount, date) => `${on(date)}나갈 돈 ${amount}을 기록했어요.`,
    received: (amount, date) => `${on(date)}받은 돈 ${amount}을 기록했어요.`,
  },
  changed: (amount, date) => `${on(date)}${amount} 기록을 수정했어요.`,
  categoryOver: (name, by) => `${name} 예산을 ${by} 넘었어요.`,
  delete: "삭제",
  deleted: "삭제했어요",
  deleteTitle: "이 기록을 삭제할까요?",
  deleteBody: (amount, date) => `${date} ${amount} 기록이 지워져요.`,

  listTitle: "내역",
  search: "검색",
  clearSearch: "검색어 지우기",
  notFound: "지난 기간까지 찾아봤지만 없어요",
  allCategories: "전체",
  allMethods: "모든 수단",
  total: (filters, isSearch) =>
    `${filters} ${isSearch ? "검색된 " : ""}지출 합계`.trim(),
  empty: "아직 지출이 없어요",
  noMatch: "조건에 맞는 지출이 없어요",
  hidden: (count) => `조건에 가려진 결과가 ${groupDigits(count)}건 더 있어요.`,
  clearFilters: "조건 지우기",
  closed: "마감된 기간",
};

export const received = ({ pay }: PayWords): Copy["received"] => ({
  kind: "어떤 돈인가요?",
  hints: {
    income: "용돈이나 부수입이에요.",
    refund: "환불이나 정산으로 받은 돈이에요.",
  },
  forWhat: "어느 지출인가요?",
  earlier: "예전 지출",
  toCard: "신용카드 결제가 취소됐어요",
  toCardShort: "카드 취소",
  forExpense: (name) => `원래 지출: ${name}`,
  origins: {
    income: `${pay} 외`,
    refund: "예전 지출",
    correction: "잔액 맞추기로 기록",
  },
  price: (amount) => `결제 금액 ${amount}`,
  paidBackSoFar: (amount) =>
    `이 중 ${amount}을 돌려받았어요. 삭제하면 그 기록도 함께 지워져요.`,
});
