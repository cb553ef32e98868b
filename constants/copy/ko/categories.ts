import type { categoryCopy } from "@/constants/copy/en/categories";

export const category: typeof categoryCopy = {
  leftAmount: (amount) => `${amount} 남음`,
  overAmount: (amount) => `${amount} 초과`,
  spentOf: (spent, limit) => `${limit} 중 ${spent} 사용`,
  movedInAmount: (amount) => `${amount} 가져옴`,
  movedOutAmount: (amount) => `${amount} 보냄`,
  paceAt: (amount) => `고르게 쓰면 오늘까지 ${amount}`,
  paceKey: "고르게 쓰면 오늘은 여기까지",
  periodIsOver:
    "이번 기간 예산을 넘어서, 카테고리에 남아 보이는 돈도 쓸 수 없어요.",

  remaining: "남은 예산",
  overLimit: "예산을 넘었어요",
  spentWithBills: "쓴 돈 (고정지출 포함)",
  perDay: (amount, days) =>
    `월급날까지 ${days}일 동안 하루 ${amount}씩 쓸 수 있어요.`,
  tooFast: (amount) => `고르게 쓸 때보다 ${amount} 더 썼어요.`,
  onPace: "알맞은 속도로 쓰고 있어요.",

  howTitle: "한도는 이렇게 정했어요",
  share: (percent, of) => `고정지출을 뺀 ${of}의 ${percent}%`,
  ownBills: "이 카테고리의 고정지출",
  movedIn: "가져온 예산",
  movedOut: "보낸 예산",

  move: "예산 옮기기",
  cover: "모자란 만큼",
  allThatIsLeft: "남은 돈 전부",
  from: "보낼 카테고리",
  to: "받을 카테고리",
  amount: "옮길 금액",
  moveNow: (from, to) => `${from}에서 ${to} 예산으로 옮기기`,
  moved: (amount, to) => `${amount}을 ${to} 예산으로 옮겼어요`,

  transfers: "옮긴 내역",
  route: (from, to, date) => `${from} → ${to} · ${date}`,
  undo: "되돌리기",
  undoLabel: (amount, from, to) =>
    `${from}에서 ${to} 예산으로 옮긴 ${amount} 되돌리기`,
  undoTitle: "옮긴 예산을 되돌릴까요?",
  undoBody: (name, by) => `되돌리면 ${name} 예산을 ${by} 넘게 돼요.`,
  undone: "되돌렸어요",
};
