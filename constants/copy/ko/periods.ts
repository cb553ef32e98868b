import { MAX_POSTPONEMENTS } from "@/constants/bounds";
import {
  periodCopy,
  savingsCopy,
  scheduleCopy,
} from "@/constants/copy/en/periods";
import { groupDigits } from "@/lib/format/digits";

export const period: typeof periodCopy = {
  dueTitle: "월급이 들어왔나요?",
  regularPay: "이번 월급",
  wasDue: (date) => `${date}에 들어오기로 한 월급이에요.`,
  longOverdue: (due, today) =>
    `월급날은 ${due}인데 휴대폰 날짜는 ${today}이에요. 날짜가 틀렸다면 먼저 고쳐 주세요.`,
  amount: "받은 금액",
  arrivedOn: "들어온 날",
  notRegularPay: "월급이 아닌 돈이에요",
  isRegularTitle: "월급이 들어온 건가요?",
  isRegularBody: (date) =>
    `월급날은 ${date} 예정이에요. 월급이면 이번 기간을 마감하고, 다른 돈이면 이번 기간 예산에 더해요.`,
  isRegularYes: "네, 월급이에요",
  isRegularNo: "아니요, 다른 돈이에요",

  beforeClosing: "마감하기 전에",
  moving: (count) =>
    `들어온 날부터의 기록 ${groupDigits(count)}건은 새 기간으로 넘어가요.`,
  skips: (days, more) =>
    `${days}${more > 0 ? ` 외 ${more}번의` : ""} 월급은 묻지 않고 건너뛰어요.`,
  skipsCount: (count) => `월급날 ${count}번을 건너뛰어요.`,
  nextIsDue: "그다음 월급날도 지났어요. 이어서 물어볼게요.",
  newBills: "새 기간의 고정지출",
  newPeriod: "새 기간",
  leftOver: "이번 기간에 남은 돈",
  overspent: "이번 기간에 더 쓴 돈",
  oldGoal: "저축으로 빼 둔 돈",
  income: "월급",
  newBalance: "새 시작 잔액",
  nothingToSpend: "새 기간에 쓸 돈이 없어서 한도가 0원이 돼요.",
  lowerGoal: "저축 목표 낮추기",
  lastLonger: "기간 늘리기",
  addMissing: "빠진 지출 먼저 넣기",
  confirm: "마감하기",
  notYet: (left) => `아직이에요 (${left}번 남음)`,
  noNotYets: `벌써 ${MAX_POSTPONEMENTS}번 미뤘어요. 아직 못 받았다면 0원으로 마감해 주세요.`,
  postponed: "내일 다시 물어볼게요.",

  undo: "마감 되돌리기",
  undoTitle: "마지막 마감을 되돌릴까요?",
  undoBody: (range) =>
    `${range} 기간을 다시 열고, 입력한 월급은 빼요. 그 뒤의 기록은 이 기간으로 옮겨요. 그 뒤에 옮긴 예산과 바꾼 계획은 사라져요.`,

  report: "기간 결산",
  goalMet: "저축 목표를 지켰어요",
  goalMissed: "저축 목표에 못 미쳤어요",
  underPlanBy: (goal) => `목표 ${goal}을 채우고도 남은 돈이에요`,
  overPlanBy: (goal) => `계획보다 더 쓴 돈이에요 (저축 목표 ${goal})`,
  planned: "예산",
  actual: "실제 지출",
  byCategory: "카테고리별 결과",
  inShort: "한눈에 보기",
  kept: "지킨 저축",
  paidBack: "이번 기간 지출에서 돌려받은 돈",
  lateBills: (amount) =>
    `월급이 늦어진 사이에 나간 고정지출 ${amount}은 저축을 쓴 것으로 치지 않아요.`,
  nextPay: "다음 월급 입력하기",
  incomeOn: (date) => `${date} 월급`,
  continue: "새 기간 시작하기",

  history: "지난 기간",
  noHistory: "아직 마감한 기간이 없어요",
  noHistoryBody: "월급이 들어올 때마다 결산이 여기에 쌓여요.",
  backToToday: "오늘로 돌아가기",
  metBy: (amount) => `목표 달성, ${amount} 남음`,
  missedBy: (amount) => `목표보다 ${amount} 부족`,
  stillOpen: "진행 중",
};

export const schedule: typeof scheduleCopy = {
  title: "월급날",
  next: "다음 월급",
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
  usualDayOfMonth: "매달 들어오는 날",
  usualWeekday: "들어오는 요일",
  usualDate: "기준이 되는 월급날",
  makeUsual: "앞으로도 이날 받아요",
  oneOff: "꺼 두면 이번 한 번만 바뀌어요.",
  fridayBefore: "주말이면 금요일에 미리 받아요",
  fromNextPeriod: "그다음 월급날부터 적용돼요. 위 날짜는 그대로예요.",
};

export const savings: typeof savingsCopy = {
  toSave: "이번에 모을 돈",
  savedSoFar: "지금까지 모은 돈",
  savedSoFarHint: "잔액에 이미 들어 있는 저축이에요.",
  notAnExpense: "저축을 다른 통장으로 옮기는 건 지출이 아니니 기록하지 마세요.",
};
