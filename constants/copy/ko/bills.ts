import type { billCopy } from "@/constants/copy/en/bills";

export const bills: typeof billCopy = {
  title: "고정지출",
  add: "고정지출 추가",
  addMonthly: "매달 나가는 돈 추가",
  setupHint:
    "월세, 통신비, 보험료, 구독료를 한 번만 넣어 두면 하루 한도에서 미리 빼 둬요.",
  remove: (name) => `${name} 빼기`,

  howOften: "반복",
  repeats: { once: "한 번만", monthly: "매달", instalments: "할부" },
  total: "할부 총액",
  months: "할부 개월",
  firstDate: "처음 나가는 날",
  monthly: "매달 고정지출",
  instalment: (number, count) => `할부 ${number}/${count}회`,

  none: "아직 고정지출이 없어요",
  monthlyTotal: "매달 나가는 돈",
  sections: {
    toCome: "월급날 전에 나갈 돈",
    paid: "이미 나간 돈",
    waiting: "월급날 이후에 나갈 돈",
  },
  next: (name, amount, date) => `${date}에 ${name} ${amount}`,
  allPaid: "이번 기간에는 모두 나갔어요",
  addHint: "월세처럼 매달 나가는 돈을 넣어 보세요",
  waitingSoon: (amount, days) =>
    `월급날 이후 ${amount}이 나가요 (${days}일 안)`,

  editWhich: "어디까지 바꿀까요?",
  deleteWhich: "어디까지 삭제할까요?",
  onlyThis: "이번 것만",
  thisAndLater: "이번 것부터 모두",
  stop: "반복 끝내기",
  stopTitle: "반복을 끝낼까요?",
  stopBody: "내일부터 나갈 돈은 지우고, 이미 나간 돈은 남겨요.",
  stopInstalments: "남은 할부는 어떻게 됐나요?",
  stopInstalmentsBody:
    "한꺼번에 갚았다면 남은 금액을 오늘 고정지출로 기록해요.",
  paidOff: "한꺼번에 갚았어요",
  cancelled: "취소됐어요",
  stopped: "반복을 끝냈어요.",

  question: "매달 나가는 돈이 있나요?",
  questionBody:
    "이제 고정지출을 매달 반복할 수 있어요. 새 기간 첫날부터 한도에서 미리 빼 둬요.",
  makeMonthly: (name, date) => `${name} (${date}) 매달 반복하기`,
  nowMonthly: (name) => `${name}, 이제 매달 반복해요.`,
  questionDone: "더 없어요",
};
