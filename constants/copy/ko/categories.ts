import type { Copy } from "@/constants/copy";

export const category: Copy["category"] = {
  leftAmount: (amount) => `${amount} 남음`,
  overAmount: (amount) => `${amount} 초과`,
  spentOf: (spent, limit) => `${limit} 중 ${spent} 사용`,
  movedInAmount: (amount) => `${amount} 가져옴`,
  movedOutAmount: (amount) => `${amount} 보냄`,
  paceAt: (amount) => `오늘까지 쓸 몫 ${amount}`,
  remaining: "남은 돈",
  tooFast: (amount) => `오늘까지 쓸 몫보다 ${amount} 더 썼어요`,
  share: (percent, of) => `${of}의 ${percent}%`,
  billsApart: "고정지출 (한도와 별도)",
  movedIn: "가져온 예산",
  movedOut: "보낸 예산",

  move: "예산 옮기기",
  cover: "채우기",
  coverLabel: (name) => `${name} 한도 채우기`,
  shortfall: "모자란 만큼",
  change: "바꾸기",
  allThatIsLeft: "남은 돈 전부",
  from: "보낼 카테고리",
  to: "받을 카테고리",
  amount: "옮길 금액",
  moveNow: "옮기기",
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
