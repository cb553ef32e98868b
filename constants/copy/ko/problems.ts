import {
  FIRST_YEAR,
  LAST_YEAR,
  MAX_BILL_SERIES,
  MAX_EXPENSES_PER_PERIOD,
  MAX_MEMO_LENGTH,
  MAX_RECEIPTS_PER_PERIOD,
  MAX_TRANSFERS_PER_PERIOD,
  MAX_WEIGHT,
} from "@/constants/bounds";
import type { problemCopy } from "@/constants/copy/en/problems";
import type { Field, Problem } from "@/lib/engine/basics/refusal";
import { groupDigits } from "@/lib/format/digits";

import { amounts, dates } from "./formats";
import { period } from "./periods";

/** Each with its object particle. */
const FIELD_NAMES: Record<Exclude<Field, "form">, string> = {
  amount: "금액을",
  date: "날짜를",
  memo: "메모를",
  target: "카테고리를",
  startBalance: "잔액을",
  nextIncomeDate: "다음 월급날을",
  expectedIncome: "예상 월급을",
  savedSoFar: "지금까지 모은 돈을",
  toSave: "이번에 모을 돈을",
  payday: "월급날을",
  instalments: "할부 개월을",
  refundFor: "어느 지출인지",
  have: "통장 잔액과 현금을",
  elsewhere: "따로 둔 저축을",
  unpaid: "아직 안 나간 돈을",
  closingDay: "이용 마감일을",
  paymentDay: "결제일을",
  mealsOut: "외식 횟수를",
  meetups: "모임 횟수를",
  weekdayWeight: "평일 비중을",
  weekendWeight: "주말 비중을",
  shares: "비율을",
};

function explain(problem: Problem, money: (amount: number) => string): string {
  switch (problem.kind) {
    case "amountMissing":
      return "금액을 입력해 주세요.";
    case "amountHasDecimal":
      return "1원 단위로, 소수점 없이 입력해 주세요.";
    case "amountHasSign":
      return "더하기나 빼기 기호는 빼 주세요.";
    case "amountHasLetters":
      return "숫자로 입력해 주세요. 만, 천 같은 단위는 써도 돼요.";
    case "amountBadlyGrouped":
      return "쉼표나 빈칸 뒤에는 12,500처럼 세 자리가 와야 해요.";
    case "amountAmbiguous":
      return "여러 금액으로 읽힐 수 있어요. 25,000처럼 숫자로 끝까지 적어 주세요.";
    case "amountTooSmall":
      return `${amounts.won(problem.min)} 이상 입력해 주세요.`;
    case "amountTooLarge":
      return `${amounts.won(problem.max)}까지 입력할 수 있어요.`;
    case "moreThanSourceHas":
      return problem.max === 0
        ? "옮길 예산이 남아 있지 않아요. 다른 카테고리를 골라 주세요."
        : `${money(problem.max)}까지 옮길 수 있어요.`;
    case "dateOutOfRange":
      return `${dates.full(problem.first)}부터 ${dates.full(problem.last)} 사이에서 골라 주세요.`;
    case "countOutOfRange":
      return `${problem.min}부터 ${problem.max}까지의 숫자로 입력해 주세요.`;
    case "moreThanWasPaid":
      return `이 지출은 ${money(problem.max)}까지 돌려받을 수 있어요.`;
    case "lessThanPaidBack":
      return `이미 ${money(problem.min)}을 돌려받아서 그보다 줄일 수 없어요.`;
    case "afterItsRefund":
      return `${dates.short(problem.date)}에 돌려받은 돈이 있어서 그 뒤로는 옮길 수 없어요.`;
    case "refundTargetMissing":
      return "어느 지출에서 돌려받았는지 골라 주세요.";
    case "instalmentsAreFixed":
      return "할부 금액은 한꺼번에 바꿀 수 없어요.";
    case "sharesTotal":
      return `비율 합계가 ${problem.total}%예요. 100%로 맞춰 주세요.`;
    case "memoTooLong":
      return `메모는 ${MAX_MEMO_LENGTH}자까지 쓸 수 있어요.`;
    case "tooManyExpenses":
      return `지출은 한 기간에 ${groupDigits(MAX_EXPENSES_PER_PERIOD)}건까지 기록할 수 있어요.`;
    case "tooManyTransfers":
      return `예산은 한 기간에 ${MAX_TRANSFERS_PER_PERIOD}번까지 옮길 수 있어요.`;
    case "tooManyReceipts":
      return `받은 돈은 한 기간에 ${MAX_RECEIPTS_PER_PERIOD}건까지 기록할 수 있어요.`;
    case "tooManySeries":
      return `반복하는 고정지출은 ${MAX_BILL_SERIES}개까지 둘 수 있어요.`;
    case "sameCategory":
      return "서로 다른 카테고리를 골라 주세요.";
    case "nothingToSpend":
      return "그러면 쓸 돈이 남지 않아요. 저축은 잔액보다 적어야 해요.";
    case "noBalance":
      return "이 잔액으로는 쓸 돈이 없어서 한도를 정할 수 없어요. 더 큰 금액을 입력해 주세요.";
    case "badWeight":
      return `0부터 ${MAX_WEIGHT}까지 0.1 단위로 입력해 주세요.`;
    case "bothWeightsZero":
      return "평일과 주말이 모두 0일 수는 없어요.";
    case "noPostponementsLeft":
      return period.noNotYets;
    case "incomeIsDue":
      return "월급을 먼저 입력해 주세요. 지금 맞추면 월급이 두 번 계산돼요.";
    case "nothingToUndo":
      return "그 기간을 읽을 수 없거나 마지막 마감이 아니라서 되돌릴 수 없어요.";
    case "notInOpenPeriod":
      return "이미 삭제됐거나 마감된 기간의 기록이에요.";
    case "changedElsewhere":
      return "다른 곳에서 기록이 바뀌어서 저장하지 않았어요.";
  }
}

export const problems: typeof problemCopy = {
  notSaved: {
    full: "저장 공간이 가득 차서 저장하지 못했어요. 설정에서 백업을 내보낸 뒤 오래된 기간을 지워 주세요.",
    tooLarge:
      "이번 기간의 기록이 너무 커서 저장하지 못했어요. 기록은 그대로예요.",
    dateOutOfRange: `${FIRST_YEAR}~${LAST_YEAR}년을 벗어난 날짜는 저장할 수 없어요. 휴대폰 날짜를 확인해 주세요.`,
    unsound:
      "저장하면 다시 열 수 없는 내용이라 저장하지 않았어요. 기록은 그대로예요.",
    failed:
      "저장하지 못했어요. 기록은 그대로예요. 다시 시도하거나 앱을 다시 열어 주세요.",
  },
  pointTo: (name) => `${FIELD_NAMES[name]} 확인해 주세요.`,
  explain,
};
