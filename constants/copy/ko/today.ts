import type { todayCopy } from "@/constants/copy/en/today";

export const today: typeof todayCopy = {
  leftToday: "오늘 쓸 수 있는 돈",
  overToday: "오늘 한도를 넘었어요",
  limit: "오늘 한도",
  spent: "오늘 쓴 돈",
  hide: "금액 숨기기",
  show: "금액 보기",
  why: "왜 이 금액인가요?",
  tomorrow: (limit) => `내일 한도는 ${limit}이에요.`,
  tomorrowRises: (limit) => `오늘 더 안 쓰면 내일 한도가 ${limit}으로 늘어요.`,
  lastDay: "내일이 월급날이에요.",
  overdrawn: (amount) => `이번 기간 예산을 ${amount} 넘어서 더 쓸 돈이 없어요.`,
  savingsLeft: (left, goal) => `저축 ${goal} 중 ${left}이 남았어요.`,
  clockTitle: "휴대폰 날짜를 확인해 주세요",
  clockBody: (clock, start) =>
    `휴대폰 날짜는 ${clock}인데 이번 기간은 ${start}에 시작해요. 그때까지는 시작일을 오늘로 보여 줘요.`,
  barLabel: (spent, limit) => `${limit} 중 ${spent} 사용`,

  untilIncome: "월급날까지",
  thisPeriod: "기간 예산 초과",
  periodLeft: "이번 기간 남은 돈",
  afterGoal: (goal) => `저축 ${goal} 별도`,
  savingsDownTo: (left) => `남은 저축 ${left}`,
  noGoal: "저축 목표 없음",
  incomeArrived: "월급 들어왔어요",

  week: "이번 주 하루 한도",
  projectedKey: "매일 한도만큼 쓸 때의 예상",
  cutKey: "줄어든 만큼",
  weekCut: (amount) => `더 쓴 만큼 이번 주 남은 한도가 ${amount} 줄었어요.`,
  weekDayOutside: (day) => `${day}: 이번 기간이 아니에요`,
  weekDayAhead: (day, limit) => `${day}: 예상 한도 ${limit}`,
  weekDaySoFar: (day, spent, limit, over) =>
    `${day}: 한도 ${limit} 중 ${spent} 사용${over ? ", 한도 초과" : ""}`,

  categories: "카테고리",
  expenses: "오늘 내역",
  noExpenses: "아직 기록이 없어요.",
  moreExpenses: (count) => `외 ${count}건`,
  all: "전체",
  allExpenses: "전체 내역",

  terms: {
    startBalance: "시작 잔액",
    bills: "빼 둔 고정지출",
    spentBefore: "어제까지 쓴 돈",
    moneyLeft: "오늘 아침에 남은 돈",
    debt: "이번 주에 더 쓴 돈 (아래에서 빼요)",
    toShare: "남은 날에 나눌 돈",
    evenShare: (days, amount) =>
      days === 1
        ? `마지막 날이라 ${amount} 모두 오늘 몫이에요.`
        : `${amount}을 남은 ${days}일에 똑같이 나눠요.`,
    share: (days, weight, total, amount) =>
      `${amount}을 남은 ${days}일에 나눠요. 평일과 주말 비중의 합은 ${total}, 오늘 비중은 그중 ${weight}만큼이에요.`,
    weekLeft: "이번 주에 남은 돈",
    nothingToShare: "나눌 돈이 남아 있지 않아요.",
    base: "오늘 몫",
    cut: "이번 주에 더 써서 빼는 돈",
    shortfall: "남은 돈이 모자라서 빼는 돈",
    steady: "오늘 쓰는 돈은 오늘 한도를 바꾸지 않아요.",
  },
};
