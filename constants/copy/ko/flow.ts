import type { Copy } from "@/constants/copy";

import type { PayWords } from "./formats";

export const flow = ({ pay, payday }: PayWords): Copy["flow"] => ({
  balance: `${payday}까지의 잔액`,
  chartSummary: (isOnCard, now, end, date) =>
    `${isOnCard ? "카드로 쓴 돈을 빼면 " : ""}저축 포함 ${now}이 있어요. 한도를 지키면 ${date}에 ${end}이 남아요.`,
  billsToCome: "앞으로 나갈 돈",
  overdue: (date, left) =>
    `${date}에 들어올 돈을 아직 입력하지 않았어요. 남은 돈은 ${left}이에요.`,
  ranOut: (date, left) => `${date}까지 쓰기로 한 돈이 ${left} 남았어요.`,
  chartLabel: (start, date, goal) =>
    `잔액 그래프. ${date} ${start}에서 시작하고, 저축 목표는 ${goal}이에요.`,

  soFar: (month) => `${month} (오늘까지)`,
  income: "수입",
  saved: "저축한 돈",
  pay: `${pay}`,
  leftSoFar: "지금까지 남은 돈",
  beforePay: `${pay} 전까지 쓴 돈`,
  savedShare: (percent) =>
    percent === 0 ? "수입의 1%가 안 돼요." : `수입의 ${percent}%예요.`,

  notes: {
    payToCome: (amount, date) =>
      `이달에는 아직 ${pay} 기록이 없어요. ${date}에 ${amount ? `${amount}쯤 ` : ""}들어올 예정이에요.`,
    noIncome: "이달에는 수입 기록이 없어요.",
    payOverdue: (date) => `${date}에 들어올 돈이 늦어지고 있어요.`,
    severalPays: (count, days) =>
      `${pay}이 ${count}번(${days}) 들어온 달이라 평소보다 넉넉해 보여요.`,
    partial: (date) => `${date}부터 기록했어요.`,
    upcoming: "아직 오지 않은 달이에요. 미리 넣어 둔 고정지출만 보여요.",
  },

  views: { balance: "잔액", months: "월별" },
  includeBills: "고정지출 포함해서 보기",
  inAndOut: "들어오고 나간 돈",
  headline: {
    alone: (amount) => `일상 지출로 ${amount}을 썼어요.`,
    compared(sign, amount, isOver) {
      const then = isOver ? "전달" : "지난달 이맘때";
      return sign === 0
        ? `${then}만큼 썼어요.`
        : `${then}보다 ${amount} ${sign > 0 ? "더" : "덜"} 썼어요.`;
    },
  },
  empty: "일상 지출이 없어요.",
  donutLabel: "카테고리별 지출 그래프. 금액은 옆 목록에 있어요.",

  change: "지난달과 비교",
  compared: (current, previous) =>
    `${current} 지출을 ${previous}과 비교했어요.`,
  comparedPartly: (date) => `${date}부터 기록해서 지난달은 일부만 있어요.`,
  changeTotal: "합계",
  unchanged: "그대로",

  trend: "월별 추이",
  trendLength: (months) => `${months}개월`,
  trendMonth: (month, income, spent) =>
    `${month}: 수입 ${income}, 지출 ${spent}`,

  habits: "하루하루",
  dayToDay: "일상 지출",
  dailyAverage: "하루 평균",
  periods: "결산",
});

export const card: Copy["card"] = {
  expected: "예상 카드값",
  last: (amount) => `지난 기간 ${amount}`,
  methods: "이번 기간 결제 수단별",

  due: (date) => `${date} 결제`,
  fromBefore: (date) => `${date} 결제 (시작 전 사용분)`,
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

export const calendar: Copy["calendar"] = {
  within: "한도 지킴",
  over: "한도 초과",
  noSpend: "무지출",
  bill: "고정지출",
  projectedLimit: "예상 한도",
  addFor: (date) => `${date}에 기록 추가`,
  difference: "차이",
  underBy: (amount) => `${amount} 남음`,
  noLimit: "한도 없음",
  outside: "이날은 기록이 없어요.",
  holidays: {
    newYear: "신정",
    seollal: "설날",
    independence: "삼일절",
    labour: "노동절",
    children: "어린이날",
    buddha: "부처님 오신 날",
    memorial: "현충일",
    constitution: "제헌절",
    liberation: "광복절",
    chuseok: "추석",
    foundation: "개천절",
    hangul: "한글날",
    christmas: "성탄절",
    substitute: "대체공휴일",
  },
};
