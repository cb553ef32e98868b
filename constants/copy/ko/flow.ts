import type { cardCopy, flowCopy } from "@/constants/copy/en/flow";

export const flow: typeof flowCopy = {
  balance: "월급날까지의 잔액",
  actual: "실제",
  projected: "예상",
  chartSummary: (now, end, date) =>
    `지금 잔액은 저축 포함 ${now}이에요. 한도를 지키면 ${date}에 ${end}이 남아요.`,
  chartLabel: (start, date, goal) =>
    `잔액 그래프. ${date} ${start}에서 시작하고, 저축 목표는 ${goal}이에요.`,

  summary: "월별 요약",
  soFar: (month) => `${month} (오늘까지)`,
  income: "수입",
  saved: "모은 돈",
  pay: "월급",
  savedSoFar: "이달에 모은 돈",
  beforePay: "수입 전까지의 증감",
  savedShare: (percent) =>
    percent === 0 ? "수입의 1%가 안 돼요." : `수입의 ${percent}%예요.`,

  notes: {
    payToCome: (amount, date) =>
      `이달에는 아직 월급 기록이 없어요. ${date}에 ${amount ? `${amount}쯤 ` : ""}들어올 예정이에요.`,
    noIncome: "이달에는 수입 기록이 없어요. 가지고 있던 돈에서 썼어요.",
    severalPays: (count, days) =>
      `월급이 ${count}번(${days}) 들어온 달이라 평소보다 넉넉해 보여요.`,
    partial: (date) =>
      `${date}부터 기록해서 한 달 전체가 아니에요. 시작 잔액은 수입이 아니에요.`,
    upcoming: "아직 오지 않은 달이에요. 미리 넣어 둔 고정지출만 보여요.",
  },

  byCategory: "카테고리별 지출",
  showMore: "더 보기",
  showLess: "접기",
  empty: "이달에는 쓴 돈이 없어요.",
  emptySoFar: "이달에는 아직 쓴 돈이 없어요.",
  donutLabel: "카테고리별 지출 그래프. 금액은 옆 목록에 있어요.",

  change: "지난달과 비교",
  compared: (current, previous) =>
    `${current} 지출을 ${previous}과 비교했어요.`,
  comparedPartly: (date) => `${date}부터 기록해서 지난달은 일부만 있어요.`,
  changeTotal: "합계",
  unchanged: "그대로",

  trend: "월별 추이",
  trendRange: "보여 줄 기간",
  trendLength: (months) => `${months}개월`,
  trendLengthLabel: (months) => `${months}개월`,
  trendMonth: (month, income, spent) =>
    `${month}: 수입 ${income}, 지출 ${spent}`,

  habits: "하루하루",
  dayToDay: "일상 지출",
  dailyAverage: "하루 평균 (고정지출 제외)",

  periods: "이달에 걸친 기간",
};

export const card: typeof cardCopy = {
  expected: "예상 카드값",
  periodTotal: "이번 기간에 신용카드로 쓴 돈",
  last: (amount) => `지난 기간 ${amount}`,
  notNewExpense:
    "카드는 쓴 날에 계산해요. 카드값이 빠져나갈 때 또 기록하지 마세요.",
  methods: "이번 기간 결제 수단별",

  due: (date) => `${date} 결제`,
  covers: (range) => `${range} 사용분`,
  stillOpen: (range) => `${range} 사용분 중 오늘까지`,
  partial: (date) => `${date}부터 기록해서 실제 카드값은 더 많을 수 있어요.`,

  set: "카드 결제일 설정",
  change: "카드 결제일 바꾸기",
  title: "카드 결제일",
  closingDay: "이용 마감일",
  paymentDay: "결제일",
  hint: "말일은 31로 적어 주세요. 지난달 사용분을 14일에 내는 경우가 가장 많아요.",
  example: (range, due) => `${range}에 쓴 돈은 ${due}에 결제돼요.`,
  forget: "결제일 설정 지우기",
};
