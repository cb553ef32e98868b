import type { matchCopy } from "@/constants/copy/en/match";

export const match: typeof matchCopy = {
  title: "잔액 맞추기",
  byBalance: "통장 잔액으로",
  byTotal: "빠진 합계로",
  balanceTitle: "지금 얼마가 있나요?",
  totalTitle: "기록 못 한 지출이 얼마인가요?",
  labels: {
    have: "통장 잔액과 현금",
    elsewhere: "따로 둔 저축",
    unpaid: "아직 안 나간 돈",
    unrecorded: "기록 못 한 지출",
  },
  haveHint: "은행 앱에 보이는 잔액에 현금을 더해 주세요.",
  elsewhereHint: "이 앱의 저축 목표 중 위 잔액에 넣지 않은 돈만 적어 주세요.",
  unpaidHint:
    "아직 결제되지 않은 카드값과, 날짜가 지났는데 안 빠져나간 고정지출이에요.",
  unrecordedHint:
    "어림잡은 합계면 돼요. 하루 한도가 아니라 기간 전체에서 빠져요.",
  estimate: (amount) =>
    `기록으로 보면 남은 카드값은 ${amount}쯤이에요. 카드 앱에서 확인해 주세요.`,
  leaveOut: "이건 넣지 마세요",
  leaveOutHint:
    "내일 이후에 나갈 돈은 앱이 따로 계산해요. 남은 할부도 마찬가지예요.",
  oneByOne: "하나씩 적고 싶다면 달력에서 날짜를 골라 추가해 주세요.",

  less: (amount) => `실제 돈이 기록보다 ${amount} 적어요.`,
  more: (amount) => `실제 돈이 기록보다 ${amount} 많아요.`,
  agrees: "기록과 잔액이 딱 맞아요.",
  corrected: "잔액을 맞추고 한도에 반영했어요.",
  mayBeCovered: "그 뒤에 잔액을 맞추면서 이미 반영됐을 수 있어요.",
  again: "다시 맞추기",

  quietTitle: "빠진 기록이 있나요?",
  quietSince: (date) =>
    `${date}부터 어제까지 지출 기록이 없어요. 쓴 돈이 있다면 오늘 한도가 실제보다 높아요.`,
  catchUp: "밀린 기록 맞추기",
  spentNothing: "안 썼어요",
};
