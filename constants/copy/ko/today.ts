import type { Copy } from "@/constants/copy";

import type { PayWords } from "./formats";

export const today = ({ pay, payday }: PayWords): Copy["today"] => ({
  leftToday: "오늘 쓸 수 있는 돈",
  limit: "오늘 한도",
  hide: "금액 숨기기",
  show: "금액 보기",
  why: "왜 이 금액인가요?",
  tomorrow: (limit) => `내일 한도는 ${limit}이에요.`,
  tomorrowRises: (limit) => `더 안 쓰면 내일은 ${limit}으로 늘어요.`,
  overdrawn: "나갈 돈이 가진 돈보다 많아요.",
  fromSavings: (left) => `모자란 돈은 저축에서 빠져요. 남은 저축 ${left}`,
  clockTitle: "휴대폰 날짜를 확인해 주세요",
  clockBody: (clock, start) =>
    `휴대폰 날짜는 ${clock}인데 이번 기간은 ${start}에 시작해요. 그때까지는 시작일을 오늘로 보여 줘요.`,
  periodLeft: "남은 돈",
  leftBesidesSavings: "남은 돈 (저축 제외)",
  untilPayday: (date) => `${date} ${payday}까지`,
  lastsUntil: (date) => `${date}까지`,
  questions: {
    limitFell: "하루 한도가 전보다 줄었어요",
    why: "이유 보기",
    nothingLeft: "남은 돈이 없어요",
    gotMoney: "받은 돈 입력",
    useSavings: "저축 쓰기",
    endsSoon: "정해 둔 날이 얼마 안 남았어요",
    thenBills: (name, date, others, total) =>
      `그 뒤 ${date} ${name}${others > 0 ? ` 외 ${others}건` : ""} ${total}이 나가요`,
    lastLonger: "기간 늘리기",
    quietSince: (date) => `${date}부터 기록이 없어요`,
    catchUp: "맞추기",
    spentNothing: "안 썼어요",
    spare: (amount) => `${amount}이 남을 것 같아요`,
    saveIt: "저축하기",
    billsRepeat: "매달 나가는 돈이 있나요?",
    yes: "있어요",
    no: "없어요",
  },
  incomeArrived: `${pay} 입력`,
  week: "이번 주",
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
    bills: "고정지출",
    spentBefore: "어제까지 쓴 돈",
    moneyLeft: "오늘 아침에 남은 돈",
    debt: "이번 주에 더 쓴 돈",
    toShare: "남은 날에 나눌 돈",
    evenShare: (days, amount) =>
      days === 1
        ? `마지막 날이라 ${amount} 모두 오늘 몫이에요.`
        : `${amount}을 남은 ${days}일에 똑같이 나눠요.`,
    share: (days, amount, weekday, weekend) =>
      `${amount}을 남은 ${days}일에 나눴어요. ${weekday === 0 ? "주말에만 쓰도록" : `주말은 평일의 ${Math.round((100 * weekend) / weekday) / 100}배로`} 계산했어요.`,
    weekLeft: "이번 주에 남은 돈",
    nothingToShare: "나눌 돈이 남아 있지 않아요.",
    base: "오늘 몫",
    cut: "더 쓴 돈 중 오늘 메울 돈",
    shortfall: "모자란 돈",
  },
});
