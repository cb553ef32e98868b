import { MAX_POSTPONEMENTS } from "@/constants/bounds";
import type { Copy } from "@/constants/copy";
import { groupDigits } from "@/lib/format";

import type { PayWords } from "./formats";

export const period = ({ pay, payday }: PayWords): Copy["period"] => ({
  dueTitle: `${pay}이 들어왔나요?`,
  regularPay: `이번 ${pay}`,
  wasDue: (date) => `${date}에 들어오기로 한 ${pay}이에요.`,
  longOverdue: (due, today) =>
    `${payday}은 ${due}인데 휴대폰 날짜는 ${today}이에요. 날짜가 틀렸다면 먼저 고쳐 주세요.`,
  amount: "받은 금액",
  arrivedOn: "들어온 날",
  notRegularPay: `${pay}이 아닌 돈이에요`,
  isRegularTitle: `${pay}이 들어온 건가요?`,
  isPayQuestion: {
    title: `${pay}이 들어온 건가요?`,
    body: `${pay}은 따로 입력해야 두 번 계산되지 않아요.`,
    yes: `네, ${pay}이에요`,
    other: "아니요, 다른 돈이에요",
  },
  isRegularBody: (date) =>
    `${payday}은 ${date} 예정이에요. ${pay}이면 이번 기간을 마감하고, 다른 돈이면 이번 기간 예산에 더해요.`,
  isRegularYes: `네, ${pay}이에요`,
  isRegularNo: "아니요, 다른 돈이에요",

  beforeClosing: "마감하기 전에",
  moving: (count) =>
    `들어온 날부터의 기록 ${groupDigits(count)}건은 새 기간으로 넘어가요.`,
  skips: (days, more) =>
    `${days}${more > 0 ? ` 외 ${more}번의` : ""} ${pay}은 묻지 않고 건너뛰어요.`,
  skipsCount: (count) => `${payday} ${count}번을 건너뛰어요.`,
  nextIsDue: `그다음 ${payday}도 지났어요. 이어서 물어볼게요.`,
  newBills: `다음 ${payday} 전에 나갈 돈`,
  newPeriod: "새 기간",
  leftOver: "이번 기간에 남은 돈",
  overspent: "이번 기간에 더 쓴 돈",
  oldGoal: "저축",
  income: `${pay}`,
  newBalance: "새 시작 잔액",
  nothingToSpend: "새 기간에 쓸 돈이 없어서 한도가 0원이 돼요.",
  lowerGoal: "저축 줄이기",
  lastLonger: "기간 늘리기",
  noPay: "수입 없이 마감",
  enterSkipped: "그 돈도 입력하기",
  skippedPay: "함께 들어온 금액",
  mistypedPay: "받은 금액을 잘못 적었거나 그 전 지출을 빠뜨렸나요?",
  inClosedPeriod:
    "이미 마감한 날짜예요. 마감을 되돌려 저장한 뒤 다시 마감해 주세요.",
  addMissing: "빠진 지출 먼저 넣기",
  confirm: "마감하기",
  notYet: "아직 안 들어왔어요",
  noNotYets: `벌써 ${MAX_POSTPONEMENTS}번 미뤘어요. 아직 못 받았다면 0원으로 마감해 주세요.`,
  postponed: "내일 다시 물어볼게요.",

  undo: "마감 되돌리기",
  redate: "날짜가 틀린 채로 시작했어요",
  redateQuestion: {
    title: "예산을 오늘 날짜로 옮길까요?",
    body: "기록과 고정지출, 들어오는 날도 함께 옮겨요. 금액은 그대로예요.",
    yes: "옮기기",
  },
  undoTitle: "마지막 마감을 되돌릴까요?",
  undoBody: (range) =>
    `${range} 기간을 그때의 저축, 입금일, 비율로 다시 열고 받은 금액은 빼요. 기록과 고정지출, 주말 배수, 카드 결제일은 그대로예요. 그 뒤에 옮긴 예산은 사라져요.`,
  report: "기간 결산",
  verdict: (isMet, hasGoal) =>
    hasGoal
      ? isMet
        ? "저축 목표를 지켰어요"
        : "저축 목표에 못 미쳤어요"
      : isMet
        ? "계획 안에서 썼어요"
        : "계획보다 더 썼어요",
  planned: "예산",
  actual: "실제 지출",
  byCategory: "카테고리별 결과",
  inShort: "한눈에 보기",
  paidBack: "이번 기간 지출에서 돌려받은 돈",
  lateBills: (amount) =>
    `${pay}이 늦어진 사이에 나간 ${amount}은 이번 ${pay}에서 채웠어요.`,
  nextPay: `다음 ${pay} 입력하기`,
  incomeOn: (date) => `${date} ${pay}`,
  continue: "새 기간 시작하기",

  history: "지난 기간",
  noHistory: "아직 마감한 기간이 없어요",
  noHistoryBody: `${pay}이 들어올 때마다 결산이 여기에 쌓여요.`,
  backToToday: "오늘로 돌아가기",
  spare: (amount) => `${amount} 남음`,
  short: (amount) => `${amount} 부족`,
  stillOpen: "진행 중",
});

export const schedule = ({ pay, payday }: PayWords): Copy["schedule"] => ({
  title: `${payday}`,
  next: `다음 ${pay}`,
  question: "수입이 어떻게 들어오나요?",
  rhythms: {
    monthly: "매달",
    weekly: "매주",
    fortnightly: "2주마다",
    varies: "그때그때 달라요",
  },
  usual: {
    monthly: (day) => `매달 ${day}일`,
    weekly: (_day, weekday) => `매주 ${weekday}요일`,
    fortnightly: (_day, weekday) => `격주 ${weekday}요일`,
    varies: () => "그때그때 달라요",
  },
  lastUntil: "언제까지 쓸 돈인가요?",
  months: (count) => `${count}개월`,
  perDay: (limit) => `하루 ${limit}`,
  countsOn: (pay) => `최근 가장 적게 받은 ${pay}을 기준으로 계산해요.`,
  usualDayOfMonth: "매달 들어오는 날",
  usualWeekday: "들어오는 요일",
  usualDate: `기준이 되는 ${payday}`,
  makeUsual: "앞으로도 이날 받아요",
  oneOff: "꺼 두면 이번 한 번만 바뀌어요.",
  businessDayBefore: "주말이나 공휴일이면 미리 받아요",
});

export const savings: Copy["savings"] = {
  toSave: "이번에 저축할 돈",
  savedSoFar: "지금까지 저축한 돈",
  savedSoFarHint: "잔액에 들어 있는 저축이에요. 줄이면 그만큼 쓸 수 있어요.",
};
