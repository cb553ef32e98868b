import type { Copy } from "@/constants/copy";
import { inWords } from "@/constants/copy/messages";
import { groupDigits } from "@/lib/format";
import type { Loss } from "@/lib/recovery/remains";
import type { ListName } from "@/types/lists";

import { dates } from "./formats";

const RECORDS: Record<ListName, string> = {
  expenses: "지출",
  transfers: "예산 이동",
  dayLimits: "지난 하루 한도",
  receipts: "받은 돈",
  finishedSeries: "끝난 할부",
  billSeries: "고정지출",
  waitingBills: "예정 지출",
  gaps: "누락 표시",
};

const loss = inWords<Loss>({
  period: (lost) => `${dates.range(lost.range)} 기록은 모두 사라져요.`,
  records: (lost) => {
    const where = lost.range ? `${dates.range(lost.range)} ` : "";
    const names =
      lost.names.length > 0 ? ` (${lost.names.slice(0, 5).join(", ")})` : "";
    return `${where}${RECORDS[lost.list]} ${groupDigits(lost.count)}건이 사라져요${names}.`;
  },
  changed: (lost) =>
    `${dates.range(lost.range)} 기록이 손상돼서, 바뀐 금액이 있는지는 알 수 없어요.`,
  history: "지난 기간 일부가 사라졌을 수 있어요.",
  plan: "계획 일부를 읽지 못해 어림해서 채워요. 설정에서 확인한 뒤 잔액을 맞춰 주세요.",
  settings: "읽지 못한 설정은 처음 값으로 돌아가요.",
  lastChange: "마지막으로 바꾼 내용은 사라졌을 수 있어요.",
  unproved:
    "예전 버전에서 저장한 기록이라, 더 빠진 내용이 있는지는 알 수 없어요.",
});

export const recovery: Copy["recovery"] = {
  title: "복구",
  heading: "기록을 열지 못했어요",
  faults: {
    readFailed:
      "휴대폰이 기록을 읽지 못했어요. 다시 시도하면 열릴 때가 많아요.",
    damaged: "일부가 손상됐거나 없어졌어요.",
    newerFormat:
      "더 새로운 버전에서 저장한 기록이에요. 앱을 업데이트해 주세요.",
    vanished:
      "이 휴대폰에는 기록이 없어요. 새로 샀거나 복원한 휴대폰이라면 백업 파일을 가져와 주세요.",
  },
  untouched: "직접 고르기 전에는 아무것도 바꾸지 않아요.",
  stillUnreadable: "여전히 열리지 않아요.",
  salvage: "남은 내용을 파일로 저장",
  reset: "모두 지우고 새로 시작",

  keep: "읽을 수 있는 기록 살리기",
  keepTitle: "읽을 수 있는 기록을 살릴까요?",
  keepYes: "살리기",
  keeps: (periods, expenses, since) =>
    `${since}부터 기간 ${periods}개, 지출 ${groupDigits(expenses)}건이 남아요.`,
  loss,
  nothingLost: "사라지는 기록은 없어요.",
  noRoom: "저장 공간이 부족해요.",
  readFails: "일부 기록을 읽지 못했어요. 앱을 껐다 켠 뒤 다시 시도해 주세요.",
  wayOut: "남은 내용을 파일로 저장하고, 모두 지운 뒤 그 파일을 가져와도 돼요.",
  gap: (ranges) => `${ranges} 기록이 빠져 있어서 실제와 다를 수 있어요.`,
  nothingReadable:
    "읽을 수 있는 기록이 없어요. 백업을 가져오거나 새로 시작해 주세요.",

  stillWorks: "앱은 계속 쓸 수 있어요",
  allReadable: "모든 기간을 읽을 수 있어요.",
  historyUnreadable: (periods) => `읽지 못한 지난 기간이 있어요: ${periods}.`,
  open: "복구 방법 보기",

  crashHeading: "화면을 보여 주지 못했어요",
  crashBody: "기록은 그대로예요.",
};
