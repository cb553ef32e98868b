import type { Copy } from "@/constants/copy";

import type { PayWords } from "./formats";

export const bills = ({ payday }: PayWords): Copy["bills"] => ({
  title: "고정지출",
  oneOff: "예정 지출",
  add: "고정지출 추가",
  setupHint:
    "월세, 통신비, 보험료, 구독료를 한 번만 넣어 두면 하루 한도에서 미리 빼 둬요.",
  remove: (name) => `${name} 빼기`,

  howOften: "반복",
  repeats: {
    once: "한 번만",
    monthly: "매달",
    quarterly: "3개월마다",
    yearly: "매년",
    instalments: "할부",
  },
  total: "할부 총액",
  months: "할부 개월",
  firstDate: "처음 나가는 날",
  boughtOn: "구매한 날",
  hasStopped: "반복 끝남",
  whichPayment: "나가는 날",
  partOf: (number, count, total) =>
    `총 ${total}, ${count}개월 중 ${number}회차`,
  nextDates: (alone, all) => `이번 것만: ${alone}\n이번 것부터 모두: ${all}`,
  every: { 1: "매달", 3: "3개월마다", 12: "매년" },
  instalment: (number, count) => `할부 ${number}/${count}회`,

  none: "아직 고정지출이 없어요",
  monthlyTotal: "매달 나가는 돈",
  sections: {
    toCome: `${payday} 전에 나갈 돈`,
    paid: "이미 나간 돈",
    waiting: `${payday} 이후에 나갈 돈`,
  },
  next: (name, amount, date) => `${date}에 ${name} ${amount}`,
  allPaid: "이번 기간에는 모두 나갔어요",
  addHint: "월세처럼 매달 나가는 돈을 넣어 보세요",
  editWhich: "어디까지 바꿀까요?",
  deleteWhich: "어디까지 삭제할까요?",
  onlyThis: "이번 것만",
  thisAndLater: "이번 것부터 모두",
  stop: "반복 끝내기",
  stopTitle: "반복을 끝낼까요?",
  stopBody: (from) => `${from}부터는 나가지 않아요. 그 전 기록은 남아요.`,
  stopInstalments: "남은 할부는 어떻게 됐나요?",
  stopInstalmentsBody:
    "한꺼번에 갚았다면 남은 금액을 오늘 고정지출로 기록해요.",
  paidOff: "한꺼번에 갚았어요",
  cancelled: "환불받았어요",
  stopped: "반복을 끝냈어요.",
});

export const match: Copy["match"] = {
  title: "잔액 맞추기",
  byBalance: "잔액 입력",
  byTotal: "빠뜨린 금액 입력",
  balanceTitle: "지금 얼마가 있나요?",
  totalTitle: "기록 못 한 지출이 얼마인가요?",
  labels: {
    have: "통장 잔액과 현금",
    elsewhere: "따로 둔 저축",
    unpaid: "아직 안 나간 돈",
    amount: "기록 못 한 지출",
  },
  haveHint: "은행 앱에 보이는 잔액에 현금을 더해 주세요.",
  elsewhereHint: "위 잔액에 넣지 않은 저축만 적어 주세요.",
  unpaidHint:
    "카드 앱의 결제 예정 금액에, 날짜가 지났는데 안 나간 고정지출을 더해 주세요.",
  unrecordedHint: "대략 적어도 괜찮아요.",
  leaveOut: "이건 넣지 마세요",
  leaveOutHint:
    "남은 할부와 함께 앱이 따로 계산해요. 이미 빠져나간 것은 켜 주세요.",
  less: (amount) => `실제 돈이 기록보다 ${amount} 적어요.`,
  more: (amount) => `실제 돈이 기록보다 ${amount} 많아요.`,
  agrees: "기록과 잔액이 딱 맞아요.",
  corrected: "잔액을 맞췄어요.",
  holdsIt: "잔액을 맞출 때 이미 반영된 돈이에요",
};

const andOthers = (count: number) => (count > 0 ? ` 외 ${count}건` : "");

export const kept: Copy["kept"] = {
  forBill: (name, date, others) =>
    `${date} ${name}${andOthers(others)} 몫으로 남겨 뒀어요`,
  term: (name, date, others) => `${date} ${name}${andOthers(others)} 몫`,
  soFar: (amount) => `${amount} 준비됨`,
  unmet: (name, date, by) => `${date} ${name} 낼 돈이 ${by} 모자라요.`,
  unmetWhileLate: (name, date, by) =>
    `입금이 늦어져서 ${date} ${name} 낼 돈이 ${by} 모자라요.`,
  lowUntil: (date) => `${date}까지는 한도가 낮아요.`,
  askPay: (name) => `보통 받는 금액 (${name} 낼 돈을 미리 모아요)`,
  noteTitle: "하루 한도가 줄었어요",
  note: (hasSavings) =>
    `이제 앞으로 나갈 돈을 미리 남겨 둬요.${hasSavings ? " 그 돈을 저축에 넣어 두셨다면 저축을 줄여 주세요." : ""}`,
  lowerSavings: "저축 줄이기",
  gotIt: "확인했어요",
};
