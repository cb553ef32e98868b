import type { Copy } from "@/constants/copy";

import type { PayWords } from "./formats";

export const setup = ({ payday }: PayWords): Copy["setup"] => ({
  replayTitle: "예산 코치",
  step: (number, count) => `${number}/${count}단계`,
  next: "다음",
  skip: "건너뛰기",
  keepShares: "지금 비율 그대로",
  start: "시작하기",

  welcome: "오늘 얼마까지 써도 될까요?",
  welcomeBody: `저축은 지키면서 ${payday}까지 쓸 돈을 하루 단위로 알려 드려요. 가입도 광고도 없고, 기록은 이 휴대폰에만 남아요.`,
  install: {
    first:
      "먼저 홈 화면에 설치해 주세요. 아이폰에서는 브라우저에 입력한 기록이 앱으로 옮겨지지 않아요.",
    how: "공유 또는 ⋮ 메뉴에서 ‘홈 화면에 추가’를 누르면 돼요.",
    now: "설치하기",
  },
  balanceTitle: "지금 얼마가 있나요?",
  balance: "현재 잔액",
  balanceHint: "통장과 현금을 저축까지 모두 더해 주세요.",
  billsTitle: "꼭 나가는 돈이 있나요?",
  otherBill: "그 밖에",
  usualBills: {
    rent: "월세",
    utilities: "공과금",
    phone: "통신비",
    insurance: "보험료",
    subscriptions: "구독료",
  },
  billsExceed: (by) =>
    `${payday} 전에 나갈 돈이 쓸 수 있는 돈보다 ${by} 많아요.`,
  cardTitle: "낼 카드값이 있나요?",
  cardAmount: "다음 카드값 (선택)",
  cardDate: "결제일",
  cardSince: "그 뒤로 더 쓴 카드 금액 (선택)",
  replayBalanceTitle: "이번 기간은 얼마로 시작했나요?",
  balanceOn: (date) => `${date} 잔액`,
  replayBalanceHint: "오늘 잔액이 아니에요. 기록한 지출은 이 금액에서 빠져요.",
  dateTitle: "돈이 언제 들어오나요?",
  incomeTitle: "얼마쯤 들어오나요?",
  income: "보통 받는 금액 (선택)",
  usualPay: "보통 받는 금액",
  incomeHint: `${payday} 입력란에 자동으로 넣어 드려요.`,
  goalTitle: "얼마를 저축할까요?",
  goalHint: "저축은 먼저 빼 두고 계산해요.",
  toSpend: `${payday}까지 쓸 돈`,

  questionsTitle: "평소 생활은 어떤가요?",
  questionsHint: "다섯 가지만 답하면 예산 비율을 추천해 드려요.",
  mealsOut: "일주일 외식 횟수",
  transport: "주로 다니는 방법",
  meetups: "일주일 모임 횟수",
  shopping: "쇼핑",
  culture: "취미와 문화생활",
  answers: {
    walk: "걸어서",
    public: "대중교통",
    car: "자가용",
    rare: "거의 안 함",
    sometimes: "가끔",
    often: "자주",
    monthly: "매달",
    weekly: "매주",
  },

  sharesTitle: "카테고리 비율 (%)",
  shareOf: (name) => `${name} 비율`,
  sharesTotal: "합계",
});
