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
import type { Copy } from "@/constants/copy";
import { inWords } from "@/constants/copy/messages";
import type { Problem } from "@/lib/engine/basics/refusal";
import { groupDigits } from "@/lib/format";

import { amounts, dates } from "./formats";

const explain = inWords<Problem>({
  amountMissing: "금액을 입력해 주세요.",
  amountHasDecimal: "1원 단위로, 소수점 없이 입력해 주세요.",
  amountHasSign: "금액 앞에는 더하기나 빼기 기호를 쓸 수 없어요.",
  amountIsSum:
    "계산한 금액을 입력해 주세요. 더하기와 나누기는 기록할 때만 쓸 수 있어요.",
  amountSplitByZero: "1 이상으로 나눠 주세요.",
  amountHasLetters: "숫자로 입력해 주세요. 만, 천 같은 단위는 써도 돼요.",
  amountBadlyGrouped: "쉼표나 빈칸 뒤에는 12,500처럼 세 자리가 와야 해요.",
  amountAmbiguous:
    "여러 금액으로 읽힐 수 있어요. 25,000처럼 숫자로 끝까지 적어 주세요.",
  amountTooSmall: (problem) =>
    `${amounts.won(problem.min)} 이상 입력해 주세요.`,
  amountTooLarge: (problem) =>
    `${amounts.won(problem.max)}까지 입력할 수 있어요.`,
  moreThanSourceHas: (problem, money) =>
    problem.max === 0
      ? "옮길 예산이 남아 있지 않아요. 다른 카테고리를 골라 주세요."
      : `${money(problem.max)}까지 옮길 수 있어요.`,
  dateOutOfRange: (problem) =>
    `${dates.full(problem.first)}부터 ${dates.full(problem.last)} 사이에서 골라 주세요.`,
  countOutOfRange: (problem) =>
    `${problem.min}부터 ${problem.max}까지의 숫자로 입력해 주세요.`,
  moreThanWasPaid: (problem, money) =>
    `이 지출은 ${money(problem.max)}까지 돌려받을 수 있어요.`,
  lessThanPaidBack: (problem, money) =>
    `이미 ${money(problem.min)}을 돌려받아서 그보다 줄일 수 없어요.`,
  afterItsRefund: (problem) =>
    `${dates.short(problem.date)}에 돌려받은 돈이 있어서 그 뒤로는 옮길 수 없어요.`,
  unpaidMissing: "아직 안 낸 카드값을 입력해 주세요. 없으면 0을 적어 주세요.",
  refundTargetMissing: "어느 지출에서 돌려받았는지 골라 주세요.",
  instalmentsAreFixed: "할부 금액은 한꺼번에 바꿀 수 없어요.",
  sharesTotal: (problem) =>
    `비율 합계가 ${problem.total}%예요. 100%로 맞춰 주세요.`,
  memoTooLong: `메모는 ${MAX_MEMO_LENGTH}자까지 쓸 수 있어요.`,
  tooManyExpenses: `지출은 한 기간에 ${groupDigits(MAX_EXPENSES_PER_PERIOD)}건까지 기록할 수 있어요.`,
  tooManyTransfers: `예산은 한 기간에 ${MAX_TRANSFERS_PER_PERIOD}번까지 옮길 수 있어요.`,
  tooManyReceipts: `받은 돈은 한 기간에 ${MAX_RECEIPTS_PER_PERIOD}건까지 기록할 수 있어요.`,
  tooManySeries: `반복하는 고정지출은 ${MAX_BILL_SERIES}개까지 둘 수 있어요.`,
  sameCategory: "서로 다른 카테고리를 골라 주세요.",
  nothingToSpend: "그러면 쓸 돈이 남지 않아요. 저축은 잔액보다 적어야 해요.",
  noBalance:
    "이 잔액으로는 쓸 돈이 없어서 한도를 정할 수 없어요. 더 큰 금액을 입력해 주세요.",
  badWeight: `0부터 ${MAX_WEIGHT}까지 0.1 단위로 입력해 주세요.`,
  bothWeightsZero: "평일과 주말이 모두 0일 수는 없어요.",
  noPostponementsLeft:
    "더는 미룰 수 없어요. 아직 못 받았다면 0원으로 마감해 주세요.",
  incomeIsDue: "들어온 돈을 먼저 입력해 주세요. 지금 맞추면 두 번 계산돼요.",
  nothingToUndo:
    "그 기간을 읽을 수 없거나 마지막 마감이 아니라서 되돌릴 수 없어요.",
  notInOpenPeriod: "이미 삭제됐거나 마감된 기간의 기록이에요.",
  changedElsewhere: "다른 곳에서 기록이 바뀌어서 저장하지 않았어요.",
});

export const problems: Copy["problems"] = {
  notSaved: {
    full: "저장 공간이 부족해서 저장하지 못했어요. 휴대폰의 공간을 비운 뒤 다시 시도해 주세요.",
    tooLarge:
      "이번 기간의 기록이 너무 커서 저장하지 못했어요. 기록은 그대로예요.",
    dateOutOfRange: `${FIRST_YEAR}~${LAST_YEAR}년을 벗어난 날짜는 저장할 수 없어요. 휴대폰 날짜를 확인해 주세요.`,
    unsound:
      "저장하면 다시 열 수 없는 내용이라 저장하지 않았어요. 기록은 그대로예요.",
    failed:
      "저장하지 못했어요. 기록은 그대로예요. 다시 시도하거나 앱을 다시 열어 주세요.",
  },
  checkField: "표시된 칸을 확인해 주세요.",
  explain,
};
