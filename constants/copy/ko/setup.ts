import type { setupCopy } from "@/constants/copy/en/setup";

export const setup: typeof setupCopy = {
  replayTitle: "예산 코치",
  step: (number, count) => `${number}/${count}단계`,
  next: "다음",
  skip: "건너뛰기",
  keepShares: "지금 비율 그대로",
  start: "시작하기",

  welcome: "오늘 얼마까지 써도 될까요?",
  welcomeBody:
    "저축은 지키면서 월급날까지 쓸 돈을 하루 단위로 알려 드려요. 가입도 광고도 없고, 기록은 이 휴대폰에만 남아요.",

  balanceTitle: "지금 얼마가 있나요?",
  balance: "현재 잔액",
  balanceHint:
    "저축까지 합쳐서 월급날까지 가진 돈 전부예요. 아직 안 낸 카드값은 나중에 체크카드 고정지출로 넣어 주세요.",
  replayBalanceTitle: "이번 기간은 얼마로 시작했나요?",
  balanceOn: (date) => `${date} 잔액`,
  replayBalanceHint:
    "오늘 잔액이 아니에요. 기록한 지출은 이 금액에서 빠져요. 쓸 돈이 남는 만큼까지만 낮출 수 있어요.",

  dateTitle: "월급날이 언제인가요?",
  dateHint: "오늘부터 그 전날까지가 한 기간이에요.",

  incomeTitle: "얼마쯤 들어오나요?",
  income: "예상 월급 (선택)",
  incomeHint:
    "월급날에 미리 채워 둘 금액이에요. 들어오기 전에는 계산에 넣지 않아요.",

  goalTitle: "얼마를 모을까요?",
  goalHint: "저축은 먼저 빼 두고 하루 한도에 넣지 않아요. 비워 둬도 돼요.",
  toSpend: "월급날까지 쓸 돈",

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
};
